import assert from 'node:assert/strict';

/** The fields that the app may rely on, separated by spaces. A server may add more. */
const FIELDS_BY_TYPE = {
  User: 'id authUid email displayName birthDate language createdAt paymentCustomerId',
  Journey: `id from to departAt arriveAt plannedDepartAt plannedArriveAt durationMin transfers
    co2Grams carCo2Grams priceCents accessible wheelchair status legs`,
  Leg: `mode operatorId operatorName line direction fromStop toStop platform plannedPlatform
    departAt arriveAt plannedDepartAt plannedArriveAt stopCount stops shape accessible fareCents
    cancelled staySeated notices live`,
  SharedStation: 'id type name lat lon available freeSlots',
  PaymentOption: 'paymentMethod minimumCents canBeSaved',
  Order: `id reference userId kind journeyId journey travellers status totalCents feeCents
    refundedCents paymentMethod cardLast4 paymentIntentId failureReason validFrom validUntil
    createdAt paidAt redirectUrl tickets`,
  Ticket: `id orderId reference travellerName fareClass priceCents operatorIds operatorNames
    validFrom validUntil qrPayload status journey`,
  SwipeTrip: 'id userId status startStop endStop startedAt endedAt fareCents orderId',
};

export function assertFields(record, typeName) {
  const missingFields = FIELDS_BY_TYPE[typeName].split(/\s+/).filter((field) => !(field in record));
  assert.deepEqual(missingFields, []);
}
