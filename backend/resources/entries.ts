import type { Corner } from '@boxing/core/schemas/public';
import type { Entry } from '@boxing/core/schemas/panel';
import type { EntryRecord } from '@boxing/core/tournament/records';
import type { TournamentView } from '@boxing/core/tournament/view';
import type { Catalog } from '../catalog/catalog';

const { compare } = new Intl.Collator('kk');

export function compareNames(a: Pick<Corner, 'surname' | 'name'>, b: typeof a): number {
  return compare(a.surname, b.surname) || compare(a.name, b.name);
}

export function inNameOrder<T extends { name: string }>(clubs: Iterable<T>): T[] {
  return [...clubs].sort((a, b) => compare(a.name, b.name));
}

/** They hold birth dates: for the boxers' own club and the organizer alone. */
export function presentEntries(catalog: Catalog, view: TournamentView, records: EntryRecord[]): Entry[] {
  return records
    .map((entry) => ({
      ...entry,
      tournamentId: view.id,
      boxer: { ...catalog.boxers.get(entry.boxerId)!, ...catalog.corner(entry.boxerId) },
      category: entry.categoryId === null ? null : view.category(entry.categoryId),
    }))
    .sort((a, b) => compareNames(a.boxer, b.boxer));
}
