import type { Inbox, Me } from '@boxing/core/schemas/account';
import type {
  BoutDetail,
  BoxerCard,
  BoxerRow,
  Bracket,
  CategoryRow,
  Schedule,
  Tournament,
  TournamentDetail,
} from '@boxing/core/schemas/public';
import {
  queryOptions,
  type DataTag,
  type QueryKey,
  type UnusedSkipTokenOptions,
} from '@tanstack/react-query';
import { http } from '../services/http';
import { keys, type ScheduleFilter } from '../services/keys';
import { caughtUp } from '../services/live/standings';

type Read<T> = UnusedSkipTokenOptions<T> & { queryKey: DataTag<QueryKey, T, Error> };

/** A query whose data is the reply to one GET. */
export function read<T>(queryKey: QueryKey, path: string, query?: ScheduleFilter): Read<T> {
  return queryOptions<T>({
    queryKey,
    queryFn: ({ signal }) => caughtUp(queryKey, http.get<T>(path, { query: { ...query }, signal })),
  });
}

// An id can come from a link, so it is never trusted to be one step of a path.
const step = encodeURIComponent;

/** What several screens read, for `useQuery`. Pass `enabled: signedIn` beside the last three. */
export const queries = {
  tournaments: read<{ tournaments: Tournament[] }>(keys.tournaments, '/tournaments'),
  tournament: (id: string): Read<TournamentDetail> => read(keys.tournament(id), `/tournaments/${step(id)}`),
  categories: (id: string): Read<{ categories: CategoryRow[] }> =>
    read(keys.categories(id), `/tournaments/${step(id)}/categories`),
  schedule: (id: string, filter?: ScheduleFilter): Read<Schedule> =>
    read(keys.schedule(id, filter), `/tournaments/${step(id)}/schedule`, filter),
  bracket: (id: string): Read<Bracket> => read(keys.bracket(id), `/categories/${step(id)}/bouts`),
  bout: (id: string): Read<BoutDetail> => read(keys.bout(id), `/bouts/${step(id)}`),
  boxer: (id: string): Read<BoxerCard> => read(keys.boxer(id), `/boxers/${step(id)}`),
  me: read<Me>(keys.me, '/me'),
  follows: read<{ follows: BoxerRow[] }>(keys.follows, '/follows'),
  inbox: read<Inbox>(keys.inbox, '/notifications'),
};
