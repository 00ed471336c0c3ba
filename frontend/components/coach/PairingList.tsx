import type { BoxerRow } from '@boxing/core/schemas/public';
import { fullName } from '@boxing/core/wording/boxing';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStack } from '../../app/routes';
import { clubQueries } from '../../hooks/club';
import { useFollowedIds } from '../../hooks/follows';
import { useFreshness } from '../../hooks/useFreshness';
import { useWrite } from '../../hooks/useWrite';
import { changeFollows } from '../../services/follows';
import { http } from '../../services/http';
import { FollowingCard } from '../following/FollowingCard';
import { Loaded } from '../frame/Loaded';
import { Button, EmptyNote, IconButton, Skeleton } from '../kit';
import { List } from '../kit/List';

function FollowAll({ entrants }: { entrants: BoxerRow[] }): ReactNode {
  const { t } = useTranslation();
  const followed = useFollowedIds();
  const all = entrants.every(({ id }) => followed.has(id));
  const { run, pending } = useWrite(() => changeFollows(() => http.post('/club/follows')));
  return (
    <Button
      small
      writes
      variant="tinted"
      icon={all ? 'favorite' : 'favorite-border'}
      title={t(all ? 'coach.pairings.followingAll' : 'coach.pairings.followAll')}
      disabled={all}
      busy={pending}
      onPress={() => void run()}
    />
  );
}

function BracketButton({ boxer }: { boxer: BoxerRow }): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const { tournament, category } = boxer.standing;
  if (!tournament || !category) return null;
  return (
    <IconButton
      icon="account-tree"
      label={t('coach.pairings.bracket', { name: fullName(boxer) })}
      onPress={() =>
        stack.push('Tournament', { id: tournament.id, tab: 'brackets', categoryId: category.id })
      }
    />
  );
}

/** Who of the club meets whom next, the nearest bout first. */
export function PairingList(): ReactNode {
  const { t } = useTranslation();
  const list = useQuery(clubQueries.entrants);
  const freshness = useFreshness(list);
  return (
    <Loaded query={list} skeleton={<Skeleton avatar lines={3} />}>
      {({ entrants }) => (
        <List
          data={entrants}
          keyExtractor={({ id }) => id}
          onRefresh={list.refetch}
          ListHeaderComponent={entrants.length > 0 ? <FollowAll entrants={entrants} /> : null}
          ListEmptyComponent={
            <EmptyNote
              icon="sports-mma"
              title={t('coach.pairings.empty')}
              text={t('coach.pairings.emptyHint')}
            />
          }
          renderItem={({ item: boxer }) => (
            <FollowingCard boxer={boxer} freshness={freshness} action={<BracketButton boxer={boxer} />} />
          )}
        />
      )}
    </Loaded>
  );
}
