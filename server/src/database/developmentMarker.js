import { sql } from 'drizzle-orm';

/** A database with this table holds test logins and tickets that nobody paid for. */
export const DEVELOPMENT_MARKER_TABLE = 'development_marker';

export async function hasDevelopmentMarker(database) {
  const { rows } = await database.execute(
    sql`select to_regclass(${DEVELOPMENT_MARKER_TABLE}) is not null as "isMarked"`,
  );
  return rows[0].isMarked;
}
