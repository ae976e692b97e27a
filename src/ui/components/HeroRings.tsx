import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../theme/colors';

const RADII = [64, 118, 172];

/** The concentric decoration behind a hero card, which must clip its overflow. */
export function HeroRings({ centerX, centerY }: { centerX: string; centerY: string }): ReactElement {
  const { heroHighlight } = useColors();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        {RADII.map((radius, index) => (
          <Circle
            key={radius}
            cx={centerX}
            cy={centerY}
            r={radius}
            fill="none"
            stroke={heroHighlight}
            strokeOpacity={0.2 - index * 0.06}
          />
        ))}
      </Svg>
    </View>
  );
}
