import { randomUUID } from 'node:crypto';
import { watchedBouts } from '@boxing/core/alerts/warnings';
import { boutsStirredBy, newsOfWrite, type TournamentWrite } from '@boxing/core/alerts/write';
import type { Context } from '../context';
import type { Queries } from '../database/engine';
import { recordAlerts } from '../services/alerts/record';

/** Records a write's alerts, in its transaction. */
export async function alertOnWrite(tx: Queries, write: TournamentWrite): Promise<void> {
  const { now, revision } = write.moment;
  await recordAlerts(
    tx,
    { news: newsOfWrite(write), watched: boutsStirredBy(write) },
    { now, batch: `write-${revision}` },
  );
}

/** Records what is already due about these boxers to a user who has just followed them or changed the alert settings. */
export async function alertOnInterest(
  { catalog, clock }: Context,
  tx: Queries,
  userId: string,
  boxerIds: string[],
): Promise<void> {
  const [now, followed] = [clock.now(), new Set<string | null>(boxerIds)];
  const watched = [...new Set(boxerIds.flatMap((id) => catalog.viewsOfBoxer(id)))].flatMap((view) =>
    watchedBouts(view, now, (bout) => followed.has(bout.redBoxerId) || followed.has(bout.blueBoxerId)),
  );
  await recordAlerts(tx, { watched, userId }, { now, batch: randomUUID() });
}
