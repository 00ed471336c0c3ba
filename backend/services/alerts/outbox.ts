import { translator } from '@boxing/core/texts/translator';
import { MINUTE } from '@boxing/core/time';
import { isOver } from '@boxing/core/tournament/bouts';
import { and, asc, count, eq, gt, inArray, lt, lte, min, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../../context';
import { users, type User } from '../../database/schema/accounts';
import { alerts, deliveries, type Alert } from '../../database/schema/alerts';
import type { Message } from '../../messenger/messenger';
import { hashOf } from '../secrets';
import { isShown } from './inbox';

/** Longer than one claim's sends can take against a gateway that never answers. */
const LEASE = MINUTE;
const RETRY_SECONDS = { first: 5, longest: 120 };
/** Messengers cut a message at about 4,000 characters. */
const MAX_LINES = 10;

export interface Claimed {
  id: number;
  /** `null` when nothing in the batch is worth sending any more. */
  message: Message | null;
}

function stillTrue({ catalog }: Context, { type, boutId }: Alert): boolean {
  if (type !== 'ring' || boutId === null) return true;
  const bout = catalog.viewOfBout(boutId)?.bout(boutId);
  return bout !== undefined && !isOver(bout);
}

function messageOf({ id, phone, lang }: User, batch: Alert[]): Message {
  const lines = batch.slice(0, MAX_LINES).map(({ text }) => text);
  if (batch.length > MAX_LINES)
    lines.push(translator(lang)('alerts.more', { number: batch.length - MAX_LINES }));
  return {
    id: hashOf(`${id}/${batch[0]!.batch}/${batch[0]!.sentAt}`),
    kind: 'alert',
    phone,
    lang,
    text: lines.join('\n\n'),
  };
}

/** Takes due messages that no other process holds. A user's go in order, or a result could overtake its correction. */
export async function claimMessages(context: Context, limit: number): Promise<Claimed[]> {
  const { db } = context;
  const now = context.clock.now();
  const earlier = alias(deliveries, 'earlier');
  const waitsForEarlier = db
    .select({ id: earlier.id })
    .from(earlier)
    .where(and(eq(earlier.userId, deliveries.userId), lt(earlier.id, deliveries.id)));
  const due = db
    .select({ id: deliveries.id })
    .from(deliveries)
    .where(and(lte(deliveries.dueAt, now), notExists(waitsForEarlier)))
    .orderBy(asc(deliveries.id))
    .limit(limit)
    .for('update', { skipLocked: true });
  const claimed = await db
    .update(deliveries)
    .set({ dueAt: now + LEASE })
    .where(sql`${deliveries.id} = any(array${due})`)
    .returning({ id: deliveries.id });
  if (claimed.length === 0) return [];

  const ids = claimed.map(({ id }) => id);
  const rows = await db
    .select({ deliveryId: deliveries.id, user: users, alert: alerts })
    .from(deliveries)
    .innerJoin(users, eq(users.id, deliveries.userId))
    .innerJoin(alerts, and(eq(alerts.userId, deliveries.userId), eq(alerts.batch, deliveries.batch)))
    .where(and(inArray(deliveries.id, ids), users.messengerAlerts, isShown, gt(alerts.staleAt, now)))
    .orderBy(asc(alerts.id));
  return ids.map((id) => {
    const own = rows.filter(({ deliveryId, alert }) => deliveryId === id && stillTrue(context, alert));
    const batch = own.map(({ alert }) => alert);
    // Past the cut, the most urgent alerts must be the ones that are kept.
    if (batch.length > MAX_LINES) batch.sort((a, b) => a.staleAt - b.staleAt);
    return { id, message: own[0] ? messageOf(own[0].user, batch) : null };
  });
}

export async function finishMessages({ db }: Context, ids: number[]): Promise<void> {
  if (ids.length > 0) await db.delete(deliveries).where(inArray(deliveries.id, ids));
}

/** Each failure doubles the wait. */
export async function retryMessages({ db, clock }: Context, ids: number[]): Promise<void> {
  if (ids.length === 0) return;
  const seconds = sql`least(${RETRY_SECONDS.first} * 2 ^ ${deliveries.tries}, ${RETRY_SECONDS.longest})`;
  await db
    .update(deliveries)
    .set({
      tries: sql`${deliveries.tries} + 1`,
      dueAt: sql`to_timestamp(${clock.now() / 1000}::float8 + ${seconds})`,
    })
    .where(inArray(deliveries.id, ids));
}

export interface Backlog {
  waiting: number;
  oldestSeconds: number;
}

export async function backlogOf({ db, clock }: Context): Promise<Backlog> {
  const [row] = await db.select({ waiting: count(), since: min(deliveries.queuedAt) }).from(deliveries);
  const now = clock.now();
  return {
    waiting: row!.waiting,
    oldestSeconds: Math.max(0, Math.round((now - (row!.since ?? now)) / 1000)),
  };
}
