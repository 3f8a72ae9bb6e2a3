import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.js';
import { users } from './users.js';

/** The fare class is not stored, because it follows from `birthDate` and the travel date. */
export const companions = pgTable(
  'companions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    birthDate: date().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('companions_user_id_index').on(table.userId)],
);
