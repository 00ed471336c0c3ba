import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useLook } from '../theme';
import { MARK_PATH, MARK_SIZE } from '../theme/mark';

/** The app's mark on its green tile. */
export function Mark({ size }: { size: number }): ReactNode {
  const { tw, colors } = useLook();
  return (
    <View aria-hidden style={[tw`glowing bg-brand`, { padding: size * 0.14, borderRadius: size * 0.28 }]}>
      <Svg width={size * 0.72} height={size * 0.72} viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`}>
        <Path d={MARK_PATH} fill={colors.ink} />
      </Svg>
    </View>
  );
}
