import { coalesced } from '../coalesced';
import type { Queries } from '../database/engine';
import type { Catalog } from './catalog';
import { loadDelta, storedRevision } from './load';

export const CATALOG_CHANNEL = 'catalog';

/** Gives a function that brings the catalog up to all committed writes. Callers at one moment share one query. */
export function catalogSync(db: Queries, catalog: Catalog): () => Promise<void> {
  return coalesced(async () => {
    if ((await storedRevision(db)) <= catalog.revision) return;
    const delta = await db.transaction(
      async (tx) => loadDelta(tx, catalog.revision, await storedRevision(tx)),
      {
        isolationLevel: 'repeatable read',
        accessMode: 'read only',
      },
    );
    catalog.apply(delta);
  });
}
