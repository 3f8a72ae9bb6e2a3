import { loadSampleNetwork } from '../../sample/network.js';

// The stops that stand for the sample's city centres, by their sample codes.
const CENTRE_STOP_CODES = new Set(
  `dam nieuwmarkt waterlooplein leidseplein rijksmuseum pijp westermarkt beurs blaak eendrachtsplein
  spui buitenhof kurhaus neude domplein heidelberglaan vrijthof ceramique vk-centrum zuiderdiep`.split(
    /\s+/,
  ),
);

/** Returns a number below `limit` that is always the same for one `text`. */
function hashText(text, limit) {
  return (
    [...text].reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) % 9973, 7) % limit
  );
}

function createSite(stop, [latOffset, lonOffset], count) {
  const lat = Number((stop.lat + latOffset).toFixed(5));
  const lon = Number((stop.lon + lonOffset).toFixed(5));
  return { id: stop.code, name: stop.name.replace(/^.+, /, ''), lat, lon, count, isRenting: true };
}

/** Returns the sample's providers, which between them cover each GBFS version and kind of system. */
export function listSampleProviders() {
  const { stops, lines } = loadSampleNetwork();
  const centreStops = stops.filter((stop) => CENTRE_STOP_CODES.has(stop.code));
  const intercityLines = lines.filter(
    (line) => line.mode === 'train' && line.name.startsWith('IC'),
  );
  const intercityStops = intercityLines
    .flatMap((line) => [line.path, ...line.portionPaths])
    .flatMap(({ calls }) => calls.map((call) => call.stop));
  const largeStations = [...new Set([...intercityStops, stops.find((stop) => stop.code === 'vk')])];
  const allStops = [...largeStations, ...centreStops];

  return [
    {
      id: 'ov-fiets',
      name: 'OV-fiets',
      version: '1.0',
      stations: largeStations.map((stop) => ({
        ...createSite(stop, [-0.0002, -0.0016], 8 + hashText(stop.name, 60)),
        capacity: 80,
      })),
    },
    {
      id: 'donkey',
      name: 'Donkey Republic',
      version: '2.3',
      formFactor: 'bicycle',
      stations: centreStops.map((stop) => ({
        ...createSite(stop, [-0.0007, 0.0008], 2 + hashText(stop.name, 9)),
        capacity: 14,
        isRenting: stop.code !== 'waterlooplein',
      })),
    },
    {
      id: 'check',
      name: 'Check',
      version: '3.0',
      formFactor: 'moped',
      parkingSites: allStops.map((stop) =>
        createSite(stop, [-0.0016, 0.0019], 1 + hashText(stop.code, 6)),
      ),
    },
    {
      id: 'greenwheels',
      name: 'Greenwheels',
      version: '3.0',
      formFactor: 'car',
      stations: allStops.map((stop) => ({
        ...createSite(stop, [0.0009, -0.0042], 1 + hashText(stop.name, 3)),
        capacity: 4,
      })),
    },
  ];
}
