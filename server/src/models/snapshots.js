import { bigint, customType, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.js';

const bytea = customType({ dataType: () => 'bytea' });

/** The current snapshot of each kind: 'timetable' or 'streets'. */
export const snapshots = pgTable('snapshots', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  kind: text().notNull().unique(),
  byteLength: bigint({ mode: 'number' }).notNull(),
  summary: jsonb().notNull(),
  createdAt: instant().notNull(),
});

export const snapshotChunks = pgTable(
  'snapshot_chunks',
  {
    snapshotId: integer()
      .notNull()
      .references(() => snapshots.id, { onDelete: 'cascade' }),
    byteOffset: bigint({ mode: 'number' }).notNull(),
    bytes: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.snapshotId, table.byteOffset] })],
);
