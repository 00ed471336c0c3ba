import { customType, index, pgTable, text } from 'drizzle-orm/pg-core';
import { boxers } from './catalog';

const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: (stored) => Buffer.from(stored),
});

/** In the database, so that every process serves them and one backup holds them. `boxers.photoIds` orders them. */
export const photos = pgTable(
  'photos',
  {
    id: text('id').primaryKey(),
    boxerId: text('boxer_id')
      .notNull()
      .references(() => boxers.id, { onDelete: 'cascade' }),
    jpeg: bytes('jpeg').notNull(),
  },
  (table) => [index().on(table.boxerId)],
);
