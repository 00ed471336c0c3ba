import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useLook } from '../theme';
import { TONES } from '../theme/palette';
import { Text } from './Text';

const STROKE = 10;

interface CountdownRingProps {
  /** The share of the time that is left, from 0 to 1. */
  remaining: number;
  text: string;
  caption?: string;
  tone?: 'green' | 'amber';
  size?: number;
}

export function CountdownRing({
  remaining,
  text,
  caption,
  tone = 'green',
  size = 168,
}: CountdownRingProps): ReactNode {
  const { tw, colors } = useLook();
  const { ink, fill } = TONES[tone];
  const circle = { cx: size / 2, cy: size / 2, r: (size - STROKE) / 2, strokeWidth: STROKE, fill: 'none' };
  const length = 2 * Math.PI * circle.r;
  return (
    <View
      accessible
      role="timer"
      style={[tw`items-center justify-center self-center px-5`, { width: size, height: size }]}
    >
      <View aria-hidden style={[tw`absolute inset-0`, { transform: [{ rotate: '-90deg' }] }]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors[fill]} />
          <Circle
            {...circle}
            stroke={tone === 'green' ? colors.brand : colors.amberBright}
            strokeLinecap="round"
            strokeDasharray={[length, length]}
            strokeDashoffset={length * (1 - Math.min(1, Math.max(0, remaining)))}
          />
        </Svg>
      </View>
      <Text variant="h1" color={ink} tabular center maxFontSizeMultiplier={1.2}>
        {text}
      </Text>
      {Boolean(caption) && (
        <Text variant="tiny" color="quiet" center maxFontSizeMultiplier={1.2}>
          {caption}
        </Text>
      )}
    </View>
  );
}
