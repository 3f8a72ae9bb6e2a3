import { buffer } from 'node:stream/consumers';
import { fetchIfChanged } from './conditionalFetch.js';

const DOWNLOAD_LIMITS = { timeoutMs: 10_000, maxBytes: 64 * 1024 ** 2 };

function createFeed(url, index) {
  let version = null;
  return {
    name: `REALTIME_URLS[${index}]`,
    /** Returns the bytes of a GTFS-Realtime message, or null if it has not changed. */
    async fetchMessage() {
      const download = await fetchIfChanged(url, { version, ...DOWNLOAD_LIMITS });
      if (download === null) return null;
      const bytes = await buffer(download.chunks);
      version = download.version;
      return bytes;
    },
  };
}

export function createRealtimeSource({ settings }) {
  return { feeds: settings.realtimeUrls.map(createFeed) };
}
