import fc from 'fast-check';
import { TRANSIT_MODES } from '@perron/rules/journeys';

// Five towns of two stops each. Only stops of one town are within walking distance of each other.
const TOWNS = [
  { x: 0, y: 0 },
  { x: 7000, y: 3000 },
  { x: 9000, y: 12_000 },
  { x: 18_000, y: 1000 },
  { x: 26_000, y: 9000 },
];
const STOPS = TOWNS.flatMap(({ x, y }, town) => [
  { id: `${town}a`, x, y },
  { id: `${town}b`, x: x + 60 + 50 * town, y },
]);
const LINES = [
  { route: 'bus1', mode: 'bus', agency: 'one' },
  { route: 'train1', mode: 'train', agency: 'one' },
  { route: 'tram', mode: 'tram', agency: 'two' },
  { route: 'train2', mode: 'train', agency: 'oneNorth' },
  { route: 'bus2', mode: 'bus', agency: 'one' },
  { route: 'express', mode: 'train', agency: 'one' },
  { route: 'train3', mode: 'train', agency: 'two' },
  { route: 'free', mode: 'ferry', agency: 'one' },
  { route: 'unpriced', mode: 'metro', agency: 'other' },
];
const FIRST_DEPARTURE = 8 * 3600;

const createMinutes = (min, max) => fc.integer({ min, max }).map((minutes) => minutes * 60);
const createChance = (oneIn) => fc.integer({ min: 1, max: oneIn }).map((value) => value === oneIn);
const wheelchairValue = fc.constantFrom(...Array(10).fill(1), 0, 2);

const lineCall = fc.record({
  side: fc.constantFrom('a', 'b'),
  noPickup: createChance(12),
  noDropOff: createChance(12),
});
const tripTiming = fc.record({
  start: createMinutes(0, 130),
  hops: fc.array(fc.tuple(createMinutes(2, 25), createMinutes(0, 2)), {
    minLength: 4,
    maxLength: 4,
  }),
  wheelchair: wheelchairValue,
});

function createLineTrips(line) {
  return fc
    .record({
      towns: fc.array(fc.nat(TOWNS.length - 1), { minLength: 2, maxLength: 4 }),
      calls: fc.array(lineCall, { minLength: 4, maxLength: 4 }),
      timings: fc.array(tripTiming, { minLength: 1, maxLength: 4 }),
    })
    .map(({ towns, calls, timings }) =>
      timings.map(({ start, hops, wheelchair }, index) => {
        let time = FIRST_DEPARTURE + start;
        const tripCalls = towns.map((town, position) => {
          const { side, ...rules } = calls[position];
          const [runSeconds, dwellSeconds] = position === 0 ? [0, 0] : hops[position];
          time += runSeconds + dwellSeconds;
          return {
            stop: `${town}${side}`,
            arrival: time - dwellSeconds,
            departure: time,
            ...rules,
          };
        });
        return { ...line, id: `${line.route}-${index}`, wheelchair, calls: tripCalls };
      }),
    );
}

/** Lists the changes that the times allow within a town, so that random rules have an effect. */
function listMeetings(trips) {
  const visits = trips.flatMap((trip) => trip.calls.map((call) => ({ trip, call })));
  return visits.flatMap((from) =>
    visits
      .filter((to) => to.trip !== from.trip && to.call.stop[0] === from.call.stop[0])
      .filter((to) => to.call.departure >= from.call.arrival && from.call !== from.trip.calls[0])
      .map((to) => ({ from, to })),
  );
}

function createRule({ from, to }, { type, seconds, fromScope, toScope }) {
  const rule = { from: from.call.stop, to: to.call.stop };
  if (from.call === from.trip.calls.at(-1) && to.call === to.trip.calls[0]) {
    return { ...rule, type: 4, fromTrip: from.trip.id, toTrip: to.trip.id };
  }
  if (fromScope === 'trip') rule.fromTrip = from.trip.id;
  if (fromScope === 'route') rule.fromRoute = from.trip.route;
  if (toScope === 'trip') rule.toTrip = to.trip.id;
  if (toScope === 'route') rule.toRoute = to.trip.route;
  return { ...rule, type, seconds: type === 2 ? seconds : undefined };
}

function createLiveTrip(trip, { delay, position, kind }) {
  const calls = trip.calls.map((call, index) => {
    const shift = index >= position ? delay : 0;
    const skipped = kind === 'skip' && index === position;
    return { ...call, arrival: call.arrival + shift, departure: call.departure + shift, skipped };
  });
  return { ...trip, calls, cancelled: kind === 'cancel' };
}

const ruleScope = fc.constantFrom('stop', 'route', 'trip');
const ruleChoice = fc.record({
  index: fc.nat(),
  type: fc.constantFrom(1, 2, 3),
  seconds: createMinutes(0, 20),
  fromScope: ruleScope,
  toScope: ruleScope,
});
const liveChoice = fc.record({
  index: fc.nat(),
  delay: fc.oneof(createMinutes(-2, 2), createMinutes(3, 30)),
  position: fc.nat(3),
  kind: fc.constantFrom('delay', 'delay', 'skip', 'cancel'),
});

/** Generates `{ network, liveTrips }`. */
export const randomNetwork = fc
  .record({
    trips: fc.tuple(...LINES.map(createLineTrips)).map((lines) => lines.flat()),
    stopAccess: fc.tuple(...STOPS.map(() => wheelchairValue)),
    rules: fc.array(ruleChoice, { maxLength: 40, size: 'max' }),
    updates: fc.array(liveChoice, { maxLength: 8 }),
  })
  .map(({ trips, stopAccess, rules, updates }) => {
    const meetings = listMeetings(trips);
    const transfers = rules
      .filter(() => meetings.length > 0)
      .map((rule) => createRule(meetings[rule.index % meetings.length], rule));
    const updatesByTrip = new Map(updates.map((one) => [trips[one.index % trips.length], one]));
    const stops = STOPS.map((stop, index) => ({ ...stop, wheelchair: stopAccess[index] }));
    return {
      network: { stops, trips, transfers },
      liveTrips: [...updatesByTrip].map(([trip, update]) => createLiveTrip(trip, update)),
    };
  });

/** Generates a query between two towns. `time` is in seconds after midnight. */
export const randomQuery = fc
  .record({
    towns: fc.shuffledSubarray(TOWNS, { minLength: 2, maxLength: 2 }),
    offset: createMinutes(-70, 50),
    timeMode: fc.constantFrom('depart', 'arrive'),
    wheelchair: createChance(3),
    minChangeMinutes: fc.constantFrom(undefined, undefined, 0, 7),
    modes: fc.constantFrom(
      TRANSIT_MODES,
      TRANSIT_MODES,
      ['bus', 'tram', 'ferry'],
      ['train', 'bus'],
    ),
  })
  .map(({ towns: [from, to], offset, ...options }) => ({
    ...options,
    from: { x: from.x + 40, y: from.y + 150 },
    to: { x: to.x - 200, y: to.y },
    time: FIRST_DEPARTURE + (options.timeMode === 'depart' ? offset : 3 * 3600 - offset),
  }));
