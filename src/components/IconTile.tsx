import type { Icon } from 'iconsax-react-nativejs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

interface IconTileProps {
  icon: Icon;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon: TileIcon,
  tone = 'accent',
  size = 38,
}: IconTileProps): ReactElement {
  const { text, background } = useTheme().colors.tones[tone];
  const shape = { width: size, height: size, borderRadius: Math.round(size * 0.32) };
  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor: background }]}>
      <TileIcon size={Math.round(size * 0.53)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
