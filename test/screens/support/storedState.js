// What the app saves on a phone in format version 1. Installed apps hold this format, so it must
// not be edited: a store whose shape changes needs a higher version and a migration.
const AMSTERDAM = { label: 'Amsterdam Centraal', lat: 52.3789, lon: 4.9003, stopId: 'asd' };
const UTRECHT = { label: 'Utrecht Centraal', lat: 52.0894, lon: 5.11, stopId: 'ut' };
const MAASTRICHT = { label: 'Maastricht', lat: 50.8498, lon: 5.7055, stopId: 'mt', mode: 'train' };
const TIMES = { departAt: '2027-01-07T07:56:00Z', arriveAt: '2027-01-07T08:23:00Z' };
const PLANNED_TIMES = {
  plannedDepartAt: '2027-01-07T07:50:00Z',
  plannedArriveAt: '2027-01-07T08:17:00Z',
};
const LEG_SUMMARY = {
  ...TIMES,
  mode: 'train',
  line: 'IC',
  direction: 'Utrecht Centraal',
  operatorId: 'NS',
  operatorName: 'NS',
  platform: '5',
  staySeated: false,
};
const LEG = {
  ...LEG_SUMMARY,
  ...PLANNED_TIMES,
  fromStop: AMSTERDAM,
  toStop: UTRECHT,
  plannedPlatform: '5',
  arrivalPlatform: '7',
  plannedArrivalPlatform: '7',
  stopCount: 1,
  stops: [],
  distanceMeters: 35_000,
  shape: 'cfu~H{a|\\jpw@s|g@',
  accessible: true,
  fareCents: 1100,
  co2Grams: 1050,
  cancelled: false,
  spareMinutes: null,
  notices: [],
  tripId: 'intercity',
  serviceDate: '2027-01-07',
  live: { updatedAt: '2027-01-07T07:57:00Z', position: null, departedStopIndex: 0 },
};
const JOURNEY = {
  ...TIMES,
  ...PLANNED_TIMES,
  id: 'journey-1',
  from: AMSTERDAM,
  to: UTRECHT,
  durationMin: 27,
  transfers: 0,
  co2Grams: 1050,
  carCo2Grams: 6700,
  priceCents: 1100,
  accessible: true,
  wheelchair: false,
  status: 'ok',
  legs: [LEG],
};
const TICKET = {
  id: 'ticket-1',
  orderId: 'order-1',
  reference: 'PRN-0001-1',
  travellerName: 'Sam',
  fareClass: 'adult',
  priceCents: 1100,
  operatorIds: ['NS'],
  operatorNames: ['NS'],
  validFrom: '2027-01-07T07:20:00Z',
  validUntil: '2027-01-07T09:23:00Z',
  qrPayload: 'payload-1',
  status: 'active',
  journeyId: JOURNEY.id,
  journey: { ...TIMES, from: AMSTERDAM, to: UTRECHT, durationMin: 27, legs: [LEG_SUMMARY] },
};
const SWIPE_TRIP = {
  id: 'trip-1',
  status: 'in_progress',
  areaName: 'Limburg',
  operatorName: 'Arriva',
  fareClass: 'adult',
  maximumFareCents: 2000,
  startStop: MAASTRICHT,
  startedAt: '2027-01-07T07:45:00Z',
  qrPayload: 'payload-2',
};

export const STORED_STATE = {
  auth: { user: { id: 'user-1', email: 'sam@example.org', displayName: 'Sam', birthDate: null } },
  basket: {
    journey: JOURNEY,
    paymentChoiceId: 'ideal',
    includeSelf: false,
    companionIds: ['companion-1'],
    saveMethod: true,
  },
  clock: { serverOffsetMs: 7 * 60_000 },
  companions: { companions: [{ id: 'companion-1', name: 'Noor', birthDate: '2019-05-01' }] },
  guidance: {
    journey: JOURNEY,
    approach: null,
    replacedJourneyIds: ['journey-0'],
    deliveredAlertIds: ['2027-01-07:intercity:get-off:Utrecht Centraal:early'],
    scheduledNotifications: [],
  },
  preferences: { language: 'en', hasOnboarded: true },
  purchase: { idempotencyKey: 'key-1', pendingOrderId: null },
  query: { preference: 'cheapest', wheelchair: true, modes: ['train'], minChangeMinutes: 10 },
  recentSearches: {
    searches: [{ key: 'asd>ut', from: AMSTERDAM, to: UTRECHT, journeys: [JOURNEY] }],
  },
  savedPlaces: { home: AMSTERDAM, work: UTRECHT, favourites: [MAASTRICHT], recents: [UTRECHT] },
  support: {
    hours: { weekdayOpen: '06:00', weekendHolidayOpen: '07:00', close: '23:00', holidays: [] },
    phone: '+31000000000',
  },
  swipe: { wasInsideArea: true, runningTrip: SWIPE_TRIP, pendingSwipeOut: null, endedTrip: null },
  tickets: { tickets: [TICKET] },
};
