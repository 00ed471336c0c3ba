import { categoryName } from '@boxing/core/wording/boxing';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStack } from '../../app/routes';
import { queries } from '../../hooks/queries';
import { untilNextReading, useFreshness } from '../../hooks/useFreshness';
import { useLiveTournaments } from '../../hooks/useLive';
import { useMe } from '../../hooks/useMe';
import { FollowingCard } from '../following/FollowingCard';
import { Loaded } from '../frame/Loaded';
import { Caption, ListRow, RowGroup, Skeleton } from '../kit';

function OwnStanding({ boxerId }: { boxerId: string }): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const card = useQuery({ ...queries.boxer(boxerId), refetchInterval: untilNextReading });
  const freshness = useFreshness(card);
  const { tournament, category } = card.data?.standing ?? {};
  useLiveTournaments([tournament?.id]);
  return (
    <>
      <Caption>{t('coach.claim.myBout')}</Caption>
      <Loaded query={card} skeleton={<Skeleton avatar lines={3} count={1} />}>
        {(boxer) => <FollowingCard boxer={boxer} freshness={freshness} />}
      </Loaded>
      {tournament && category && (
        <RowGroup>
          <ListRow
            icon="account-tree"
            title={t('coach.claim.myBracket')}
            subtitle={categoryName(t, category)}
            onPress={() =>
              stack.push('Tournament', { id: tournament.id, tab: 'brackets', categoryId: category.id })
            }
          />
        </RowGroup>
      )}
    </>
  );
}

/** A boxer's own bout, bracket and category, before all else on the start screen. */
export function MyBoutCard(): ReactNode {
  const boxerId = useMe()?.boxerId;
  return boxerId ? <OwnStanding boxerId={boxerId} /> : null;
}
