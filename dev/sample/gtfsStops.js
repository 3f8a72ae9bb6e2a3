const PLATFORM_SPACING_DEGREES = 0.00007;
const LOCATION_TYPE = { stop: 0, station: 1 };
const platformCollator = new Intl.Collator('en', { numeric: true });

/** Returns GTFS's wheelchair value for true, false or null (unknown). */
export function encodeWheelchairAccess(isAccessible) {
  if (isAccessible === null) return 0;
  return isAccessible ? 1 : 2;
}

export function getGtfsStopId({ stop, platform }) {
  return platform ? `${stop.code}:${platform}` : stop.code;
}

function collectStopUsage(trips) {
  const usageByStop = new Map();
  for (const trip of trips) {
    for (const { stop, platform } of trip.stopTimes) {
      if (!usageByStop.has(stop)) {
        const isRailStation = trip.line.agencyId.startsWith('IFF:');
        usageByStop.set(stop, { stop, isRailStation, platforms: new Set() });
      }
      usageByStop.get(stop).platforms.add(platform);
    }
  }
  return [...usageByStop.values()];
}

function createStopRow(stop) {
  return {
    stop_id: stop.code,
    stop_name: stop.name,
    stop_lat: stop.lat,
    stop_lon: stop.lon,
    location_type: LOCATION_TYPE.stop,
    parent_station: '',
    platform_code: '',
    zone_id: '',
    wheelchair_boarding: encodeWheelchairAccess(stop.isAccessible),
  };
}

/** The platforms lie side by side around the station, and inherit its wheelchair access. */
function createStationRows({ stop, isRailStation, platforms }) {
  const stationId = `stoparea:${stop.code}`;
  const middleIndex = (platforms.size - 1) / 2;
  const platformRows = [...platforms].sort(platformCollator.compare).map((platform, index) => ({
    ...createStopRow(stop),
    stop_id: getGtfsStopId({ stop, platform }),
    stop_lat: (stop.lat + (index - middleIndex) * PLATFORM_SPACING_DEGREES).toFixed(6),
    parent_station: stationId,
    platform_code: platform,
    zone_id: isRailStation ? `IFF:${stop.code}` : '',
    wheelchair_boarding: encodeWheelchairAccess(null),
  }));
  return [
    { ...createStopRow(stop), stop_id: stationId, location_type: LOCATION_TYPE.station },
    ...platformRows,
  ];
}

/** Returns the rows of stops.txt. A stop with platforms becomes a station with child stops. */
export function createStopRows(trips) {
  return collectStopUsage(trips).flatMap((usage) => {
    const hasPlatforms = [...usage.platforms].some(Boolean);
    return hasPlatforms ? createStationRows(usage) : [createStopRow(usage.stop)];
  });
}
