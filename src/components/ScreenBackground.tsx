import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../theme/ThemeProvider';

export const ScreenBackground = memo(function ScreenBackground(): ReactElement {
  const { background, backgroundGradient } = useTheme().colors;
  const idPrefix = useId().replace(/\W/g, '');
  const gradients = [
    { id: `${idPrefix}top`, cx: '85%', cy: '5%', opacity: backgroundGradient.topOpacity },
    { id: `${idPrefix}bottom`, cx: '15%', cy: '82%', opacity: backgroundGradient.bottomOpacity },
  ];

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: background }]}>
      <Svg width="100%" height="100%">
        <Defs>
          {gradients.map(({ id, cx, cy, opacity }) => (
            <RadialGradient key={id} id={id} cx={cx} cy={cy} fx={cx} fy={cy} r="65%">
              <Stop offset={0} stopColor={backgroundGradient.color} stopOpacity={opacity} />
              <Stop offset={1} stopColor={backgroundGradient.color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {gradients.map(({ id }) => (
          <Rect key={id} width="100%" height="100%" fill={`url(#${id})`} />
        ))}
      </Svg>
    </View>
  );
});
