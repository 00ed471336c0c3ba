import { randomUUID } from 'node:crypto';
import type { Inbox, Notice } from '@boxing/core/schemas/account';
import { translator } from '@boxing/core/texts/translator';
import { DAY, hallInstant, HOUR } from '@boxing/core/time';
import { DEFAULT_UTC_OFFSET } from '@boxing/core/vocabulary';
import { and, desc, eq, isNotNull, isNull, lt, or, sql } from 'drizzle-orm';
import type { Catalog } from '../../catalog/catalog';
import type { Context } from '../../context';
import type { User } from '../../database/schema/accounts';
import { alerts, deliveries, type Alert } from '../../database/schema/alerts';
import { spend, type Allowance } from '../allowances';
import { announceBatch, FRESH_FOR } from './record';

const INBOX_SIZE = 200;
/** Well past any postponement, since a deleted row's key could be sent again. */
const KEPT_FOR = 90 * DAY;
const TEST_ALERTS: Allowance = { name: 'test alerts an hour', limit: 10, periodMs: HOUR };

export const isShown = isNotNull(alerts.text);

/** `sentAt` is on the clock of the alert's hall. A test alert has none, and takes `hallId`'s. */
export function noticeOf({ views }: Catalog, alert: Alert, hallId?: string | null): Notice {
  const { type, boutId, tournamentId, categoryId, read, batch } = alert;
  const hall = views.get(tournamentId ?? hallId ?? '')?.state.tournament;
  const sentAt = hallInstant(alert.sentAt, hall?.utcOffset ?? DEFAULT_UTC_OFFSET);
  return {
    id: String(alert.id),
    type,
    boutId,
    tournamentId,
    categoryId,
    sentAt,
    text: alert.text!,
    read,
    batch,
  };
}

export async function inboxOf({ db, catalog }: Context, userId: string): Promise<Inbox> {
  const rows = await db
    .select()
    .from(alerts)
    .where(and(eq(alerts.userId, userId), isShown))
    .orderBy(desc(alerts.id))
    .limit(INBOX_SIZE);
  const latestHall = rows.find(({ tournamentId }) => tournamentId)?.tournamentId;
  return {
    notifications: rows.map((alert) => noticeOf(catalog, alert, latestHall)),
    unread: rows.filter(({ read }) => !read).length,
  };
}

export async function markRead({ db }: Context, userId: string, ids: string[] | undefined): Promise<void> {
  await db
    .update(alerts)
    .set({ read: true })
    .where(
      and(
        eq(alerts.userId, userId),
        eq(alerts.read, false),
        ids && sql`${alerts.id}::text = any(${sql.param(ids)}::text[])`,
      ),
    );
}

/** Takes the same routes as a real alert, whichever types are switched on. */
export async function sendTestAlert({ db, clock }: Context, user: User): Promise<void> {
  const [now, batch] = [clock.now(), randomUUID()];
  await db.transaction(async (tx) => {
    await spend(tx, TEST_ALERTS, user.id, now);
    await tx.insert(alerts).values({
      userId: user.id,
      key: `test/${batch}`,
      type: 'ring',
      text: translator(user.lang)('alerts.test'),
      batch,
      sentAt: now,
      staleAt: now + FRESH_FOR.timed,
    });
    await announceBatch(tx, { batch, now });
  });
}

/** Deletes old alerts that no inbox shows any more, and messages that no gateway came for. */
export async function pruneAlerts({ db, clock }: Context): Promise<void> {
  const pastTheInbox = sql`${alerts.id} in (
    select id from (
      select id, row_number() over (partition by user_id order by id desc) as place
      from alerts where text is not null) ranked
    where place > ${INBOX_SIZE})`;
  await db
    .delete(alerts)
    .where(and(lt(alerts.sentAt, clock.now() - KEPT_FOR), or(isNull(alerts.text), pastTheInbox)));
  await db.delete(deliveries).where(lt(deliveries.queuedAt, clock.now() - FRESH_FOR.news));
}
