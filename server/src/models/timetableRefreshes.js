import { date, pgTable } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.js';

/** One row per night, claimed by the one server that downloads the timetable. */
export const timetableRefreshes = pgTable('timetable_refreshes', {
  date: date().primaryKey(),
  startedAt: instant().notNull(),
  finishedAt: instant(),
});
