import { timestamp } from 'drizzle-orm/pg-core';

/** A `timestamptz` column. It has no default, because every instant comes from the clock part. */
export function instant() {
  return timestamp({ withTimezone: true, precision: 3 });
}
