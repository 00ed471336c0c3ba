import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View, type DimensionValue } from 'react-native';
import { useLook } from '../theme';
import { Card } from './Card';
import { useProgress } from './motion';

interface BoneProps {
  width: DimensionValue;
  height?: number;
  radius?: number;
}

function Bone({ width, height = 14, radius = 7 }: BoneProps): ReactNode {
  const { colors } = useLook();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.line }} />;
}

interface SkeletonProps {
  count?: number;
  lines?: number;
  avatar?: boolean;
}

export function Skeleton({ count = 3, lines = 2, avatar }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const opacity = useProgress(1400, true).interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.5, 1] });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[tw`gap-3.5`, { opacity }]}
    >
      {Array.from({ length: count }, (_, card) => (
        <Card key={card} variant="row" style={tw`flex-row gap-3`}>
          {avatar && <Bone width={44} height={44} radius={14} />}
          <View style={tw`flex-1 gap-2.5`}>
            <Bone width="70%" height={18} />
            {Array.from({ length: lines }, (_, line) => (
              <Bone key={line} width={line % 2 ? '35%' : '50%'} />
            ))}
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}
