import type { Corner } from '@boxing/core/schemas/public';
import { fullName } from '@boxing/core/wording/boxing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStack } from '../../app/routes';
import { Icon, Text, Touch, type IconName } from '../kit';
import { useLook } from '../theme';
import { useIsMarked } from './FollowedMarks';
import { WithdrawnMark } from './WithdrawnMark';

interface BoxerLineProps {
  boxer: Corner;
  corner?: 'red' | 'blue';
  /** Stands before the club. */
  note?: string;
  outcome?: 'won' | 'lost';
  withdrawn?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

function Sign({ icon, label }: { icon: IconName; label: string }): ReactNode {
  return (
    <View role="img" aria-label={label}>
      <Icon name={icon} color="green" />
    </View>
  );
}

/** A boxer's name and club, which open the card. A followed boxer is tinted and marked. */
export function BoxerLine({
  boxer,
  corner,
  note,
  outcome,
  withdrawn,
  leading,
  trailing,
}: BoxerLineProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const stack = useStack();
  const followed = useIsMarked(boxer.id);
  const lead = corner ? t(`boxing.corner.${corner}`) : note;
  return (
    <Touch
      onPress={() => stack.push('Boxer', { id: boxer.id })}
      style={tw.style('flex-row items-center gap-2 px-3.5 py-1.5', followed && 'bg-greenFill')}
    >
      {leading}
      {corner && <View style={tw`my-0.5 w-1 self-stretch rounded-full bg-${corner}`} />}
      <View style={tw`flex-1`}>
        <Text variant="label" color={outcome === 'lost' ? 'quiet' : 'text'}>
          {fullName(boxer)}
        </Text>
        <Text variant="tiny" color="quiet" numberOfLines={withdrawn ? undefined : 1}>
          {lead && <Text color={corner}>{`${lead} · `}</Text>}
          {withdrawn ? <WithdrawnMark /> : boxer.club.name}
        </Text>
      </View>
      {followed && <Sign icon="favorite" label={t('tournament.followed')} />}
      {outcome === 'won' && <Sign icon="check-circle" label={t('tournament.winner')} />}
      {trailing}
    </Touch>
  );
}
