// Parses a timetable that is written as lines of text:
//
//   stop B2 x=10100 parent=B wheelchair=2
//   bus 1 id=early block=7: A 08:00, B 08:10-08:12 noPickup, C 08:20
//   transfer B B type=3 fromTrip=early
//
// `x` and `y` are metres. An undeclared stop lies 10 km east of the one before it in the alphabet.

const STOP_SPACING_METERS = 10_000;

function parseClockTime(text) {
  const [hours, minutes] = text.split(':').map(Number);
  return hours * 3600 + minutes * 60;
}

function parseAttributes(words) {
  return Object.fromEntries(
    words.map((word) => {
      const [name, value = true] = word.split('=');
      return [name, /^-?\d+$/.test(value) ? Number(value) : value];
    }),
  );
}

function parseCall(text) {
  const [stop, times, ...attributes] = text.trim().split(' ');
  const [arrival, departure = arrival] = times.split('-').map(parseClockTime);
  return { stop, arrival, departure, ...parseAttributes(attributes) };
}

function parseTrip(line, index) {
  const [header, calls] = line.split(': ');
  const [mode, route, ...attributes] = header.split(' ');
  const trip = { id: `trip${index}`, mode, route, agency: 'one', wheelchair: 1 };
  return { ...trip, ...parseAttributes(attributes), calls: calls.split(',').map(parseCall) };
}

function createStop(id, attributes) {
  const x = (id.charCodeAt(0) - 'A'.charCodeAt(0)) * STOP_SPACING_METERS;
  return { id, x, y: 0, wheelchair: 1, ...attributes };
}

/** Returns a plain network: `{ stops, trips, transfers }`. */
export function parseTimetableText(text) {
  const stops = new Map();
  const trips = [];
  const transfers = [];
  for (const line of text.split('\n').map((rawLine) => rawLine.trim())) {
    const [keyword, first, ...rest] = line.split(' ');
    if (keyword === 'stop') stops.set(first, createStop(first, parseAttributes(rest)));
    else if (keyword === 'transfer') {
      transfers.push({ from: first, to: rest[0], ...parseAttributes(rest.slice(1)) });
    } else if (line) trips.push(parseTrip(line, trips.length));
  }
  for (const { stop } of trips.flatMap((trip) => trip.calls)) {
    if (!stops.has(stop)) stops.set(stop, createStop(stop));
  }
  return { stops: [...stops.values()], trips, transfers };
}
