import { json } from 'node:stream/consumers';
import { limitSize } from './limitSize.js';

const TIMEOUT_MS = 15_000;
const MAX_DOCUMENT_BYTES = 64 * 1024 * 1024;

/** Downloads GBFS documents. Errors leave out the URL, which can hold a provider's API key. */
export function createSharedSource({ settings }) {
  return {
    async fetchDocument(url, signal) {
      const response = await fetch(url, {
        headers: { Accept: 'application/json', 'User-Agent': `Perron (${settings.publicUrl})` },
        signal: AbortSignal.any([signal, AbortSignal.timeout(TIMEOUT_MS)]),
      });
      if (!response.ok) {
        await response.body?.cancel();
        throw new Error(`GBFS request failed with status ${response.status}`);
      }
      return json(limitSize(response.body, MAX_DOCUMENT_BYTES));
    },
  };
}
