import { createPointIndex } from '@perron/planner/collections/pointIndex';
import { FEED_NAMES, parseDocument } from '@perron/planner/gbfs/parseDocument';
import { buildSharedStations } from '@perron/planner/gbfs/sharedStations';
import { SHARED_TYPES } from '@perron/rules/sharedTransport';

// A ttl of 0 means "always refresh", which a poller has to bound.
const MIN_TTL_SECONDS = 30;
const MAX_TTL_SECONDS = 24 * 3600;
const RETRY_SECONDS = 60;

function indexByType(stations) {
  return Object.fromEntries(
    SHARED_TYPES.map((type) => [
      type,
      createPointIndex(stations.filter((station) => station.type === type)),
    ]),
  );
}

/** Keeps the GBFS documents of one provider. A failed download leaves the last good copy. */
export function createProviderFeed({ clock, feedSources, logger }, provider, signal) {
  const documents = {};
  const lastAttempts = new Map();
  let indicesByType = indexByType([]);
  let activeRefresh = null;

  function isDue(name) {
    const attempt = lastAttempts.get(name);
    // The absolute value keeps polling alive when the clock is set back.
    return !attempt || Math.abs(clock.now() - attempt.startedAtMs) >= attempt.waitSeconds * 1000;
  }

  /** Keeps a discovery document from pointing the server at plain-HTTP services on its network. */
  function isReadableFeed({ name, url }) {
    const { protocol, host } = new URL(url);
    return (
      FEED_NAMES.includes(name) && (protocol === 'https:' || host === new URL(provider.url).host)
    );
  }

  async function downloadDocument({ name, url }) {
    const attempt = { startedAtMs: clock.now().getTime(), waitSeconds: RETRY_SECONDS };
    lastAttempts.set(name, attempt);
    try {
      const json = await feedSources.shared.fetchDocument(url, signal);
      documents[name] = parseDocument(name, json, clock.now().getTime());
      attempt.waitSeconds = Math.min(
        Math.max(documents[name].ttlSeconds, MIN_TTL_SECONDS),
        MAX_TTL_SECONDS,
      );
    } catch (error) {
      if (signal.aborted) return;
      logger.warn(
        { provider: provider.id, document: name, reason: error.message },
        'GBFS download failed',
      );
    }
  }

  async function downloadDueDocuments() {
    if (isDue('gbfs')) await downloadDocument({ name: 'gbfs', url: provider.url });
    const dueFeeds = (documents.gbfs?.records ?? []).filter(
      (feed) => isReadableFeed(feed) && isDue(feed.name),
    );
    if (dueFeeds.length === 0) return;
    await Promise.all(dueFeeds.map(downloadDocument));
    indicesByType = indexByType(buildSharedStations(provider, documents));
  }

  return {
    refresh() {
      activeRefresh ??= downloadDueDocuments().finally(() => (activeRefresh = null));
      return activeRefresh;
    },
    findNearest: (type, point, radiusMeters, limit) =>
      indicesByType[type].findNearest(point, radiusMeters, limit),
  };
}
