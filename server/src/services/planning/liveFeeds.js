import { Piscina } from 'piscina';
import { getEpochSeconds } from '@perron/planner/journeys/instants';

const WORKER_URL = new URL('../../workers/liveWorker.js', import.meta.url).href;
const WORKER_IDLE_TIMEOUT_MS = 5 * 60_000;
// By then the trips of a silent feed have ended, and its alerts are unreliable.
const MAX_MESSAGE_AGE_SECONDS = 6 * 3600;

/** Polls the GTFS-Realtime feeds. A feed that fails or falls silent keeps its last good message. */
export function createLiveFeeds({ feedSources, clock, logger }) {
  const feeds = (feedSources.realtime?.feeds ?? []).map((source) => ({
    source,
    latest: null,
    lastGood: null,
  }));
  const pool = new Piscina({
    filename: WORKER_URL,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
  });

  function reportFailure(name, reason) {
    logger.warn({ feed: name, reason }, 'Live feed failed; keeping its last good message');
  }

  /** Returns whether the feed's message changed. */
  async function pollFeed(feed) {
    const { source, latest } = feed;
    const bytes = await source.fetchMessage().catch((error) => {
      reportFailure(source.name, error.message);
      return null;
    });
    const now = getEpochSeconds(clock.now());
    if (bytes !== null) {
      feed.latest = { bytes, receivedAt: now };
    } else if (latest && now - latest.receivedAt > MAX_MESSAGE_AGE_SECONDS) {
      feed.latest = null;
    }
    if (now - feed.lastGood?.receivedAt > MAX_MESSAGE_AGE_SECONDS) feed.lastGood = null;
    return feed.latest !== latest;
  }

  return {
    /** Downloads every feed, and returns whether any changed. */
    async pollFeeds() {
      return (await Promise.all(feeds.map(pollFeed))).includes(true);
    },

    /** Returns the encoded live state for `timetable`, or null if no feed has a message. */
    async buildSnapshot(timetable) {
      const activeFeeds = feeds.filter((feed) => feed.latest !== null);
      if (activeFeeds.length === 0) return null;
      const { bytes, unmatchedCount, failures } = await pool.run({
        timetable,
        feeds: activeFeeds.map(({ source, ...downloads }) => ({ name: source.name, ...downloads })),
      });
      for (const feed of activeFeeds) {
        const failure = failures.find(({ name }) => name === feed.source.name);
        if (failure) reportFailure(failure.name, failure.reason);
        else feed.lastGood = feed.latest;
        feed.latest = feed.lastGood;
      }
      if (unmatchedCount > 0) logger.info({ unmatchedCount }, 'Trip updates match no trip');
      return bytes;
    },

    close: () => pool.destroy(),
  };
}
