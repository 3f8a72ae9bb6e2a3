import { date, pgTable } from 'drizzle-orm/pg-core';

/** Dates with weekend hours, in addition to the computed public holidays. */
export const supportHolidays = pgTable('support_holidays', {
  date: date().primaryKey(),
});
