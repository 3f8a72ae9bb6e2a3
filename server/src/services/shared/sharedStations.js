import { SHARED_TYPES } from '@perron/rules/sharedTransport';
import { getWalkMinutes } from '@perron/rules/walking';

// A station within the radius is dropped if the walk to it is longer than this multiple.
const MAX_DETOUR_FACTOR = 1.5;

/** Returns the stations around `point`, shortest walk first. */
export function listSharedStations(
  { geography, sharedTransport },
  point,
  { radiusMeters, limitPerType, wheelchair, types = SHARED_TYPES },
) {
  const walkRouter = geography.getWalkRouter();
  const stations = types.flatMap((type) =>
    sharedTransport.findNearest(type, point, radiusMeters, limitPerType),
  );
  const distances = walkRouter.getWalkDistances(point, stations, {
    maxMeters: radiusMeters * MAX_DETOUR_FACTOR,
    wheelchair,
  });
  return stations
    .map((station, index) => ({
      ...station,
      name: station.name ?? walkRouter.findStreetName(station) ?? station.provider,
      distanceMeters: distances[index],
      walkMinutes: getWalkMinutes(distances[index]),
    }))
    .filter((station) => station.distanceMeters !== Infinity)
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}
