import { fileURLToPath } from 'node:url';
import protobuf from 'protobufjs';

export const TRIP_RELATIONSHIP = {
  scheduled: 0,
  added: 1,
  cancelled: 3,
  duplicated: 6,
  deleted: 7,
  new: 8,
};
export const STOP_RELATIONSHIP = { scheduled: 0, skipped: 1, noData: 2 };

const DIFFERENTIAL = 1;
const VEHICLE_ACCESS = { 2: true, 3: false };
const SCHEMA_PATH = fileURLToPath(new URL('./gtfsRealtime.proto', import.meta.url));

const schema = protobuf.loadSync(SCHEMA_PATH);
const FeedEnvelope = schema.lookupType('FeedEnvelope');
const TripUpdate = schema.lookupType('TripUpdate');

export const FeedMessage = schema.lookupType('FeedMessage');

/** Decodes a GTFS-Realtime message. Throws if `bytes` are malformed or not a full dataset. */
export function decodeFeedMessage(bytes) {
  const message = FeedEnvelope.decode(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
  if (message.header.incrementality === DIFFERENTIAL) {
    throw new Error('incrementality DIFFERENTIAL is not supported');
  }
  return message;
}

/**
 * Decodes the `tripUpdate` bytes of an entity, or returns null if they are malformed. Decoding one
 * at a time keeps the objects short-lived, which is much cheaper for the garbage collector.
 */
export function decodeTripUpdate(bytes) {
  try {
    return TripUpdate.decode(bytes);
  } catch {
    return null;
  }
}

/** An absent field reads as its default value, such as 0, so presence needs its own test. */
export function hasField(message, field) {
  return message !== null && Object.hasOwn(message, field);
}

/** Returns a 64-bit POSIX time as a number, or null if it is absent or 0. */
export function readEpochSeconds(message, field) {
  return message?.[field].toNumber() || null;
}

/** Returns whether a VehicleDescriptor is wheelchair accessible, or null if it does not say. */
export function readVehicleAccess(vehicle) {
  if (vehicle === null) return null;
  if (hasField(vehicle.dutch, 'wheelchairAccessible')) return vehicle.dutch.wheelchairAccessible;
  return VEHICLE_ACCESS[vehicle.wheelchairAccessible] ?? null;
}
