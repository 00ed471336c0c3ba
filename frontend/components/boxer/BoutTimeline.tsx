import type { Bout } from '@boxing/core/schemas/public';
import { isOver, opponentOf } from '@boxing/core/tournament/bouts';
import { fullName, outcomeText } from '@boxing/core/wording/boxing';
import { capitalized } from '@boxing/core/wording/phrases';
import { occasionText } from '@boxing/core/wording/standing';
import type { HallNow } from '@boxing/core/wording/start';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStack } from '../../app/routes';
import { Icon, IconTile, Text, Touch } from '../kit';
import { useLook } from '../theme';

interface BoutTimelineProps {
  /** First round first. */
  bouts: Bout[];
  boxerId: string;
  hall: HallNow;
}

/** A boxer's bouts in one tournament, latest first. A loss is grey, since red is a corner's colour. */
export function BoutTimeline({ bouts, boxerId, hall }: BoutTimelineProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const stack = useStack();
  return (
    <View>
      {[...bouts].reverse().map((bout, index) => {
        const won = bout.winnerId === boxerId;
        const over = isOver(bout);
        const icon = !over ? 'schedule' : won ? 'check' : bout.winnerId ? 'close' : 'event-busy';
        return (
          <Touch key={bout.id} onPress={() => stack.push('Bout', { id: bout.id })} style={tw`flex-row gap-3`}>
            <View style={tw`items-center`}>
              <View style={tw.style('h-2.5 w-0.5', index > 0 && 'bg-line')} />
              <IconTile name={icon} tone={!over ? 'amber' : won ? 'green' : 'neutral'} size={32} />
              <View style={tw.style('w-0.5 flex-1', index < bouts.length - 1 && 'bg-line')} />
            </View>
            <View style={tw`flex-1 py-2`}>
              <Text variant="label" color={won ? 'green' : 'text'}>
                {capitalized(over ? outcomeText(t, bout, boxerId) : t('following.boxer.noResultYet'))}
              </Text>
              <Text variant="small">
                {capitalized(t('following.against', { name: fullName(opponentOf(bout, boxerId)) }))}
              </Text>
              <Text variant="tiny" color="quiet">
                {capitalized(occasionText(t, bout, hall))}
              </Text>
            </View>
            <View style={tw`justify-center`}>
              <Icon name="chevron-right" size={22} />
            </View>
          </Touch>
        );
      })}
    </View>
  );
}
