import { listDockedStations } from './dockedStations.js';
import { groupVehicles } from './vehicleGroups.js';
import { createTypeLookup } from './vehicleTypes.js';

const MIN_COUNT_LIFETIME_SECONDS = 20 * 60;

/** A count expires once its document has missed two updates, and no sooner than 20 minutes. */
function getCountValidity(document) {
  if (!document) return { updatedAtMs: null, expiresAtMs: 0 };
  const lifetimeSeconds = Math.max(MIN_COUNT_LIFETIME_SECONDS, 2 * document.ttlSeconds);
  return {
    updatedAtMs: document.updatedAtMs,
    expiresAtMs: document.updatedAtMs + lifetimeSeconds * 1000,
  };
}

/** Prefers a link to the very station or vehicle, then the provider's app, then its website. */
function resolveRentalUris(provider, system, ownUris = {}) {
  const websiteUrl = provider.rentalUrl ?? system?.url ?? null;
  const getAppUri = (platform) =>
    ownUris[platform] ?? ownUris.web ?? system?.rental_apps?.[platform]?.store_uri ?? websiteUrl;
  return { android: getAppUri('android'), ios: getAppUri('ios'), web: ownUris.web ?? websiteUrl };
}

/** GBFS defines a system that publishes no vehicle types as one of bicycles. */
function getDefaultType(provider, documents) {
  const hasVehicleTypes = documents.gbfs?.records.some(({ name }) => name === 'vehicle_types');
  return provider.type ?? (hasVehicleTypes ? undefined : 'bike');
}

/** Joins the parsed `documents` of `provider`, by GBFS name, into stations. Any may be missing. */
export function buildSharedStations(provider, documents) {
  const getRecords = (name) => documents[name]?.records ?? [];
  const getType = createTypeLookup(
    getRecords('vehicle_types'),
    getDefaultType(provider, documents),
  );
  const [system] = getRecords('system_information');
  const vehicleDocument = documents.vehicle_status ?? documents.free_bike_status;
  const countedStationIds = new Set(
    getRecords('station_status').map((status) => status.station_id),
  );

  const completeStations = (stations, countDocument) =>
    stations
      .filter((station) => station.type !== undefined)
      .map(({ key, rentalUris, ...station }) => ({
        id: `${provider.id}:${station.type}:${key}`,
        provider: provider.name,
        rentalUris: resolveRentalUris(provider, system, rentalUris),
        ...station,
        ...getCountValidity(countDocument),
      }));

  const docked = listDockedStations(
    getRecords('station_information'),
    documents.station_status,
    getType,
  );
  const floating = groupVehicles(vehicleDocument?.records ?? [], countedStationIds, getType);
  return [
    ...completeStations(docked, documents.station_status),
    ...completeStations(floating, vehicleDocument),
  ];
}

/** Returns the API's SharedStation at `nowMs`. An expired count becomes null: unknown, never 0. */
export function getStationState({ updatedAtMs, expiresAtMs, ...station }, nowMs) {
  const updatedAt = updatedAtMs === null ? null : new Date(updatedAtMs).toISOString();
  const unknownCounts = nowMs >= expiresAtMs ? { available: null, freeSlots: null } : {};
  return { ...station, ...unknownCounts, updatedAt };
}
