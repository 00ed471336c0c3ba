import type { Advancing } from '@boxing/core/schemas/public';
import { isWithdrawn, opponentOf } from '@boxing/core/tournament/bouts';
import { categoryName, stageName } from '@boxing/core/wording/boxing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAdvancing } from '../../hooks/advancing';
import { Loaded } from '../frame/Loaded';
import { Caption, Card, EmptyNote, Icon, Pill } from '../kit';
import { List } from '../kit/List';
import { useLook } from '../theme';
import { BoxerLine } from './BoxerLine';

type Advancer = Advancing['categories'][number]['boxers'][number];

function AdvancerRow({ boxer, stage, bout }: Advancer): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  return (
    <Card style={tw`overflow-hidden p-0`}>
      <BoxerLine
        boxer={boxer}
        note={stageName(t, stage)}
        trailing={
          !bout && (
            <View>
              <Pill text={t('tournament.awaiting')} tone="amber" />
            </View>
          )
        }
      />
      {bout && (
        <BoxerLine
          boxer={opponentOf(bout, boxer.id)}
          note={t('following.opponent')}
          withdrawn={isWithdrawn(bout)}
          leading={<Icon name="sports-mma" />}
        />
      )}
    </Card>
  );
}

export function WhoIsNext({ tournamentId }: { tournamentId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useAdvancing(tournamentId);
  return (
    <Loaded query={query}>
      {({ categories }) => (
        <List
          gap={10}
          data={categories.flatMap(({ category, boxers }) => [category, ...boxers])}
          keyExtractor={(item) => ('boxer' in item ? item.boxer.id : `category/${item.id}`)}
          getItemType={(item) => ('boxer' in item ? 'boxer' : 'category')}
          renderItem={({ item }) =>
            'boxer' in item ? <AdvancerRow {...item} /> : <Caption>{categoryName(t, item)}</Caption>
          }
          onRefresh={query.refetch}
          ListEmptyComponent={
            <EmptyNote
              icon="double-arrow"
              title={t('tournament.nobodyAdvanced')}
              text={t('tournament.nobodyAdvancedHint')}
            />
          }
        />
      )}
    </Loaded>
  );
}
