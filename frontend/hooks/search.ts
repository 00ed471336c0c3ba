import type { BoxerRow, Tournament } from '@boxing/core/schemas/public';
import type { LineUp, SearchResult } from '@boxing/core/schemas/search';
import { MINUTE } from '@boxing/core/time';
import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useIsFetching,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { http } from '../services/http';
import { keys } from '../services/keys';
import { lineUpKey, savedBoxers } from '../services/savedBoxers';
import { serverTime } from '../services/serverClock';
import { useOffline } from '../store/connection';
import { queries } from './queries';
import { useLiveTournaments } from './useLive';

interface Source {
  /** What these rows answer, which is an earlier query while a newer one is under way. */
  query: string;
  tournamentId: string | undefined;
  /** Set when the rows come from this phone's cache: the tournaments that it holds. */
  savedTournaments?: Tournament[];
}

export type Found = Source & SearchResult;

const NOBODY: SearchResult = { matches: [], similar: [], total: 0, hidden: 0, nextOffset: null };

function joinPages({ pages }: InfiniteData<Found>): Found {
  // A boxer added between two pages shifts the list, which would repeat a row.
  const seen = new Set<string>();
  const isNew = ({ id }: BoxerRow): boolean => !seen.has(id) && Boolean(seen.add(id));
  return {
    ...pages[0]!,
    matches: pages.flatMap(({ matches }) => matches).filter(isNew),
    similar: pages.flatMap(({ similar }) => similar).filter(isNew),
    nextOffset: pages.at(-1)!.nextOffset,
  };
}

/**
 * Each query has its own key, so a late reply cannot replace a newer one. Offline, the phone's cache answers.
 * The empty query finds nobody without asking, which keeps the last rows from coming back with the next word.
 */
export function useSearch(query: string, tournamentId?: string): UseInfiniteQueryResult<Found> {
  const offline = useOffline();
  const focused = useIsFocused();
  return useInfiniteQuery({
    queryKey: keys.search(query, tournamentId, offline),
    queryFn: async ({ pageParam: offset, signal }): Promise<Found> => {
      if (query === '') return { ...NOBODY, query, tournamentId };
      const saved = offline ? savedBoxers() : undefined;
      const page =
        saved?.search(query, tournamentId, offset, serverTime()) ??
        (await http.get<SearchResult>('/boxers', { query: { q: query, tournamentId, offset }, signal }));
      return { ...page, query, tournamentId, savedTournaments: saved?.tournaments };
    },
    initialPageParam: 0,
    getNextPageParam: ({ nextOffset }) => nextOffset,
    select: joinPages,
    placeholderData: keepPreviousData,
    subscribed: focused,
  });
}

/** A page asked for during a live refresh only joins that refresh, so this asks until the list has grown. */
export async function loadNextPage({ data, fetchNextPage }: UseInfiniteQueryResult<Found>): Promise<void> {
  const after = await fetchNextPage({ cancelRefetch: false });
  if (after.isSuccess && after.hasNextPage && after.data.nextOffset === data?.nextOffset)
    await loadNextPage(after);
}

/** Keeps rows live for all running tournaments: following only those on show would reopen the stream as one types. */
export function useLiveSearch(): void {
  const focused = useIsFocused();
  const tournaments = useQuery(queries.tournaments).data?.tournaments ?? [];
  useLiveTournaments(tournaments.filter(({ status }) => focused && status === 'ongoing').map(({ id }) => id));
}

/** Whether a typed query awaits its first reply. */
export function useIsSearching(): boolean {
  return useIsFetching({ queryKey: keys.search(), predicate: ({ state }) => state.data === undefined }) > 0;
}

/** Puts a tournament's boxers in the offline cache, where search finds them with no signal. */
export function useKeepForSearch(tournamentId: string): void {
  useQuery({
    queryKey: lineUpKey(tournamentId),
    queryFn: ({ signal }) =>
      http.get<LineUp>(`/tournaments/${encodeURIComponent(tournamentId)}/line-up`, { signal }),
    staleTime: 5 * MINUTE,
    notifyOnChangeProps: [],
  });
}
