import {
  ALERT_TYPES,
  LEAD_MINUTES,
  type AlertKind,
  type Language,
  type Role,
  type ThemeChoice,
} from '@boxing/core/vocabulary';
import { boolean, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { moment } from './columns';

export const users = pgTable('users', {
  id: text('id').primaryKey(),
  phone: text('phone').notNull().unique(),
  role: text('role').$type<Role>().notNull().default('spectator'),
  roleChosen: boolean('role_chosen').notNull().default(false),
  clubId: text('club_id'),
  boxerId: text('boxer_id').unique(),
  lang: text('lang').$type<Language>().notNull().default('ru'),
  theme: text('theme').$type<ThemeChoice>().notNull().default('system'),
  leadMinutes: integer('lead_minutes').notNull().default(LEAD_MINUTES.default),
  alertTypes: jsonb('alert_types')
    .$type<AlertKind[]>()
    .notNull()
    .default([...ALERT_TYPES]),
  messengerAlerts: boolean('messenger_alerts').notNull().default(false),
  createdAt: moment('created_at').notNull(),
});

export type User = typeof users.$inferSelect;

/** One row per signed-in device. */
export const signIns = pgTable(
  'sign_ins',
  {
    tokenHash: text('token_hash').primaryKey(),
    userId: text('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    pushToken: text('push_token'),
    createdAt: moment('created_at').notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  phone: text('phone').primaryKey(),
  codeHash: text('code_hash'),
  validUntil: moment('valid_until'),
  resendAt: moment('resend_at'),
  wrongTries: integer('wrong_tries').notNull().default(0),
  lockedUntil: moment('locked_until'),
  touchedAt: moment('touched_at').notNull(),
});

/** Counters of limited acts, shared by all processes. */
export const allowances = pgTable('allowances', {
  key: text('key').primaryKey(),
  used: integer('used').notNull(),
  resetsAt: moment('resets_at').notNull(),
});
