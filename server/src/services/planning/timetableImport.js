import { Piscina } from 'piscina';
import { findReplacementProblem } from '@perron/planner/gtfs/feedSummary';
import { getDutchDate } from '@perron/rules/dutchTime';
import { OperatorError } from '../../OperatorError.js';
import { loadStreetGraph } from '../places/streetSnapshots.js';
import { findCurrentSnapshot, loadSnapshot, saveSnapshot } from '../snapshots.js';
import { getAccessibilityTable } from './accessibilityTables.js';

export const TIMETABLE_KIND = 'timetable';

const WORKER_URL = new URL('../../workers/importWorker.js', import.meta.url).href;

/** A thread of its own keeps the server responsive, and frees all the memory when it ends. */
async function runImportTask(context, name, task, onProgress) {
  const accessibilityTable = await getAccessibilityTable(context);
  const streetGraph = await loadStreetGraph(context);
  const pool = new Piscina({ filename: WORKER_URL, minThreads: 1, maxThreads: 1 });
  if (onProgress) pool.on('message', onProgress);
  try {
    return await pool.run({ ...task, accessibilityTable, streetGraph }, { name });
  } finally {
    await pool.destroy();
  }
}

/** Returns `{ bytes, summary }` for the GTFS zip at `zipPath`, without storing it. */
export async function buildTimetableSnapshot(context, zipPath, onProgress) {
  const result = await runImportTask(context, 'buildFromZip', { zipPath }, onProgress);
  if (result.refusal) throw new OperatorError(`Timetable refused: ${result.refusal}`);
  return result;
}

function assertPlausibleReplacement({ clock }, currentSummary, summary) {
  const problem = findReplacementProblem(currentSummary, summary, getDutchDate(clock.now()));
  if (problem === null) return;
  throw new OperatorError(`Timetable refused: ${problem}. Import it with --force to accept it.`);
}

/**
 * Makes the zip of `source` the current timetable, and returns its summary. Returns null if it is
 * current already. `force` imports it regardless, even if it is implausible beside the current one.
 */
export async function importTimetable(context, source, { force = false, onProgress } = {}) {
  const current = await findCurrentSnapshot(context, TIMETABLE_KIND);
  const knownVersion = force ? undefined : current?.summary.sourceVersion;
  const zip = await source.openZip(knownVersion, onProgress);
  if (zip === null) return null;
  try {
    const { bytes, summary } = await buildTimetableSnapshot(context, zip.zipPath, onProgress);
    if (current && !force) assertPlausibleReplacement(context, current.summary, summary);
    await saveSnapshot(context, TIMETABLE_KIND, bytes, { ...summary, sourceVersion: zip.version });
    return summary;
  } finally {
    await zip.close();
  }
}

/** Applies the current streets and accessibility table to the current timetable, if there is one. */
export async function rebuildTimetable(context) {
  const snapshot = await loadSnapshot(context, TIMETABLE_KIND);
  if (snapshot === null) return;
  const { bytes } = await runImportTask(context, 'buildFromSnapshot', { bytes: snapshot.bytes });
  const isStillCurrent = (await findCurrentSnapshot(context, TIMETABLE_KIND)).id === snapshot.id;
  if (isStillCurrent) await saveSnapshot(context, TIMETABLE_KIND, bytes, snapshot.summary);
  else await rebuildTimetable(context);
}
