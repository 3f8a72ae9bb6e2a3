const BASIC_MODES = {
  0: 'tram',
  1: 'metro',
  2: 'train',
  3: 'bus',
  4: 'ferry',
  5: 'tram', // cable tram
  6: 'tram', // aerial lift
  7: 'tram', // funicular
  11: 'bus', // trolleybus
  12: 'metro', // monorail
};

// Extended route types, by their hundreds. Air (1100) and miscellaneous (1700) have no mode.
const EXTENDED_MODES = {
  1: 'train',
  2: 'bus', // coach
  3: 'train', // suburban
  4: 'metro',
  5: 'metro',
  6: 'metro',
  7: 'bus',
  8: 'bus', // trolleybus
  9: 'tram',
  10: 'ferry',
  12: 'ferry',
  13: 'tram', // aerial lift
  14: 'tram', // funicular
  15: 'bus', // shared taxi
};

const RAIL_REPLACEMENT_TYPES = [110, 714];
// The Dutch feed marks these only by name: "Stopbus ipv trein", "Snelbus i.p.v. trein".
const RAIL_REPLACEMENT_NAME = /\bi\.?p\.?v\.? trein\b/i;

/** Returns `{ mode, isReplacementBus }`, or null for a route type that Perron does not plan. */
export function classifyRoute(routeType, names) {
  if (RAIL_REPLACEMENT_TYPES.includes(routeType)) return { mode: 'bus', isReplacementBus: true };
  const mode = BASIC_MODES[routeType] ?? EXTENDED_MODES[Math.floor(routeType / 100)];
  if (!mode) return null;
  const hasReplacementName = names.some((name) => RAIL_REPLACEMENT_NAME.test(name));
  return { mode, isReplacementBus: mode === 'bus' && hasReplacementName };
}
