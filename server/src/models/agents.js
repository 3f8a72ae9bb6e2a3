import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.js';

/** A removed agent keeps their row, so that the audit log still names them. */
export const agents = pgTable('agents', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  name: text().notNull(),
  createdAt: instant().notNull(),
  removedAt: instant(),
});

export const agentSessions = pgTable('agent_sessions', {
  tokenHash: text().primaryKey(),
  agentId: uuid()
    .notNull()
    .references(() => agents.id),
  expiresAt: instant().notNull(),
});
