import { NO_OUTLOOK } from '@boxing/core/ring/outlook';
import type { Bout, BoxerRow, Standing, Tournament } from '@boxing/core/schemas/public';
import type { LineUp, SearchResult } from '@boxing/core/schemas/search';
import { SearchIndex } from '@boxing/core/search/searchIndex';
import { isOver, isWithdrawn, opponentOf } from '@boxing/core/tournament/bouts';
import { upcomingState } from '@boxing/core/tournament/standing';
import type { QueryKey } from '@tanstack/react-query';
import { keys } from './keys';
import { queryClient } from './queryClient';

export const lineUpKey = (tournamentId: string): QueryKey => keys.ofTournament(tournamentId, 'line-up');

/** A boxer in several tournaments is shown as in the most present one. */
const PRESENCE = { finished: 0, upcoming: 1, ongoing: 2 };

/** Oldest first, so that in a map the fresher copy wins. */
function cached<T>(isWanted: (queryKey: QueryKey) => boolean): T[] {
  return queryClient
    .getQueryCache()
    .findAll({ predicate: ({ queryKey, state }) => state.data !== undefined && isWanted(queryKey) })
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)
    .map(({ state }) => state.data as T);
}

function rowsOf({ tournament, clubs, categories, boxers }: LineUp): BoxerRow[] {
  return boxers.map(([id, surname, name, birthYear, sex, club, category]) => ({
    ...{ id, surname, name, birthYear, sex, club: clubs[club]!, photoUrls: [] },
    standing: {
      ...{ state: 'not_entered', tournament, category: categories[category] ?? null },
      ...{ place: null, nextBout: null, lastBout: null },
    },
  }));
}

/** What the saved schedules and brackets add to a row. Only a later round or a newer version replaces what it has. */
function withBouts({ id, standing }: BoxerRow, bouts: Bout[], now: number): Standing {
  const known = standing.nextBout ?? standing.lastBout;
  const latest = [known, ...bouts]
    .filter((bout) => bout !== null)
    .filter(
      (bout) =>
        bout.tournamentId === standing.tournament?.id && [bout.redBoxerId, bout.blueBoxerId].includes(id),
    )
    .sort((a, b) => b.round - a.round || b.version - a.version)[0];
  if (!latest || latest === known) return standing;
  if (isOver(latest)) return { ...standing, state: 'not_entered', nextBout: null, lastBout: latest };
  if (isWithdrawn(latest, id)) return { ...standing, state: 'withdrawn', nextBout: null };
  const nextBout = { ...NO_OUTLOOK, ...latest, opponent: opponentOf(latest, id) };
  return { ...standing, state: upcomingState(nextBout, now), nextBout };
}

/**
 * The boxers that the query cache holds now, searchable as the backend's are: those of opened tournaments, opened
 * cards and follows. Where the cache does not tell a boxer's state, it is `not_entered`.
 */
class SavedBoxers {
  readonly tournaments: Tournament[];
  private readonly rows: Map<string, BoxerRow>;
  private readonly bouts: Bout[];
  private readonly members: Map<string | undefined, Set<string>>;
  private readonly running: Set<string>;
  private readonly index: SearchIndex;

  constructor() {
    const lineUps = cached<LineUp>((key) => key[2] === 'line-up').sort(
      (a, b) => PRESENCE[a.tournament.status] - PRESENCE[b.tournament.status],
    );
    const rows = [
      ...lineUps.flatMap(rowsOf),
      ...cached<BoxerRow>(([root]) => root === 'boxer'),
      ...(queryClient.getQueryData<{ follows: BoxerRow[] }>(keys.follows)?.follows ?? []),
    ];
    this.tournaments = lineUps.map(({ tournament }) => tournament).reverse();
    this.rows = new Map(rows.map((row) => [row.id, row]));
    this.bouts = cached<{ bouts: Bout[] }>(([root]) => root === 'schedule' || root === 'bracket').flatMap(
      ({ bouts }) => bouts,
    );
    this.members = new Map(
      lineUps.map(({ tournament, boxers }) => [tournament.id, new Set(boxers.map(([id]) => id))]),
    );
    this.running = new Set(
      rows.filter(({ standing }) => standing.tournament?.status === 'ongoing').map(({ id }) => id),
    );
    this.index = new SearchIndex(this.rows.values());
  }

  /** A tournament that was never opened cannot filter, since its boxers are not known. */
  search(query: string, tournamentId: string | undefined, offset: number, now: number): SearchResult {
    const page = this.index.search(query, {
      running: this.running,
      within: this.members.get(tournamentId),
      offset,
    });
    const rowOf = (id: string): BoxerRow => {
      const row = this.rows.get(id)!;
      return { ...row, standing: withBouts(row, this.bouts, now) };
    };
    return { ...page, matches: page.matches.map(rowOf), similar: page.similar.map(rowOf) };
  }
}

let kept: SavedBoxers | undefined;

queryClient.getQueryCache().subscribe((event) => {
  const changesData =
    event.type === 'removed' ||
    (event.type === 'updated' && ['success', 'setState'].includes(event.action.type));
  if (changesData && event.query.meta?.stored !== false) kept = undefined;
});

/** Built on the first search offline, and again only after the cache has changed. */
export function savedBoxers(): SavedBoxers {
  return (kept ??= new SavedBoxers());
}
