import type { Notice } from '@boxing/core/schemas/account';
import { and, desc, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { alerts } from '../database/schema/alerts';
import { isShown, noticeOf } from '../services/alerts/inbox';
import { userTopic } from './streams';

/** Sends each user with a stream open on this process one event, with all of the batch that is theirs. */
export async function streamBatch(
  { db, catalog, streams, syncCatalog }: Context,
  batch: string,
): Promise<void> {
  if (streams.size === 0) return;
  // The write's own events go first: the whole hall waits for those.
  await syncCatalog();
  const rows = await db
    .select()
    .from(alerts)
    .where(and(eq(alerts.batch, batch), isShown))
    .orderBy(desc(alerts.id));
  const byTopic = new Map<string, Notice[]>();
  for (const alert of rows) {
    const topic = userTopic(alert.userId);
    if (streams.readers(topic) > 0)
      byTopic.set(topic, [...(byTopic.get(topic) ?? []), noticeOf(catalog, alert)]);
  }
  for (const [topic, notifications] of byTopic) streams.send(topic, [{ type: 'alerts', notifications }]);
}
