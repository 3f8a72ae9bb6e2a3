// Many systems report a station only when its count changes, so hours of silence are normal.
const MAX_STATION_SILENCE_MS = 24 * 3_600_000;

function sumCounts(entries) {
  return entries.reduce((sum, { count }) => sum + count, 0);
}

function countVehiclesByType(status, getType) {
  if (!status?.vehicle_types_available) {
    return new Map([
      [getType(undefined), status?.num_vehicles_available ?? status?.num_bikes_available ?? null],
    ]);
  }
  const counts = new Map();
  for (const { vehicle_type_id: typeId, count } of status.vehicle_types_available) {
    counts.set(getType(typeId), (counts.get(getType(typeId)) ?? 0) + count);
  }
  return counts;
}

function countFreeSlots(status, type, getType) {
  if (!status.is_installed || !status.is_returning) return 0;
  if (!status.vehicle_docks_available) return status.num_docks_available ?? null;
  const acceptsType = (docks) => docks.vehicle_type_ids.some((id) => getType(id) === type);
  return sumCounts(status.vehicle_docks_available.filter(acceptsType));
}

/** Returns one entry per station and vehicle type. A station with no status has a null count. */
export function listDockedStations(stations, statusDocument, getType) {
  const statuses = new Map(statusDocument?.records.map((status) => [status.station_id, status]));
  const uniqueStations = new Map(stations.map((station) => [station.station_id, station]));

  return [...uniqueStations.values()].flatMap((station) => {
    const status = statuses.get(station.station_id);
    const isSilent =
      !status || statusDocument.updatedAtMs - status.last_reported > MAX_STATION_SILENCE_MS;
    const isRenting = !status || (status.is_installed && status.is_renting);

    return [...countVehiclesByType(status, getType)].map(([type, count]) => {
      const available = isRenting ? count : 0;
      return {
        key: `station:${station.station_id}`,
        type,
        name: station.name || null,
        lat: station.lat,
        lon: station.lon,
        available: isSilent ? null : available,
        freeSlots: isSilent ? null : countFreeSlots(status, type, getType),
        isRenting,
        isFreeFloating: false,
        rentalUris: station.rental_uris,
      };
    });
  });
}
