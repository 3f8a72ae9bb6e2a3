import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { summarizeFeed } from '@perron/planner/gtfs/feedSummary';
import { decodeSnapshot } from '@perron/planner/snapshot/codec';
import { getDutchDate } from '@perron/rules/dutchTime';
import { getAccessibilityTable } from '@perron/server/services/planning/accessibilityTables';
import {
  buildTimetableSnapshot,
  TIMETABLE_KIND,
} from '@perron/server/services/planning/timetableImport';
import { findCurrentSnapshot, saveSnapshot } from '@perron/server/services/snapshots';
import { writeSampleFeed } from '../sample/sampleFeed.js';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/sample-timetables');
const SOURCE_DIRECTORIES = ['dev/sample', 'planner/src', 'rules/src'];
const MAX_CACHE_AGE_MS = 24 * 3600 * 1000;

async function listFiles(directory) {
  const options = { recursive: true, withFileTypes: true };
  const entries = await readdir(path.join(ROOT_DIRECTORY, directory), options);
  return entries
    .filter((entry) => entry.isFile() && !entry.name.endsWith('.test.js'))
    .map((entry) => path.join(entry.parentPath, entry.name));
}

/** Hashes everything that the snapshot is built from. */
async function createCacheKey(context, today) {
  const filePaths = (await Promise.all(SOURCE_DIRECTORIES.map(listFiles))).flat().sort();
  const contents = await Promise.all(filePaths.map((filePath) => readFile(filePath)));
  const streets = await findCurrentSnapshot(context, 'streets');
  const inputs = [today, await getAccessibilityTable(context), streets?.summary];
  const hash = createHash('sha256').update(JSON.stringify(inputs));
  for (const content of contents) hash.update(content);
  return hash.digest('hex').slice(0, 24);
}

async function removeOldCacheFiles() {
  for (const name of await readdir(CACHE_DIRECTORY)) {
    const filePath = path.join(CACHE_DIRECTORY, name);
    // Another server that is starting may have renamed or removed the file.
    const stats = await stat(filePath).catch(() => null);
    if (stats && Date.now() - stats.mtimeMs > MAX_CACHE_AGE_MS) await rm(filePath, { force: true });
  }
}

async function writeCacheFile(context, cachePath, today) {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await removeOldCacheFiles();
  // Test servers start in parallel, so the file appears under its final name only when complete.
  const temporaryPath = path.join(CACHE_DIRECTORY, randomUUID());
  await writeSampleFeed(temporaryPath, today);
  const { bytes } = await buildTimetableSnapshot(context, temporaryPath);
  await writeFile(temporaryPath, bytes);
  await rename(temporaryPath, cachePath);
}

/** Makes the sample network the current timetable. The real importer's output is cached on disk. */
export async function seedSampleTimetable(context) {
  const today = getDutchDate(context.clock.now());
  const cacheKey = await createCacheKey(context, today);
  const current = await findCurrentSnapshot(context, TIMETABLE_KIND);
  if (current?.summary.cacheKey === cacheKey) return;

  const cachePath = path.join(CACHE_DIRECTORY, `${cacheKey}.snapshot`);
  if (!existsSync(cachePath)) await writeCacheFile(context, cachePath, today);
  const bytes = new Uint8Array(await readFile(cachePath));
  const summary = summarizeFeed(decodeSnapshot(bytes).feed);
  await saveSnapshot(context, TIMETABLE_KIND, bytes, { ...summary, cacheKey });
}
