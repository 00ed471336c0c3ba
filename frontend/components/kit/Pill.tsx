import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLook, type Tone } from '../theme';
import { TONES } from '../theme/palette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ text, tone = 'neutral', icon }: PillProps): ReactNode {
  const { tw } = useLook();
  const { ink, fill } = TONES[tone];
  return (
    <View style={tw`max-w-full flex-row items-center gap-1 self-start rounded-xl px-2.5 py-1 bg-${fill}`}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="tiny" weight="semibold" color={ink} tabular style={tw`shrink`}>
        {text}
      </Text>
    </View>
  );
}
