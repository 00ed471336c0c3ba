import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useLook } from '../theme';
import { Touch } from './Touch';

const VARIANTS = {
  plain: 'rounded-2xl border-line bg-card p-4 lifted',
  row: 'rounded-[20px] border-line bg-card p-4 lifted',
  detail: 'rounded-3xl border-line bg-raised p-5 lifted',
  tinted: 'rounded-2xl border-greenLine bg-greenFill p-4',
};

interface CardProps extends ViewProps {
  variant?: keyof typeof VARIANTS;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
  label?: string;
}

export function Card({ variant = 'plain', onPress, label, style, ...rest }: CardProps): ReactNode {
  const { tw } = useLook();
  const box = [tw.style('border', VARIANTS[variant]), style];
  return onPress ? (
    <Touch {...rest} label={label} onPress={onPress} style={box} />
  ) : (
    <View {...rest} style={box} />
  );
}

export function Hairline(): ReactNode {
  const { tw } = useLook();
  return <View style={tw`h-px self-stretch bg-line`} />;
}
