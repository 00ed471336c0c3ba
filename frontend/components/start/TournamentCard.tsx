import type { Tournament } from '@boxing/core/schemas/public';
import { dateRange } from '@boxing/core/wording/dates';
import { dotted } from '@boxing/core/wording/phrases';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStack } from '../../app/routes';
import { Card, Hairline, IconLine, Pill, Text } from '../kit';
import { useLook } from '../theme';
import { RingPicture } from './RingPicture';

const STATUS_LOOKS = {
  upcoming: { tone: 'amber', icon: 'schedule' },
  ongoing: { tone: 'green', icon: 'sensors' },
  finished: { tone: 'neutral', icon: 'done' },
} as const;

export function TournamentCard({ tournament }: { tournament: Tournament }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const stack = useStack();
  const { id, name, city, rings, status, startDate, endDate } = tournament;
  return (
    <Card variant="row" onPress={() => stack.push('Tournament', { id })} style={tw`gap-3`}>
      <View style={tw`flex-row items-center gap-3.5`}>
        <RingPicture over={status === 'finished'} />
        <View style={tw`flex-1 gap-1`}>
          <Text variant="title">{name}</Text>
          <IconLine icon="place">{dotted(city, t('common.start.rings', { count: rings }))}</IconLine>
        </View>
      </View>
      <Hairline />
      <View style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
        <IconLine icon="event">{dateRange(t, startDate, endDate)}</IconLine>
        <Pill {...STATUS_LOOKS[status]} text={t(`boxing.tournamentStatus.${status}`)} />
      </View>
    </Card>
  );
}
