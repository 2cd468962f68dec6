import { Image } from 'expo-image';
import GallerySlash from 'iconsax-react-nativejs/dist/esm/GallerySlash';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { PressableScale } from '../../components/PressableScale';
import { useAppSelector } from '../../redux/hooks';
import { selectPhotoState, type PhotoState } from '../../redux/selectors/sync';
import type { Tone } from '../../theme/colors';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { usePhotoUri } from './usePhotoUri';

const THUMBNAIL_SIZE = 56;

const STATE_TONES: Record<PhotoState | 'unavailable', Tone> = {
  uploaded: 'success',
  pending: 'neutral',
  failed: 'danger',
  unavailable: 'danger',
};

interface PhotoRowProps {
  url: string;
  name: string;
  onOpen: () => void;
  onRemove: () => void;
}

export function PhotoRow({ url, name, onOpen, onRemove }: PhotoRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const photo = usePhotoUri(url);
  const uploadState = useAppSelector((state) => selectPhotoState(state, url));
  const state = photo.status === 'failed' ? 'unavailable' : uploadState;
  const stateText = t(`photos.states.${state}`);

  return (
    <View style={styles.row}>
      <PressableScale label={`${name}, ${stateText}`} onPress={onOpen} style={styles.content}>
        <View aria-hidden style={styles.thumbnail}>
          {photo.status === 'loading' && <ActivityIndicator color={colors.textSecondary} />}
          {photo.status === 'failed' && <GallerySlash size={24} color={colors.textSecondary} />}
          {photo.status === 'loaded' && (
            <Image source={photo.uri} cachePolicy="memory" style={StyleSheet.absoluteFill} />
          )}
        </View>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="caption" tone={STATE_TONES[state]}>
            {stateText}
          </AppText>
        </View>
      </PressableScale>
      <IconButton
        label={t('photos.remove.action', { name })}
        icon={Trash}
        variant="plain"
        tone="neutral"
        onPress={onRemove}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingRight: 4,
      borderRadius: RADIUS.control,
      backgroundColor: colors.inputBackground,
    },
    content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, padding: 6 },
    thumbnail: {
      width: THUMBNAIL_SIZE,
      height: THUMBNAIL_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: RADIUS.icon,
      backgroundColor: colors.border,
    },
    text: { flex: 1, gap: 1 },
  }),
);
