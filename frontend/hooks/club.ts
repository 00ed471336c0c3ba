import type { RosterBoxer } from '@boxing/core/schemas/club';
import type { ClubEntry, ClubResults } from '@boxing/core/schemas/club-progress';
import type { BoxerRow, Club } from '@boxing/core/schemas/public';
import { keys } from '../services/keys';
import { read } from './queries';
import { untilNextReading } from './useFreshness';

/** All that a change of role or club puts out of date. */
export const CLUB_KEY = keys.mine('club');

const ofClub = <T>(path: string) => read<T>([...CLUB_KEY, path], path);
const live = { meta: { live: true } };

export const clubQueries = {
  clubs: ofClub<{ clubs: Club[] }>('/clubs'),
  roster: ofClub<{ boxers: RosterBoxer[] }>('/roster'),
  entries: { ...ofClub<{ entries: ClubEntry[] }>('/entries'), ...live },
  entrants: {
    ...ofClub<{ entrants: BoxerRow[] }>('/club/entrants'),
    ...live,
    refetchInterval: untilNextReading,
  },
  results: { ...ofClub<ClubResults>('/club/results'), ...live },
};
