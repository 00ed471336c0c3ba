import { found, Refusal } from '@boxing/core/refusal';
import type { BoxerRow } from '@boxing/core/schemas/public';
import { MAX_FOLLOWS } from '@boxing/core/vocabulary';
import { and, asc, eq } from 'drizzle-orm';
import type { StoredBoxer } from '../catalog/load';
import type { Context } from '../context';
import { batched } from '../database/batched';
import { isAnyOf } from '../database/bulk';
import type { Queries } from '../database/engine';
import { users } from '../database/schema/accounts';
import { follows } from '../database/schema/follows';
import { alertOnInterest } from '../listeners/alerts';
import { boxerRow } from '../resources/boxers';

const followsOf = batched(
  (db, userIds) =>
    db
      .select({ userId: follows.userId, boxerId: follows.boxerId })
      .from(follows)
      .where(isAnyOf(follows.userId, userIds))
      .orderBy(asc(follows.createdAt), asc(follows.boxerId)),
  ({ userId }) => userId,
);

export async function followedBoxers({ db, catalog }: Context, userId: string): Promise<StoredBoxer[]> {
  return (await followsOf(db, userId)).flatMap(({ boxerId }) => catalog.publicBoxer(boxerId) ?? []);
}

export async function listFollows(context: Context, userId: string): Promise<BoxerRow[]> {
  const boxers = await followedBoxers(context, userId);
  return boxers.map((boxer) => boxerRow(context.catalog, boxer, context.clock.now()));
}

/** Follows all of the boxers or none, inside the caller's transaction. Following twice changes nothing. */
export async function follow(
  context: Context,
  tx: Queries,
  userId: string,
  boxerIds: string[],
): Promise<void> {
  if (boxerIds.length === 0) return;
  for (const id of boxerIds) found(context.catalog.publicBoxer(id), 'boxer');
  // One user's follows take turns, so that parallel requests cannot pass the limit together.
  const [user] = await tx
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  found(user, 'account');
  const createdAt = context.clock.now();
  await tx
    .insert(follows)
    .values(boxerIds.map((boxerId) => ({ userId, boxerId, createdAt })))
    .onConflictDoNothing();
  if ((await tx.$count(follows, eq(follows.userId, userId))) > MAX_FOLLOWS)
    throw new Refusal('too_many_follows', `An account follows at most ${MAX_FOLLOWS} boxers.`);
  await alertOnInterest(context, tx, userId, boxerIds);
}

export async function unfollow({ db }: Context, userId: string, boxerId: string): Promise<void> {
  await db.delete(follows).where(and(eq(follows.userId, userId), eq(follows.boxerId, boxerId)));
}
