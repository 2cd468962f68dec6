import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme/ThemeProvider';

// The path of assets/logo.svg: body, window, tick, headlamp and wheels.
const LOGO_PATH = `
M15 22H68Q73.5 22 76 27L84 44L89 47.5Q92 49.6 92 53V66Q92 70 88 70H85.5a11.5 11.5 0 0 0-23 0H37.5a11.5 11.5 0 0 0-23 0H12Q8 70 8 66V29Q8 22 15 22Z
M60 28.5H67.3q2 0 2.9 1.8L76 42.6q.9 1.9-1.2 1.9H60q-2 0-2-2V30.5q0-2 2-2Z
M18.74 43.76a3.2 3.2 0 0 1 4.52-4.52L29.5 45.48L44.74 30.24a3.2 3.2 0 0 1 4.52 4.52L31.76 52.26a3.2 3.2 0 0 1-4.52 0Z
M85 52h2.5a1.8 1.8 0 0 1 0 3.6H85a1.8 1.8 0 0 1 0-3.6Z
M17.5 70a8.5 8.5 0 0 0 17 0a8.5 8.5 0 0 0-17 0ZM23 70a3 3 0 0 0 6 0a3 3 0 0 0-6 0Z
M65.5 70a8.5 8.5 0 0 0 17 0a8.5 8.5 0 0 0-17 0ZM71 70a3 3 0 0 0 6 0a3 3 0 0 0-6 0Z
`;

/** The app icon. It is decorative, so show the app's name beside it. */
export function AppLogo({ size }: { size: number }): ReactElement {
  const { scheme, colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-14 -14 128 128">
        <Rect
          x={-13}
          y={-13}
          width={126}
          height={126}
          rx={29}
          fill={colors.plateBackground}
          // The black tile needs an edge on the dark background.
          stroke={scheme === 'dark' ? colors.border : colors.plateBackground}
          strokeWidth={2}
        />
        <Path d={LOGO_PATH} fill={colors.plateText} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
