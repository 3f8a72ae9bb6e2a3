import { isNotNull } from 'drizzle-orm';
import { index, timestamp } from 'drizzle-orm/pg-core';

/** A `timestamptz` column. It has no default, because every instant comes from the clock part. */
export function instant() {
  return timestamp({ withTimezone: true, precision: 3 });
}

/** An index over only the rows in which `column` is not null. */
export function sparseIndex(name, column) {
  return index(name).on(column).where(isNotNull(column));
}
