import type { AlertDraft } from '@boxing/core/alerts/draft';
import type { Follower, Told } from '@boxing/core/alerts/due';
import { isWithinReach, warningsAbout, type WatchedBout } from '@boxing/core/alerts/warnings';
import { oncePerKey } from '@boxing/core/once';
import { compareKnown } from '@boxing/core/tournament/bouts';
import { and, eq, inArray, min, sql, type Column, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../database/bulk';
import type { Queries } from '../../database/engine';
import { users } from '../../database/schema/accounts';
import { alerts } from '../../database/schema/alerts';
import { follows } from '../../database/schema/follows';

/** Reads what core's rule needs to say who is due a warning. Users who are alike come as one row. */

const NOTHING: readonly Told[] = [];

function listOf(column: Column): SQL<string[]> {
  return sql<string[]>`json_agg(${column})`;
}

/** Gives, by bout, what each user was told. Users with the same history share one list. */
async function readTold(
  db: Queries,
  slotIds: string[],
  userId?: string,
): Promise<(slotId: string) => Map<string, readonly Told[]>> {
  const shown = sql<boolean>`${alerts.text} is not null`;
  const rows = await db
    .select({
      key: alerts.key,
      sentAt: alerts.sentAt,
      start: alerts.start,
      shown,
      userIds: listOf(alerts.userId),
    })
    .from(alerts)
    .where(
      and(
        isAnyOf(alerts.subject, slotIds),
        inArray(alerts.type, ['ring', 'schedule']),
        userId ? eq(alerts.userId, userId) : undefined,
      ),
    )
    .groupBy(alerts.batch, alerts.key, alerts.sentAt, alerts.start, shown)
    .orderBy(min(alerts.id));
  const toldAbout = oncePerKey<string, Map<string, readonly Told[]>>(() => new Map());
  for (const { key, userIds, ...alert } of rows) {
    const [cause, slotId] = key.split('/') as [Told['cause'], string];
    const byUser = toldAbout(slotId);
    const extended = oncePerKey((earlier: readonly Told[]) => [...earlier, { ...alert, cause }]);
    for (const id of userIds) byUser.set(id, extended(byUser.get(id) ?? NOTHING));
  }
  return toldAbout;
}

type Followers = (Follower & { userIds: string[] })[];

async function readFollowers(
  db: Queries,
  boxerIds: string[],
  userId?: string,
): Promise<(boxerId: string) => Followers> {
  const { leadMinutes, alertTypes } = users;
  const rows = await db
    .select({ boxerId: follows.boxerId, leadMinutes, alertTypes, userIds: listOf(follows.userId) })
    .from(follows)
    .innerJoin(users, eq(users.id, follows.userId))
    .where(and(isAnyOf(follows.boxerId, boxerIds), userId ? eq(follows.userId, userId) : undefined))
    .groupBy(follows.boxerId, leadMinutes, alertTypes);
  const followersOf = oncePerKey<string, Followers>(() => []);
  for (const row of rows) followersOf(row.boxerId).push(row);
  return followersOf;
}

/** The warnings that are due about these bouts, to one user or to all, in an order that all processes agree on. */
export async function dueWarnings(
  db: Queries,
  bouts: readonly WatchedBout[],
  now: number,
  userId?: string,
): Promise<AlertDraft[]> {
  if (bouts.length === 0) return [];
  const toldAbout = await readTold(
    db,
    bouts.map(({ slotId }) => slotId),
    userId,
  );
  const near = bouts.filter((each) => toldAbout(each.slotId).size > 0 || isWithinReach(each, now));
  if (near.length === 0) return [];
  const followersOf = await readFollowers(
    db,
    near.flatMap(({ boxerIds }) => boxerIds),
    userId,
  );
  return near
    .sort((a, b) => compareKnown(a.slotId, b.slotId))
    .flatMap((each) =>
      warningsAbout(each, followersOf, (id) => toldAbout(each.slotId).get(id) ?? NOTHING, now),
    );
}
