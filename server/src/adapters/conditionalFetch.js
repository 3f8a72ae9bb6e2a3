import { limitSize } from './limitSize.js';

const USER_AGENT = 'Perron/1.0 (journey planner)';
const NOT_MODIFIED = 304;

/**
 * Downloads `url` unless it still has `version`, in which case the result is null.
 * Otherwise returns `{ chunks, totalBytes, version }`. Errors omit the URL, which can hold a key.
 */
export async function fetchIfChanged(url, { version, timeoutMs, maxBytes }) {
  const headers = { 'User-Agent': USER_AGENT };
  if (version?.etag) headers['If-None-Match'] = version.etag;
  if (version?.lastModified) headers['If-Modified-Since'] = version.lastModified;

  const response = await fetch(url, { headers, signal: AbortSignal.timeout(timeoutMs) });
  if (response.status === NOT_MODIFIED) return null;
  if (!response.ok) {
    await response.body?.cancel();
    throw new Error(`HTTP status ${response.status}`);
  }
  return {
    chunks: limitSize(response.body ?? [], maxBytes),
    totalBytes: Number(response.headers.get('Content-Length')),
    version: {
      etag: response.headers.get('ETag'),
      lastModified: response.headers.get('Last-Modified'),
    },
  };
}
