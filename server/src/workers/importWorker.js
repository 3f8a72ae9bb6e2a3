import { parentPort } from 'node:worker_threads';
import { FeedError } from '@perron/planner/gtfs/FeedError';
import { summarizeFeed } from '@perron/planner/gtfs/feedSummary';
import { readGtfsFeed } from '@perron/planner/gtfs/readGtfsFeed';
import { decodeSnapshot, encodeSnapshot } from '@perron/planner/snapshot/codec';
import { createWalkRouter } from '@perron/planner/streets/walkRouter';
import { buildTimetable } from '@perron/planner/timetable/buildTimetable';

function buildSnapshot(feed, { accessibilityTable, streetGraph }) {
  const walkRouter = createWalkRouter(streetGraph);
  return encodeSnapshot(buildTimetable(feed, { accessibilityTable, walkRouter }));
}

/** Returns `{ bytes, summary }`, or `{ refusal }`, since an error loses its class between threads. */
export async function buildFromZip({ zipPath, ...inputs }) {
  try {
    const onProgress = (progress) => parentPort.postMessage(progress);
    const feed = await readGtfsFeed(zipPath, { onProgress });
    return { bytes: buildSnapshot(feed, inputs), summary: summarizeFeed(feed) };
  } catch (error) {
    if (error instanceof FeedError) return { refusal: error.message };
    throw error;
  }
}

export function buildFromSnapshot({ bytes, ...inputs }) {
  return { bytes: buildSnapshot(decodeSnapshot(bytes).feed, inputs) };
}
