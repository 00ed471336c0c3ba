import type { Corner } from '@boxing/core/schemas/public';
import { fullName } from '@boxing/core/wording/boxing';
import { dotted } from '@boxing/core/wording/phrases';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStack } from '../../app/routes';
import { Icon, Text, Touch } from '../kit';
import { useLook } from '../theme';
import { useIsMarked } from './FollowedMarks';

interface BoxerLineProps {
  boxer: Corner;
  corner?: 'red' | 'blue';
  /** Stands before the club. */
  note?: string;
  outcome?: 'won' | 'lost';
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A boxer's name and club, which open the card. A followed boxer is tinted and marked. */
export function BoxerLine({ boxer, corner, note, outcome, leading, trailing }: BoxerLineProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const stack = useStack();
  const followed = useIsMarked(boxer.id);
  const [name, won] = [fullName(boxer), outcome === 'won'];
  const lead = corner ? t(`boxing.corner.${corner}`) : note;
  return (
    <Touch
      label={dotted(
        name,
        lead,
        boxer.club.name,
        won && t('tournament.winner'),
        followed && t('tournament.followed'),
      )}
      onPress={() => stack.push('Boxer', { id: boxer.id })}
      style={tw.style('flex-row items-center gap-2 px-3.5 py-1', followed && 'bg-greenFill')}
    >
      {leading}
      {corner && <View style={tw`my-0.5 w-1 self-stretch rounded-full bg-${corner}`} />}
      <View style={tw`flex-1`}>
        <Text variant="label" color={outcome === 'lost' ? 'quiet' : 'text'}>
          {name}
        </Text>
        <Text variant="tiny" color="quiet" numberOfLines={1}>
          {lead && <Text color={corner}>{`${lead} · `}</Text>}
          {boxer.club.name}
        </Text>
      </View>
      {followed && <Icon name="favorite" size={16} color="green" />}
      {won && <Icon name="check-circle" color="green" />}
      {trailing}
    </Touch>
  );
}
