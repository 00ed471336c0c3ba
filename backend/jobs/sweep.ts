import { watchedBouts, type WatchedBout } from '@boxing/core/alerts/warnings';
import { writeCatalog } from '../catalog/write';
import type { Context } from '../context';
import { recordAlerts } from '../services/alerts/record';
import { dueWarnings } from '../services/alerts/warnings';

/** Records the warnings that time alone has made due. It keeps no state, so a restart loses none. */
export async function sweep(context: Context): Promise<void> {
  const { db, catalog, clock } = context;
  const watchedAt = (now: number, ids?: Set<string | null>): WatchedBout[] =>
    [...catalog.views.values()].flatMap((view) => watchedBouts(view, now, ({ id }) => ids?.has(id) ?? true));
  await context.syncCatalog();
  const seenAt = clock.now();
  const due = new Set((await dueWarnings(db, watchedAt(seenAt), seenAt)).map(({ boutId }) => boutId));
  if (due.size === 0) return;
  // Under the write lock no process can move or hide a bout, or sweep, between the look and the alert.
  await writeCatalog(context, ({ tx, moment: { now, revision } }) =>
    recordAlerts(tx, { watched: watchedAt(now, due) }, { now, batch: `sweep-${revision}` }),
  );
}
