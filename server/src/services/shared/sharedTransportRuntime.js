import { getStationState } from '@perron/planner/gbfs/sharedStations';
import { getDistanceMeters } from '@perron/rules/geometry';
import { createProviderFeed } from './providerFeed.js';

/** Polls each provider on its own. Requests read only memory, so they never wait for a provider. */
export function createSharedTransportRuntime(context) {
  const abortController = new AbortController();
  const feeds = context.settings.gbfsProviders.map((provider) =>
    createProviderFeed(context, provider, abortController.signal),
  );

  /** Downloads every document whose ttl has passed. */
  async function refresh() {
    await Promise.all(feeds.map((feed) => feed.refresh()));
  }

  function refreshInBackground() {
    refresh().catch((error) => context.logger.error({ err: error }, 'GBFS refresh failed'));
  }

  /** Returns up to `limit` stations of `type`, nearest in a straight line first. */
  function findNearest(type, point, radiusMeters, limit) {
    const nowMs = context.clock.now().getTime();
    return feeds
      .flatMap((feed) => feed.findNearest(type, point, radiusMeters, limit))
      .sort((first, second) => getDistanceMeters(point, first) - getDistanceMeters(point, second))
      .slice(0, limit)
      .map((station) => getStationState(station, nowMs));
  }

  return {
    start: async () => refreshInBackground(),
    close: async () => abortController.abort(),
    refresh,
    refreshInBackground,
    findNearest,
  };
}
