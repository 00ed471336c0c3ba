import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { clubs, tournaments } from './catalog';

/** Both are kept by phone, since the organizer may name a person who has not signed in yet. */

export const coachApprovals = pgTable('coach_approvals', {
  phone: text('phone').primaryKey(),
  clubId: text('club_id')
    .notNull()
    .references(() => clubs.id, { onDelete: 'cascade' }),
});

export const ringStaff = pgTable(
  'ring_staff',
  {
    phone: text('phone').notNull(),
    tournamentId: text('tournament_id')
      .notNull()
      .references(() => tournaments.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.phone, table.tournamentId] })],
);
