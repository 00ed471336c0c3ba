import { randomUUID } from 'node:crypto';
import type { AlertDraft } from '@boxing/core/alerts/draft';
import { timedAlerts } from '@boxing/core/alerts/timed';
import { alertsOfWrite, type TournamentWrite } from '@boxing/core/alerts/write';
import { compareKnown } from '@boxing/core/tournament/bouts';
import type { Catalog } from '../catalog/catalog';
import type { Context } from '../context';
import type { Queries } from '../database/engine';
import { recordAlerts } from '../services/alerts/record';

/** The timed alerts of every tournament, in an order that all processes agree on. */
export function allTimedAlerts(catalog: Catalog, now: number): AlertDraft[] {
  return [...catalog.views.values()]
    .sort((a, b) => compareKnown(a.id, b.id))
    .flatMap((view) => timedAlerts(view, now));
}

/** Records a write's alerts, in its transaction. */
export async function alertOnWrite(tx: Queries, write: TournamentWrite): Promise<void> {
  const { now, revision } = write.moment;
  await recordAlerts(tx, alertsOfWrite(write), { now, batch: `write-${revision}` });
}

/** Records what is already due to a user who has just followed a boxer or changed the alert settings. */
export async function alertOnInterest(
  { catalog, clock }: Context,
  tx: Queries,
  userId: string,
): Promise<void> {
  const now = clock.now();
  await recordAlerts(tx, allTimedAlerts(catalog, now), { now, userId, batch: randomUUID() });
}
