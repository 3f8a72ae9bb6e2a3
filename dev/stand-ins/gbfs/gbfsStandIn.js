import { Router } from 'express';
import { z } from 'zod';
import { createDocument } from './documents.js';
import { listSampleProviders } from './providers.js';

const outageSchema = z.object({ providerIds: z.array(z.string()) });

/**
 * Publishes the sample providers as GBFS under /dev/gbfs. `source` returns the same documents
 * without HTTP. POST /dev/gbfs/outage with `{ providerIds }` sets which providers are down.
 */
export function createGbfsStandIn({ url, publicUrl, clock }) {
  const providers = listSampleProviders();
  const getBaseUrl = (providerId) => `${url}/dev/gbfs/${providerId}`;
  const findProvider = (providerId) => providers.find(({ id }) => id === providerId);
  let unavailableIds = [];

  function findDocument(providerId, name) {
    const provider = findProvider(providerId);
    if (!provider || unavailableIds.includes(providerId)) return null;
    const rentalUrl = `${publicUrl}/rental/${providerId}`;
    return createDocument(provider, name, {
      baseUrl: getBaseUrl(providerId),
      rentalUrl,
      now: clock.now(),
    });
  }

  async function fetchDocument(documentUrl) {
    const [, providerId, name] = /([^/]+)\/([^/]+)\.json$/.exec(documentUrl);
    const document = findDocument(providerId, name);
    if (!document) throw new Error(`Provider ${providerId} is unavailable`);
    return document;
  }

  const router = Router();
  router.get('/dev/gbfs/:providerId/:name.json', (req, res) => {
    const document = findDocument(req.params.providerId, req.params.name);
    return document ? res.json(document) : res.sendStatus(404);
  });
  router.post('/dev/gbfs/outage', (req, res) => {
    unavailableIds = outageSchema.parse(req.body).providerIds;
    res.sendStatus(204);
  });
  router.get('/rental/:providerId', (req, res) => {
    const provider = findProvider(req.params.providerId);
    if (!provider) return res.sendStatus(404);
    res.type('text').send(`This page stands in for the app or website of ${provider.name}.`);
  });

  const settings = providers.map(({ id, name }) => ({
    id,
    name,
    url: `${getBaseUrl(id)}/gbfs.json`,
  }));
  return { settings, source: { fetchDocument }, router };
}
