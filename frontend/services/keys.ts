/**
 * Every query's key. A query's data is the backend's reply as it came. The first word decides how it is kept
 * current and stored, and all under `mine` is forgotten on signing out.
 */
export const keys = {
  tournaments: ['tournaments'] as const,
  tournament: (id: string) => ['tournament', id] as const,
  categories: (tournamentId: string) => ['categories', tournamentId] as const,
  schedule: (tournamentId: string, filter: ScheduleFilter = {}) =>
    ['schedule', tournamentId, filter] as const,
  advancing: (tournamentId: string) => ['advancing', tournamentId] as const,
  /** Anything else of a tournament that a single bout does not change. */
  ofTournament: (tournamentId: string, ...rest: unknown[]) => ['tournament', tournamentId, ...rest] as const,
  bracket: (categoryId: string) => ['bracket', categoryId] as const,
  bout: (id: string) => ['bout', id] as const,
  boxer: (id: string) => ['boxer', id] as const,
  search: (...rest: unknown[]) => ['search', ...rest] as const,
  mine: (...rest: unknown[]) => ['mine', ...rest] as const,
  me: ['mine', 'me'] as const,
  follows: ['mine', 'follows'] as const,
  inbox: ['mine', 'inbox'] as const,
};

export interface ScheduleFilter {
  day?: string;
  ring?: number;
}
