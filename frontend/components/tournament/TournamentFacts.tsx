import type { Tournament } from '@boxing/core/schemas/public';
import { dateRange } from '@boxing/core/wording/dates';
import { dotted } from '@boxing/core/wording/phrases';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill, Text } from '../kit';
import { useLook } from '../theme';

export function TournamentFacts({ tournament }: { tournament: Tournament }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const { status, city, startDate, endDate } = tournament;
  return (
    <View style={tw`-mt-2 flex-row flex-wrap items-center justify-center gap-x-2 gap-y-1`}>
      <Pill text={t(`boxing.tournamentStatus.${status}`)} tone={status === 'ongoing' ? 'green' : 'neutral'} />
      <Text variant="tiny" color="quiet" center style={tw`shrink`}>
        {dotted(city, dateRange(t, startDate, endDate))}
      </Text>
    </View>
  );
}
