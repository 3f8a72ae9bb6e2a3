import { and, eq, sql } from 'drizzle-orm';
import { snapshotChunks, snapshots } from '../models/snapshots.js';

// Small chunks keep the event loop responsive while a server loads a snapshot.
const CHUNK_BYTES = 2 * 1024 * 1024;
// Raise a version whenever the layout of that kind changes, so that old snapshots are not misread.
const FORMAT_VERSIONS = { timetable: 1, streets: 1 };

/** Stores `bytes` as the current snapshot of `kind` in one transaction, and returns its id. */
export function saveSnapshot({ database, clock }, kind, bytes, summary = {}) {
  return database.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${`snapshot ${kind}`}))`);
    await transaction.delete(snapshots).where(eq(snapshots.kind, kind));
    const [{ id }] = await transaction
      .insert(snapshots)
      .values({
        kind,
        byteLength: bytes.length,
        summary: { ...summary, formatVersion: FORMAT_VERSIONS[kind] },
        createdAt: clock.now(),
      })
      .returning({ id: snapshots.id });
    for (let byteOffset = 0; byteOffset < bytes.length; byteOffset += CHUNK_BYTES) {
      const chunk = Buffer.from(bytes.subarray(byteOffset, byteOffset + CHUNK_BYTES));
      await transaction.insert(snapshotChunks).values({ snapshotId: id, byteOffset, bytes: chunk });
    }
    return id;
  });
}

/** Returns `{ id, summary, byteLength }`, or null if there is none in this release's format. */
export async function findCurrentSnapshot({ database }, kind) {
  const [snapshot] = await database
    .select({ id: snapshots.id, summary: snapshots.summary, byteLength: snapshots.byteLength })
    .from(snapshots)
    .where(eq(snapshots.kind, kind));
  return snapshot && snapshot.summary.formatVersion === FORMAT_VERSIONS[kind] ? snapshot : null;
}

async function readSnapshot(transaction, kind) {
  const snapshot = await findCurrentSnapshot({ database: transaction }, kind);
  if (!snapshot) return null;
  const bytes = new Uint8Array(new SharedArrayBuffer(snapshot.byteLength));
  let byteOffset = 0;
  while (byteOffset < bytes.length) {
    const [chunk] = await transaction
      .select({ bytes: snapshotChunks.bytes })
      .from(snapshotChunks)
      .where(
        and(eq(snapshotChunks.snapshotId, snapshot.id), eq(snapshotChunks.byteOffset, byteOffset)),
      );
    bytes.set(chunk.bytes, byteOffset);
    byteOffset += chunk.bytes.length;
  }
  return { ...snapshot, bytes };
}

/** Returns the current snapshot with its `bytes` in shared memory, or null. */
export function loadSnapshot({ database }, kind) {
  // Repeatable read keeps the chunks visible if an import replaces them meanwhile.
  return database.transaction((transaction) => readSnapshot(transaction, kind), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}
