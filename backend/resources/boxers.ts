import type { Appearance, BoxerCard, BoxerRow } from '@boxing/core/schemas/public';
import { hallDay } from '@boxing/core/time';
import { compareKnown } from '@boxing/core/tournament/bouts';
import { boutsNewestFirst, recordOf } from '@boxing/core/tournament/history';
import type { Run } from '@boxing/core/tournament/run';
import { standingOf } from '@boxing/core/tournament/standing';
import { DEFAULT_UTC_OFFSET } from '@boxing/core/vocabulary';
import type { Catalog } from '../catalog/catalog';
import type { StoredBoxer } from '../catalog/load';

/** Both take a boxer from `catalog.publicBoxer`. The birth date goes no further than its year. */

export function photoUrl(photoId: string): string {
  return `/api/photos/${photoId}`;
}

export function boxerRow(
  catalog: Catalog,
  boxer: StoredBoxer,
  now: number,
  runs = catalog.runsOf(boxer.id),
): BoxerRow {
  const { id, surname, name, club } = catalog.corner(boxer.id);
  return {
    id,
    surname,
    name,
    club,
    birthYear: parseInt(boxer.birthDate),
    sex: boxer.sex,
    photoUrls: boxer.photoIds.map(photoUrl),
    standing: standingOf(runs, now),
  };
}

function appearanceOf({ view, categoryId, place, bouts }: Run, now: number): Appearance {
  return {
    tournament: view.header(now),
    category: categoryId === null ? null : view.category(categoryId),
    place,
    bouts,
  };
}

export function boxerCard(catalog: Catalog, boxer: StoredBoxer, now: number): BoxerCard {
  const runs = catalog
    .runsOf(boxer.id)
    .sort((a, b) => compareKnown(b.view.state.tournament.startDate, a.view.state.tournament.startDate));
  const row = boxerRow(catalog, boxer, now, runs);
  const current = runs.find(({ view }) => view.id === row.standing.tournament?.id);
  return {
    ...row,
    ...recordOf(boxer.id, boutsNewestFirst(runs)),
    age: parseInt(hallDay(now, row.standing.tournament?.utcOffset ?? DEFAULT_UTC_OFFSET)) - row.birthYear,
    heightCm: boxer.heightCm,
    weightKg: current?.weightKg ?? runs.find((run) => run.weightKg !== null)?.weightKg ?? null,
    appearances: runs.map((run) => appearanceOf(run, now)),
  };
}
