const OUTBOUND = 0;
const RETURN = 1;
const NIGHT_HOURS = [24, 29];
const COUPLING_MINUTES = 3;
const DEFAULT_PLATFORMS = { train: ['1', '2'], metro: ['1', '2'] };

function listStartMinutes([firstHour, endHour], minutePastHour, headwayMinutes) {
  const startMinutes = [];
  for (
    let minute = firstHour * 60 + minutePastHour;
    minute < endHour * 60;
    minute += headwayMinutes
  ) {
    startMinutes.push(minute);
  }
  return startMinutes;
}

function listDepartureMinutes(line, directionId) {
  const minutePastHour = line.startMinutes[directionId];
  const daytime = listStartMinutes(line.serviceHours, minutePastHour, line.headwayMinutes);
  const night = line.runsAllNight ? listStartMinutes(NIGHT_HOURS, minutePastHour, 60) : [];
  return [...daytime, ...night];
}

function getDurationMinutes(path) {
  return path.calls.at(-1).elapsedMinutes;
}

/** A vehicle that stays in one town shows its last stop without the town's name. */
function getHeadsign(stopTimes) {
  const [firstTown] = stopTimes[0].stop.name.split(', ');
  return stopTimes.at(-1).stop.name.replace(`${firstTown}, `, '');
}

function createStopTimes(line, path, directionId, startMinute) {
  const calls = directionId === OUTBOUND ? path.calls : path.calls.toReversed();
  return calls.map((call, index) => {
    const departureMinute = startMinute + Math.abs(call.elapsedMinutes - calls[0].elapsedMinutes);
    const isTerminus = index === 0 || index === calls.length - 1;
    return {
      stop: call.stop,
      platform: call.platforms[directionId] ?? DEFAULT_PLATFORMS[line.mode]?.[directionId] ?? '',
      arrivalMinute: departureMinute - (isTerminus ? 0 : line.dwellMinutes),
      departureMinute,
    };
  });
}

function createTrip(line, path, directionId, startMinute) {
  const stopTimes = createStopTimes(line, path, directionId, startMinute);
  const shapeId = `${line.id}_${stopTimes[0].stop.code}_${stopTimes.at(-1).stop.code}`;
  return {
    id: `${shapeId}_${startMinute}`,
    line,
    directionId,
    headsign: getHeadsign(stopTimes),
    shapeId,
    shape: directionId === OUTBOUND ? path.shape : path.shape.toReversed(),
    stopTimes,
    continuations: [],
  };
}

/** Returns the trip and, where the train divides at its last stop, a trip for each portion. */
function createOutboundTrips(line, startMinute) {
  const trip = createTrip(line, line.path, OUTBOUND, startMinute);
  if (line.portionPaths.length === 0) return [trip];

  const divisionMinute = startMinute + getDurationMinutes(line.path) + COUPLING_MINUTES;
  const portions = line.portionPaths.map((path) =>
    createTrip(line, path, OUTBOUND, divisionMinute),
  );
  const headsign = portions.map((portion) => portion.headsign).join(' / ');
  return [{ ...trip, headsign, continuations: portions }, ...portions];
}

/** Returns the trip and the portions that join to form it at its first stop. */
function createReturnTrips(line, startMinute) {
  const trip = createTrip(line, line.path, RETURN, startMinute);
  const portions = line.portionPaths.map((path) => ({
    ...createTrip(line, path, RETURN, startMinute - COUPLING_MINUTES - getDurationMinutes(path)),
    headsign: trip.headsign,
    continuations: [trip],
  }));
  return [...portions, trip];
}

/** Expands `line` into every trip of one service day. Times are minutes since its midnight. */
export function createTrips(line) {
  return [
    ...listDepartureMinutes(line, OUTBOUND).flatMap((minute) => createOutboundTrips(line, minute)),
    ...listDepartureMinutes(line, RETURN).flatMap((minute) => createReturnTrips(line, minute)),
  ];
}
