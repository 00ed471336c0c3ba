import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { useLook } from '../theme';

const SIZE = 64;
const NEAR = 13;
const FAR = SIZE - NEAR;

/** A ring from above, with its red and blue corners. It turns grey once the tournament is over. */
export function RingPicture({ over }: { over: boolean }): ReactNode {
  const { colors } = useLook();
  const rope = over ? colors.quiet : colors.green;
  const posts = [
    { cx: NEAR, cy: NEAR, r: 4.5, fill: over ? rope : colors.red },
    { cx: FAR, cy: FAR, r: 4.5, fill: over ? rope : colors.blue },
    { cx: FAR, cy: NEAR, r: 2.5, fill: rope },
    { cx: NEAR, cy: FAR, r: 2.5, fill: rope },
  ];
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} fill="none">
        <Rect width={SIZE} height={SIZE} rx={16} fill={over ? colors.field : colors.greenFill} />
        {[0, 4].map((inset) => (
          <Rect
            key={inset}
            x={NEAR + inset}
            y={NEAR + inset}
            width={FAR - NEAR - 2 * inset}
            height={FAR - NEAR - 2 * inset}
            stroke={rope}
            strokeWidth={1.5}
            opacity={inset ? 0.35 : 0.8}
          />
        ))}
        <Circle cx={SIZE / 2} cy={SIZE / 2} r={6} fill={rope} opacity={0.2} />
        {posts.map((post, index) => (
          <Circle key={index} {...post} />
        ))}
      </Svg>
    </View>
  );
}
