import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { boxers } from './catalog';
import { moment } from './columns';

export const follows = pgTable(
  'follows',
  {
    userId: text('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    boxerId: text('boxer_id')
      .notNull()
      .references(() => boxers.id, { onDelete: 'cascade' }),
    createdAt: moment('created_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.boxerId] }), index().on(table.boxerId)],
);
