import type { ClubEntry, ClubResults } from '@boxing/core/schemas/club-progress';
import type { BoxerRow } from '@boxing/core/schemas/public';
import { compareKnown } from '@boxing/core/tournament/bouts';
import { boutsNewestFirst } from '@boxing/core/tournament/history';
import { runOf } from '@boxing/core/tournament/run';
import { expectedStart } from '@boxing/core/tournament/standing';
import type { TournamentView } from '@boxing/core/tournament/view';
import type { Catalog } from '../catalog/catalog';
import { boxerRow } from './boxers';
import { compareNames, presentEntries } from './entries';

const RESULT_TOURNAMENTS = 10;

function memberIds(catalog: Catalog, clubId: string): string[] {
  const ids: string[] = [];
  for (const boxer of catalog.boxers.values()) if (boxer.clubId === clubId) ids.push(boxer.id);
  return ids;
}

function latestFirst(catalog: Catalog): TournamentView[] {
  return [...catalog.views.values()].sort(
    (a, b) =>
      compareKnown(b.state.tournament.startDate, a.state.tournament.startDate) || compareKnown(a.id, b.id),
  );
}

export function clubEntries(catalog: Catalog, clubId: string, now: number): ClubEntry[] {
  const members = memberIds(catalog, clubId);
  return latestFirst(catalog).flatMap((view) => {
    const records = members.flatMap((id) => view.state.entries.get(id) ?? []);
    return presentEntries(catalog, view, records).map((entry) => ({
      ...entry,
      tournament: view.header(now),
    }));
  });
}

/** Like the results, made of the public view alone: a coach learns no pair before anybody else. */
export function clubEntrants(catalog: Catalog, clubId: string, now: number): BoxerRow[] {
  const startOf = ({ standing }: BoxerRow): number | null =>
    standing.nextBout && (expectedStart(standing.nextBout) ?? Infinity);
  return memberIds(catalog, clubId)
    .flatMap((id) => catalog.publicBoxer(id) ?? [])
    .map((boxer) => boxerRow(catalog, boxer, now))
    .filter(
      ({ standing: { nextBout, tournament, state } }) =>
        nextBout !== null || (tournament?.status !== 'finished' && state !== 'withdrawn'),
    )
    .sort((a, b) => compareKnown(startOf(a), startOf(b)) || compareNames(a, b));
}

export function clubResults(catalog: Catalog, clubId: string, now: number): ClubResults {
  const members = memberIds(catalog, clubId);
  const tournaments: ClubResults['tournaments'] = [];
  for (const view of latestFirst(catalog)) {
    const runs = members.filter((id) => view.participants().has(id)).map((id) => runOf(view, id));
    // Two boxers of the club may have met each other.
    const bouts = [...new Set(boutsNewestFirst(runs))];
    const medals = runs
      .flatMap(({ place, boxerId, categoryId }) =>
        place ? [{ place, boxerId, boxer: view.corner(boxerId), category: view.category(categoryId!) }] : [],
      )
      .sort((a, b) => compareKnown(a.place, b.place));
    if (bouts.length + medals.length > 0) tournaments.push({ tournament: view.header(now), medals, bouts });
    if (tournaments.length === RESULT_TOURNAMENTS) break;
  }
  return { tournaments };
}
