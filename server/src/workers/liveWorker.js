import { decodeFeedMessage } from '@perron/planner/realtime/feedMessage';
import { buildLiveState } from '@perron/planner/realtime/liveState';
import { decodeSnapshot, encodeSnapshot } from '@perron/planner/snapshot/codec';
import { cacheByVersion } from './cacheByVersion.js';

const getTimetable = cacheByVersion(({ bytes }) => decodeSnapshot(bytes));

function decodeDownload({ bytes, receivedAt }) {
  return { message: decodeFeedMessage(bytes), receivedAt };
}

/** Builds the live state from each feed's `latest` download, or its `lastGood` if that is broken. */
export default function buildLiveSnapshot({ timetable, feeds }) {
  const failures = [];
  const messages = feeds.flatMap(({ name, latest, lastGood }) => {
    try {
      return decodeDownload(latest);
    } catch (error) {
      failures.push({ name, reason: error.message });
      return lastGood ? decodeDownload(lastGood) : [];
    }
  });
  const liveState = buildLiveState(getTimetable(timetable), messages);
  return { bytes: encodeSnapshot(liveState), unmatchedCount: liveState.unmatchedCount, failures };
}
