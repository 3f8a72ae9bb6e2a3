import { and, between, eq, sql } from 'drizzle-orm';
import { snapshotChunks, snapshots } from '../models/snapshots.js';

// A row arrives as hexadecimal text. At this size V8 frees that text in a cheap minor collection.
const CHUNK_BYTES = 32 * 1024;
// One query moves this much, which keeps the event loop responsive while a server loads a snapshot.
const BATCH_BYTES = 64 * CHUNK_BYTES;
// Raise a version whenever the layout of that kind changes, so that old snapshots are not misread.
const FORMAT_VERSIONS = { timetable: 1, streets: 1 };

function listOffsets(start, end, step) {
  return Array.from(
    { length: Math.ceil((end - start) / step) },
    (_, index) => start + index * step,
  );
}

async function insertBatch(transaction, snapshotId, bytes, batchOffset) {
  const batchEnd = Math.min(batchOffset + BATCH_BYTES, bytes.length);
  const chunks = listOffsets(batchOffset, batchEnd, CHUNK_BYTES).map((byteOffset) => ({
    snapshotId,
    byteOffset,
    bytes: Buffer.from(bytes.subarray(byteOffset, byteOffset + CHUNK_BYTES)),
  }));
  await transaction.insert(snapshotChunks).values(chunks);
}

function selectBatch(transaction, snapshotId, batchOffset) {
  return transaction
    .select()
    .from(snapshotChunks)
    .where(
      and(
        eq(snapshotChunks.snapshotId, snapshotId),
        between(snapshotChunks.byteOffset, batchOffset, batchOffset + BATCH_BYTES - 1),
      ),
    );
}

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
    for (const batchOffset of listOffsets(0, bytes.length, BATCH_BYTES)) {
      await insertBatch(transaction, id, bytes, batchOffset);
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
  for (const batchOffset of listOffsets(0, bytes.length, BATCH_BYTES)) {
    const chunks = await selectBatch(transaction, snapshot.id, batchOffset);
    for (const chunk of chunks) bytes.set(chunk.bytes, chunk.byteOffset);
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
