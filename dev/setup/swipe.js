import { readJsonFile } from '@perron/server/commands/readJsonFile';
import { importSwipeArea } from '@perron/server/services/swipe/areaImport';

const AREA_FILE = new URL('../sample/limburg.geojson', import.meta.url);

async function seedSwipeArea(context) {
  const geoJson = await readJsonFile(AREA_FILE);
  await importSwipeArea(context, geoJson, { name: 'Limburg', operatorId: 'arriva' });
}

export function setUpSwipe() {
  return { seed: seedSwipeArea };
}
