// About 55 by 55 metres in the Netherlands: vehicles that are in sight of each other.
const CELL_LAT_DEGREES = 0.0005;
const CELL_LON_DEGREES = 0.0008;

function isRentable(vehicle) {
  return !vehicle.is_reserved && !vehicle.is_disabled && vehicle.lat != null && vehicle.lon != null;
}

/**
 * Presents free-floating vehicles as stations, one per type and grid cell. Vehicles at one of
 * `countedStationIds` are left out, since their station's status includes them.
 */
export function groupVehicles(vehicles, countedStationIds, getType) {
  const groups = new Map();
  for (const vehicle of vehicles) {
    if (!isRentable(vehicle) || countedStationIds.has(vehicle.station_id)) continue;
    const { lat, lon } = vehicle;
    const type = getType(vehicle.vehicle_type_id);
    const key = `cell:${Math.floor(lat / CELL_LAT_DEGREES)},${Math.floor(lon / CELL_LON_DEGREES)}`;
    const group = groups.get(`${type}:${key}`) ?? {
      key,
      type,
      name: null,
      lat,
      lon,
      available: 0,
      freeSlots: null,
      isRenting: true,
      isFreeFloating: true,
      rentalUris: vehicle.rental_uris,
    };
    group.available++;
    groups.set(`${type}:${key}`, group);
  }
  return [...groups.values()];
}
