import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createSharedTransportRuntime } from './sharedTransportRuntime.js';

const POINT = { lat: 52, lon: 5 };

function createDocuments(baseUrl) {
  const feeds = ['station_information', 'station_status'].map((name) => ({
    name,
    url: `${baseUrl}/${name}`,
  }));
  return {
    [`${baseUrl}/gbfs`]: { ttl: 3600, data: { en: { feeds } } },
    [`${baseUrl}/station_information`]: {
      ttl: 3600,
      data: { stations: [{ station_id: '1', ...POINT }] },
    },
    [`${baseUrl}/station_status`]: {
      ttl: 120,
      data: { stations: [{ station_id: '1', num_bikes_available: 4 }] },
    },
  };
}

/** Serves one station per provider from `documents`, which a test may change. */
function createFixture(providerIds = ['first']) {
  const documents = Object.assign(
    {},
    ...providerIds.map((id) => createDocuments(`https://${id}.test`)),
  );
  const requestedUrls = [];
  let nowMs = 0;
  const runtime = createSharedTransportRuntime({
    settings: {
      gbfsProviders: providerIds.map((id) => ({ id, name: id, url: `https://${id}.test/gbfs` })),
    },
    clock: { now: () => new Date(nowMs) },
    logger: { warn() {} },
    feedSources: {
      shared: {
        async fetchDocument(url) {
          requestedUrls.push(url);
          return documents[url];
        },
      },
    },
  });

  return {
    documents,
    runtime,
    listCounts: () =>
      runtime
        .findNearest('bike', POINT, 100, 5)
        .map(({ provider, available }) => `${provider} ${available}`),
    /** Returns the URLs that a refresh requests at `seconds` on the clock. */
    async refreshAt(seconds) {
      nowMs = seconds * 1000;
      await runtime.refresh();
      return requestedUrls.splice(0);
    },
  };
}

describe('polling GBFS providers', () => {
  it('requests nothing before a ttl has passed', async () => {
    const { refreshAt } = createFixture();
    await refreshAt(0);
    assert.deepEqual(await refreshAt(119), []);
  });

  it('requests only the document whose ttl has passed', async () => {
    const { refreshAt } = createFixture();
    await refreshAt(0);
    assert.deepEqual(await refreshAt(120), ['https://first.test/station_status']);
  });

  it('keeps the last count when a download fails', async () => {
    const { documents, listCounts, refreshAt } = createFixture();
    await refreshAt(0);
    delete documents['https://first.test/station_status'];
    await refreshAt(120);
    assert.deepEqual(listCounts(), ['first 4']);
  });

  it('retries a provider that was down at the start', async () => {
    const { documents, listCounts, refreshAt } = createFixture();
    delete documents['https://first.test/gbfs'];
    await refreshAt(0);
    Object.assign(documents, createDocuments('https://first.test'));
    await refreshAt(60);
    assert.deepEqual(listCounts(), ['first 4']);
  });

  it('serves one provider while another never answers', async () => {
    const { documents, listCounts, runtime } = createFixture(['first', 'second']);
    documents['https://first.test/gbfs'] = new Promise(() => {});
    await runtime.start();
    await new Promise(setImmediate);
    assert.deepEqual(listCounts(), ['second 4']);
  });

  it('does not follow a plain-HTTP link to another host', async () => {
    const { documents, refreshAt } = createFixture();
    documents['https://first.test/gbfs'].data.en.feeds = [
      { name: 'station_status', url: 'http://other.test/status' },
    ];
    assert.deepEqual(await refreshAt(0), ['https://first.test/gbfs']);
  });
});
