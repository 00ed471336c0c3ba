import type { Bout } from '@boxing/core/schemas/public';
import { isWithdrawn } from '@boxing/core/tournament/bouts';
import { capitalized } from '@boxing/core/wording/phrases';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fullName } from '@boxing/core/wording/boxing';
import { useStack } from '../../app/routes';
import { useFollowedIds } from '../../hooks/follows';
import { Avatar, Icon, Pill, Text, Touch } from '../kit';
import { useLook } from '../theme';
import { WithdrawnMark } from '../tournament/WithdrawnMark';

function CornerBlock({ bout, corner }: { bout: Bout; corner: 'red' | 'blue' }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const stack = useStack();
  const boxer = bout[corner];
  const followed = useFollowedIds().has(boxer.id);
  const won = bout.winnerId === boxer.id;
  return (
    <Touch
      onPress={() => stack.push('Boxer', { id: boxer.id })}
      style={tw`flex-row items-center gap-3 rounded-2xl p-3 bg-${corner}Fill`}
    >
      <View style={tw`rounded-2xl border-2 border-${corner}`}>
        <Avatar person={boxer} tone={corner} />
      </View>
      <View style={tw`flex-1`}>
        <Text variant="tiny" weight="semibold" color={corner}>
          {capitalized(t(`boxing.corner.${corner}`))}
        </Text>
        <Text variant="h3">{fullName(boxer)}</Text>
        <Text variant="small" color="quiet">
          {isWithdrawn(bout, boxer.id) ? <WithdrawnMark /> : boxer.club.name}
        </Text>
        {(won || followed) && (
          <View style={tw`flex-row flex-wrap gap-1.5 pt-1.5`}>
            {won && <Pill tone="solid" icon="emoji-events" text={t('following.bout.winner')} />}
            {followed && <Pill tone="green" icon="favorite" text={t('following.followed')} />}
          </View>
        )}
      </View>
      <Icon name="chevron-right" size={22} color={corner} />
    </Touch>
  );
}

export function CornerBlocks({ bout }: { bout: Bout }): ReactNode {
  const { tw } = useLook();
  return (
    <View style={tw`gap-2`}>
      <CornerBlock bout={bout} corner="red" />
      <CornerBlock bout={bout} corner="blue" />
    </View>
  );
}
