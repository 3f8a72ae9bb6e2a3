import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { importStreets } from '@perron/server/services/places/streetSnapshots';
import { writeSampleMap } from '../sample/map/sampleMap.js';
import { createGbfsStandIn } from '../stand-ins/gbfs/gbfsStandIn.js';

async function importSampleMap(context) {
  const directory = await mkdtemp(join(tmpdir(), 'perron-map-'));
  try {
    const path = join(directory, 'sample.osm.pbf');
    await writeSampleMap(path);
    await importStreets(context, path);
  } finally {
    await rm(directory, { recursive: true });
  }
}

export function setUpPlaces(devParts) {
  const gbfs = createGbfsStandIn(devParts);
  return {
    environment: { GBFS_PROVIDERS: JSON.stringify(gbfs.settings) },
    feedSources: { shared: gbfs.source },
    router: gbfs.router,
    seed: importSampleMap,
    afterStart: (context) =>
      Promise.all([context.geography.refresh(), context.sharedTransport.refresh()]),
    onClockChange: (context) => context.sharedTransport.refresh(),
  };
}
