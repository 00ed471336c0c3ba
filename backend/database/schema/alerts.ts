import type { AlertKind } from '@boxing/core/vocabulary';
import { sql } from 'drizzle-orm';
import { bigserial, boolean, index, integer, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { moment } from './columns';

/** The inbox, and the memory of what each user has been told. */
export const alerts = pgTable(
  'alerts',
  {
    id: bigserial('id', { mode: 'number' }).primaryKey(),
    userId: text('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    key: text('key').notNull(),
    /** What it is about: for a bout, its `slotId`. */
    subject: text('subject').generatedAlwaysAs(sql`split_part(key, '/', 2)`),
    type: text('type').$type<AlertKind>().notNull(),
    /** `null` for a warning that an earlier alert has served for: the row only records that. */
    text: text('text'),
    tournamentId: text('tournament_id'),
    categoryId: text('category_id'),
    boutId: text('bout_id'),
    batch: text('batch').notNull(),
    sentAt: moment('sent_at').notNull(),
    /** After this the messenger would mislead, so it no longer carries the alert. */
    staleAt: moment('stale_at').notNull(),
    read: boolean('read').notNull().default(false),
    /** The start that it gave for its bout. */
    start: moment('planned_at'),
    /** A bracket alert: a digest of what it announced. */
    news: text('news'),
  },
  (table) => [unique().on(table.userId, table.key), index().on(table.batch), index().on(table.subject)],
);

/** Messages that the gateway has yet to take: one per user and batch of alerts. */
export const deliveries = pgTable(
  'deliveries',
  {
    id: bigserial('id', { mode: 'number' }).primaryKey(),
    userId: text('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    batch: text('batch').notNull(),
    queuedAt: moment('queued_at').notNull(),
    /** The next try. A process that takes the row pushes this forward, so a crash only delays the message. */
    dueAt: moment('due_at').notNull(),
    tries: integer('tries').notNull().default(0),
  },
  (table) => [unique().on(table.userId, table.batch)],
);

export type Alert = typeof alerts.$inferSelect;
