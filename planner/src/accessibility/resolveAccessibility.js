import { WHEELCHAIR } from '../gtfs/constants.js';
import { getStationIndex } from '../gtfs/feedAccess.js';
import { EMPTY_ACCESSIBILITY_TABLE } from './accessibilityTable.js';

const STATION_ZONE_PREFIX = 'IFF:';

function getEntryValue(entry) {
  if (!entry) return WHEELCHAIR.unknown;
  return entry.accessible ? WHEELCHAIR.yes : WHEELCHAIR.no;
}

function resolveStops(feed, entries) {
  const { count, ids, zoneIds, wheelchair } = feed.stops;
  const entriesById = new Map();
  const entriesByZone = new Map();
  for (const entry of entries) {
    if (entry.stopId) entriesById.set(entry.stopId, entry);
    else entriesByZone.set(`${STATION_ZONE_PREFIX}${entry.stationCode}`.toLowerCase(), entry);
  }

  const stops = new Uint8Array(count);
  const assistedStops = new Uint8Array(count);
  for (let stop = 0; stop < count; stop++) {
    const station = getStationIndex(feed, stop);
    const entry =
      entriesById.get(ids[stop]) ??
      entriesById.get(ids[station]) ??
      entriesByZone.get((zoneIds[stop] || zoneIds[station]).toLowerCase());
    stops[stop] = wheelchair[stop] || wheelchair[station] || getEntryValue(entry);
    assistedStops[stop] = entry?.needsAssistance ? 1 : 0;
  }
  return { stops, assistedStops };
}

function findVehicleEntry(feed, entries, route) {
  const agencyId = feed.agencies[route.agencyIndex].id;
  return entries.find(
    ({ agencyIds, mode, lines }) =>
      mode === route.mode && agencyIds.includes(agencyId) && (lines?.includes(route.name) ?? true),
  );
}

function resolveVehicles(feed, entries) {
  const routeEntries = feed.routes.map((route) => findVehicleEntry(feed, entries, route));
  const routes = Uint8Array.from(routeEntries, getEntryValue);
  const { wheelchair, stopListIndices } = feed.trips;
  return {
    routes,
    assistedRoutes: Uint8Array.from(routeEntries, (entry) => (entry?.needsAssistance ? 1 : 0)),
    trips: wheelchair.map(
      (value, trip) => value || routes[feed.stopLists.routeIndices[stopListIndices[trip]]],
    ),
  };
}

/** Returns WHEELCHAIR values per stop and trip: the feed's, else the station's, else the table's. */
export function resolveAccessibility(feed, table = EMPTY_ACCESSIBILITY_TABLE) {
  return {
    ...resolveStops(feed, table.stops),
    ...resolveVehicles(feed, table.vehicles),
    assistancePhone: table.assistancePhone,
  };
}
