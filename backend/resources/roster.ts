import type { RosterBoxer } from '@boxing/core/schemas/club';
import type { Catalog } from '../catalog/catalog';
import type { StoredBoxer } from '../catalog/load';
import { photoUrl } from './boxers';

function isDrawn(catalog: Catalog, boxerId: string): boolean {
  for (const { state } of catalog.views.values())
    for (const { category } of state.categories.values())
      if (!category.published && category.draw.includes(boxerId)) return true;
  return false;
}

/** Holds the birth date: for the boxer's own club alone. */
export function rosterBoxer(catalog: Catalog, boxer: StoredBoxer): RosterBoxer {
  const isPublic = catalog.publicBoxer(boxer.id) !== undefined;
  return {
    ...boxer,
    photos: boxer.photoIds.map((id) => ({ id, url: photoUrl(id) })),
    public: isPublic,
    deletable: !isPublic && !isDrawn(catalog, boxer.id),
  };
}
