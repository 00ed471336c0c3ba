import type { ClubResults } from '@boxing/core/schemas/club-progress';
import type { Bout } from '@boxing/core/schemas/public';
import { placeName, stageName, weightClassName } from '@boxing/core/wording/boxing';
import { capitalized, dotted } from '@boxing/core/wording/phrases';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { clubQueries } from '../../hooks/club';
import { Loaded } from '../frame/Loaded';
import { Caption, Card, EmptyNote, Icon } from '../kit';
import { List } from '../kit/List';
import { useLook } from '../theme';
import { BoxerLine } from '../tournament/BoxerLine';
import { PairCard } from '../tournament/PairCard';

type Outcome = ClubResults['tournaments'][number];

function Heading({ outcome: { tournament, medals } }: { outcome: Outcome }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  return (
    <View style={tw`gap-3`}>
      <Caption>{tournament.name}</Caption>
      {medals.length > 0 && (
        <Card style={tw`px-0 py-2`}>
          {medals.map(({ boxer, category, place }) => (
            <BoxerLine
              key={boxer.id}
              boxer={boxer}
              note={dotted(placeName(t, place), weightClassName(t, category.weightClass))}
              trailing={<Icon name="military-tech" size={24} color={place === '1' ? 'amber' : 'green'} />}
            />
          ))}
        </Card>
      )}
    </View>
  );
}

function Result({ bout }: { bout: Bout }): ReactNode {
  const { t } = useTranslation();
  const how = bout.resultType && t(`boxing.resultType.${bout.resultType}`);
  return (
    <PairCard
      bout={bout}
      title={capitalized(stageName(t, bout.stage))}
      details={dotted(weightClassName(t, bout.category.weightClass), how)}
    />
  );
}

export function ResultList(): ReactNode {
  const { t } = useTranslation();
  const results = useQuery(clubQueries.results);
  return (
    <Loaded query={results}>
      {({ tournaments }) => (
        <List
          gap={10}
          data={tournaments.flatMap((outcome) => [outcome, ...outcome.bouts])}
          keyExtractor={(item) => ('medals' in item ? `tournament/${item.tournament.id}` : item.id)}
          onRefresh={results.refetch}
          ListEmptyComponent={
            <EmptyNote
              icon="emoji-events"
              title={t('coach.results.empty')}
              text={t('coach.results.emptyHint')}
            />
          }
          renderItem={({ item }) => ('medals' in item ? <Heading outcome={item} /> : <Result bout={item} />)}
        />
      )}
    </Loaded>
  );
}
