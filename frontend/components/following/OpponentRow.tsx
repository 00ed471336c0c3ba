import type { Bout } from '@boxing/core/schemas/public';
import { cornerOf, opponentOf } from '@boxing/core/tournament/bouts';
import { fullName } from '@boxing/core/wording/boxing';
import { capitalized, dotted } from '@boxing/core/wording/phrases';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStack } from '../../app/routes';
import { Avatar, Icon, Text, Touch } from '../kit';
import { useLook } from '../theme';

export function OpponentRow({ bout, boxerId }: { bout: Bout; boxerId: string }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const stack = useStack();
  const opponent = opponentOf(bout, boxerId);
  const corner = cornerOf(bout, opponent.id);
  return (
    <Touch onPress={() => stack.push('Boxer', { id: opponent.id })} style={tw`flex-row items-center gap-3`}>
      <Avatar person={opponent} tone={corner} />
      <View style={tw`flex-1`}>
        <Text variant="tiny" color="quiet">
          {capitalized(dotted(t('following.opponent'), opponent.club.name))}
        </Text>
        <Text variant="title">{fullName(opponent)}</Text>
      </View>
      <Icon name="chevron-right" size={22} />
    </Touch>
  );
}
