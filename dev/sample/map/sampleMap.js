import { LANDMARKS_BY_TOWN } from './landmarks.js';
import { createOsmElements } from './osmElements.js';
import { listSampleStreets } from './sampleStreets.js';
import { writeOsmFile } from './writeOsmFile.js';

const LANDMARK_PATTERN = /([\d.]+) ([\d.]+) +(.+)/g;

function listLandmarks() {
  return Object.entries(LANDMARKS_BY_TOWN).flatMap(([town, table]) =>
    [...table.matchAll(LANDMARK_PATTERN)].map(([, lat, lon, names]) => {
      const [name, ...otherNames] = names.split(' | ');
      const tags = { tourism: 'attraction', name, 'addr:city': town, wikipedia: `nl:${name}` };
      if (otherNames.length > 0) tags.alt_name = otherNames.join(';');
      return { lat: Number(lat), lon: Number(lon), tags };
    }),
  );
}

/** Writes the sample's streets and landmarks as an OpenStreetMap extract. */
export async function writeSampleMap(path) {
  const ways = listSampleStreets().map(({ name, hasStairs, points }) => ({
    points,
    tags: { highway: hasStairs ? 'steps' : 'residential', name },
  }));
  await writeOsmFile(path, createOsmElements({ nodes: listLandmarks(), ways }));
}
