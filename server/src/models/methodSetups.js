import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, sparseIndex } from '../database/columns.js';
import { users } from './users.js';

/** Attempts to save a payment method without buying. */
export const methodSetups = pgTable(
  'method_setups',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    status: text({ enum: ['pending', 'saved', 'failed', 'cancelled'] })
      .notNull()
      .default('pending'),
    providerSetupId: text().notNull(),
    pageToken: uuid().notNull().unique('method_setups_page_token_unique'),
    returnUrl: text(),
    createdAt: instant().notNull(),
    checkDueAt: instant(),
  },
  (table) => [
    index('method_setups_user_id_index').on(table.userId),
    sparseIndex('method_setups_check_due_index', table.checkDueAt),
  ],
);
