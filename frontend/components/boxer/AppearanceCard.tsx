import type { Appearance } from '@boxing/core/schemas/public';
import { categoryName, placeName } from '@boxing/core/wording/boxing';
import { dateRange } from '@boxing/core/wording/dates';
import { capitalized, dotted } from '@boxing/core/wording/phrases';
import { hallNow } from '@boxing/core/wording/standing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStack } from '../../app/routes';
import { Card, Hairline, Icon, Pill, Text, Touch } from '../kit';
import { useLook } from '../theme';
import { BoutTimeline } from './BoutTimeline';

interface AppearanceCardProps {
  appearance: Appearance;
  boxerId: string;
  now: number;
}

/** One tournament of a boxer's: the group, which opens its bracket, the placing and the bouts. */
export function AppearanceCard({ appearance, boxerId, now }: AppearanceCardProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const stack = useStack();
  const { tournament, category, place, bouts } = appearance;
  return (
    <Card variant="row" style={tw`py-1.5`}>
      <Touch
        onPress={() =>
          stack.push('Tournament', { id: tournament.id, tab: 'brackets', categoryId: category?.id })
        }
        style={tw`flex-row items-center gap-3 py-2.5`}
      >
        <View style={tw`flex-1 gap-0.5`}>
          <Text variant="title">{tournament.name}</Text>
          <Text variant="small" color="quiet">
            {dotted(tournament.city, dateRange(t, tournament.startDate, tournament.endDate))}
          </Text>
          {category && (
            <Text variant="small" color="quiet">
              {capitalized(categoryName(t, category))}
            </Text>
          )}
          <View style={tw`flex-row flex-wrap gap-1.5 pt-1.5`}>
            {place && <Pill tone="amber" icon="emoji-events" text={placeName(t, place)} />}
            <Pill tone="green" icon="account-tree" text={t('following.boxer.bracket')} />
          </View>
        </View>
        <Icon name="chevron-right" size={22} />
      </Touch>
      {bouts.length > 0 && (
        <View style={tw`gap-1 pb-1`}>
          <Hairline />
          <BoutTimeline bouts={bouts} boxerId={boxerId} hall={hallNow(appearance, now)} />
        </View>
      )}
    </Card>
  );
}
