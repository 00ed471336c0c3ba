import { writeCatalog } from '../catalog/write';
import type { Context } from '../context';
import { allTimedAlerts } from '../listeners/alerts';
import { owedDrafts } from '../services/alerts/recipients';
import { recordAlerts } from '../services/alerts/record';

/** Records the ring and drift alerts that time alone has made due. It keeps no state, so a restart loses none. */
export async function sweep(context: Context): Promise<void> {
  const { db, catalog, clock } = context;
  await context.syncCatalog();
  const seenAt = clock.now();
  if ((await owedDrafts(db, allTimedAlerts(catalog, seenAt), { now: seenAt })).length === 0) return;
  // Under the write lock no process can move or hide a bout, or sweep, between the look and the alert.
  await writeCatalog(context, ({ tx, moment: { now, revision } }) =>
    recordAlerts(tx, allTimedAlerts(catalog, now), { now, batch: `sweep-${revision}` }),
  );
}
