import { readStreets } from '@perron/planner/osm/readStreets';
import { decodeSnapshot, encodeSnapshot } from '@perron/planner/snapshot/codec';
import { findCurrentSnapshot, loadSnapshot, saveSnapshot } from '../snapshots.js';

const SNAPSHOT_KIND = 'streets';

/** Makes the OpenStreetMap extract at `path` the current street data, and returns its counts. */
export async function importStreets(context, path, { onProgress } = {}) {
  const { graph, placeIndex, summary } = await readStreets(path, { onProgress });
  const bytes = encodeSnapshot({ graph, placeIndex });
  await saveSnapshot(context, SNAPSHOT_KIND, bytes, summary);
  return { ...summary, byteCount: bytes.length };
}

export async function findCurrentStreetsId(context) {
  return (await findCurrentSnapshot(context, SNAPSHOT_KIND))?.id;
}

/** Returns `{ id, graph, placeIndex }`, or null before the first import. */
export async function loadStreets(context) {
  const snapshot = await loadSnapshot(context, SNAPSHOT_KIND);
  return snapshot && { id: snapshot.id, ...decodeSnapshot(snapshot.bytes) };
}

export async function loadStreetGraph(context) {
  return (await loadStreets(context))?.graph ?? null;
}
