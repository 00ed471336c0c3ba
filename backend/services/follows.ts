import { found, Refusal } from '@boxing/core/refusal';
import type { BoxerRow } from '@boxing/core/schemas/public';
import { MAX_FOLLOWS } from '@boxing/core/vocabulary';
import { and, asc, eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Queries } from '../database/engine';
import { users } from '../database/schema/accounts';
import { follows } from '../database/schema/follows';
import { alertOnInterest } from '../listeners/alerts';
import { boxerRow } from '../resources/boxers';

export async function listFollows({ db, catalog, clock }: Context, userId: string): Promise<BoxerRow[]> {
  const rows = await db
    .select({ boxerId: follows.boxerId })
    .from(follows)
    .where(eq(follows.userId, userId))
    .orderBy(asc(follows.createdAt), asc(follows.boxerId));
  const now = clock.now();
  return rows.flatMap(({ boxerId }) => {
    const boxer = catalog.publicBoxer(boxerId);
    return boxer ? [boxerRow(catalog, boxer, now)] : [];
  });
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
  await alertOnInterest(context, tx, userId);
}

export async function unfollow({ db }: Context, userId: string, boxerId: string): Promise<void> {
  await db.delete(follows).where(and(eq(follows.userId, userId), eq(follows.boxerId, boxerId)));
}
