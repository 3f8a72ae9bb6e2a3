import { and, desc, eq, gt } from 'drizzle-orm';
import { tableVersions } from '../../models/tableVersions.js';

/** Stores `content` as the current table of `kind`, and returns its version number. */
export async function saveTableVersion({ database, clock }, kind, content) {
  const [{ id }] = await database
    .insert(tableVersions)
    .values({ kind, content, createdAt: clock.now() })
    .returning({ id: tableVersions.id });
  return id;
}

/** Returns the current `{ version, content }` of `kind`, or null if none is above `knownVersion`. */
export async function findLatestTable({ database }, kind, knownVersion = 0) {
  const [table] = await database
    .select({ version: tableVersions.id, content: tableVersions.content })
    .from(tableVersions)
    .where(and(eq(tableVersions.kind, kind), gt(tableVersions.id, knownVersion)))
    .orderBy(desc(tableVersions.id))
    .limit(1);
  return table ?? null;
}
