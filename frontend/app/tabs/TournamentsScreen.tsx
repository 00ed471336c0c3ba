import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { DemoBanner } from '../../components/demo/DemoBanner';
import { NextBoutCallout } from '../../components/following/NextBoutCallout';
import { Loaded } from '../../components/frame/Loaded';
import { Screen, Skeleton } from '../../components/kit';
import { MyBoutCard } from '../../components/role/MyBoutCard';
import { SearchLink } from '../../components/start/SearchLink';
import { TopBar } from '../../components/start/TopBar';
import { TournamentList } from '../../components/start/TournamentList';
import { queries } from '../../hooks/queries';
import { queryClient } from '../../services/queryClient';

/** A tab stays mounted, and no stream tells of a new tournament. */
function refreshIfStale(): void {
  void queryClient.prefetchQuery(queries.tournaments);
}

export function TournamentsScreen(): ReactNode {
  const list = useQuery(queries.tournaments);
  useFocusEffect(refreshIfStale);
  return (
    <Screen header={<TopBar />} onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
      <MyBoutCard />
      <SearchLink />
      <NextBoutCallout />
      <DemoBanner />
      <Loaded query={list} skeleton={<Skeleton avatar />}>
        {({ tournaments }) => <TournamentList tournaments={tournaments} />}
      </Loaded>
    </Screen>
  );
}
