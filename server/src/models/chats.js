import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.js';
import { agents } from './agents.js';
import { users } from './users.js';

/** A traveller has one conversation, which is deleted with the account. */
export const conversations = pgTable(
  'conversations',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    // The time of the oldest unanswered message, or null if there is none.
    waitingSince: instant(),
    lastMessageAt: instant().notNull(),
  },
  (table) => [
    index('conversations_waiting_since_index').on(table.waitingSince),
    index('conversations_last_message_at_index').on(table.lastMessageAt),
  ],
);

export const chatMessages = pgTable(
  'chat_messages',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => conversations.userId, { onDelete: 'cascade' }),
    clientId: uuid().notNull(),
    // Null if the traveller wrote the message.
    agentId: uuid().references(() => agents.id),
    text: text().notNull(),
    orderId: uuid(),
    swipeTripId: uuid(),
    createdAt: instant().notNull(),
    // When the traveller read an agent's message.
    readAt: instant(),
  },
  (table) => [uniqueIndex('chat_messages_client_id_index').on(table.userId, table.clientId)],
);
