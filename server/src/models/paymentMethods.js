import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, sparseIndex } from '../database/columns.js';
import { users } from './users.js';

/** Methods saved in the provider's vault. Card numbers never reach this server. */
export const paymentMethods = pgTable(
  'payment_methods',
  {
    id: uuid().primaryKey().defaultRandom(),
    number: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    paymentMethod: text().notNull(),
    providerToken: text().notNull().unique('payment_methods_provider_token_unique'),
    brand: text(),
    last4: text(),
    createdAt: instant().notNull(),
    // Set on removal. The row is deleted once the provider has deleted the token.
    deletionDueAt: instant(),
  },
  (table) => [
    index('payment_methods_user_id_index').on(table.userId),
    sparseIndex('payment_methods_deletion_due_index', table.deletionDueAt),
  ],
);
