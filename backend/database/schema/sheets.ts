import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { boxers, tournaments } from './catalog';

/** Whom each number of the secretary's sheet stands for, so that a mended row finds its boxer again. */
export const participantNumbers = pgTable(
  'participant_numbers',
  {
    tournamentId: text('tournament_id')
      .notNull()
      .references(() => tournaments.id, { onDelete: 'cascade' }),
    number: integer('number').notNull(),
    boxerId: text('boxer_id')
      .notNull()
      .references(() => boxers.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.tournamentId, table.number] }), index().on(table.boxerId)],
);
