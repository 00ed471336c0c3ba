import type { StoredDocument } from '@boxing/core/schemas/organizer';
import { allBouts, namedBoxerIds } from '@boxing/core/tournament/records';
import type { TournamentView } from '@boxing/core/tournament/view';
import type { Catalog } from '../catalog/catalog';

/** The tournament as it now stands, hidden parts included: for the organizer alone. */
export function storedDocument(catalog: Catalog, { state, order }: TournamentView): StoredDocument {
  const boxers = [...namedBoxerIds(state)].sort().map((id) => catalog.boxers.get(id)!);
  const byKey = <T>(map: ReadonlyMap<string, T>): T[] => [...map.keys()].sort().map((key) => map.get(key)!);
  return {
    ...state.tournament,
    clubs: [...new Set(boxers.map(({ clubId }) => clubId))].map((id) => catalog.clubs.get(id)!),
    boxers,
    categories: byKey(state.categories).map(({ category }) => category),
    entries: byKey(state.entries),
    bouts: allBouts(state)
      .filter((bout) => bout.id !== bout.slotId || bout.day !== null)
      .sort(order.compare),
  };
}
