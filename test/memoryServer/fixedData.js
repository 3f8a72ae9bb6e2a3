import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { encodeShape, getDistanceMeters } from '@perron/rules/geometry';

export const AMSTERDAM = {
  label: 'Amsterdam Centraal',
  lat: 52.3789,
  lon: 4.9003,
  stopId: 'stoparea:asd',
};
export const UTRECHT = {
  label: 'Utrecht Centraal',
  lat: 52.0894,
  lon: 5.11,
  stopId: 'stoparea:ut',
};
export const MAASTRICHT = { label: 'Maastricht', lat: 50.8498, lon: 5.7055, stopId: 'stoparea:mt' };
export const VALKENBURG = { label: 'Valkenburg', lat: 50.8697, lon: 5.8322, stopId: 'stoparea:vk' };

export const FARES = {
  classMultipliers: { adult: 1, child4to11: 0.5, senior65: 0.66 },
  swipeMaximumCents: 2000,
};

function createDirectJourney({ id, departAt, arriveAt, priceCents, co2Grams, accessible, ride }) {
  const times = { departAt, arriveAt, plannedDepartAt: departAt, plannedArriveAt: arriveAt };
  const leg = {
    ...ride,
    ...times,
    direction: UTRECHT.label,
    fromStop: AMSTERDAM,
    toStop: UTRECHT,
    plannedPlatform: ride.platform,
    arrivalPlatform: null,
    plannedArrivalPlatform: null,
    stopCount: 1,
    stops: [],
    distanceMeters: Math.round(getDistanceMeters(AMSTERDAM, UTRECHT)),
    shape: encodeShape([AMSTERDAM, UTRECHT]),
    accessible,
    fareCents: priceCents,
    co2Grams,
    cancelled: false,
    staySeated: false,
    spareMinutes: null,
    notices: [],
    tripId: id,
    serviceDate: departAt.slice(0, 10),
    live: null,
  };
  return {
    id,
    from: AMSTERDAM,
    to: UTRECHT,
    ...times,
    durationMin: differenceInMinutes(arriveAt, departAt),
    transfers: 0,
    co2Grams,
    carCo2Grams: 6700,
    priceCents,
    accessible,
    wheelchair: false,
    status: 'ok',
    legs: [leg],
  };
}

export const JOURNEYS = [
  {
    id: 'intercity',
    departAt: '2027-01-07T09:00:00Z',
    arriveAt: '2027-01-07T09:27:00Z',
    priceCents: 1100,
    co2Grams: 1050,
    accessible: true,
    ride: { mode: 'train', operatorId: 'NS', operatorName: 'NS', line: 'IC', platform: '5' },
  },
  {
    id: 'bus',
    departAt: '2027-01-07T09:15:00Z',
    arriveAt: '2027-01-07T10:00:00Z',
    priceCents: 820,
    co2Grams: 3640,
    accessible: false,
    ride: { mode: 'bus', operatorId: 'UOV', operatorName: 'U-OV', line: '120', platform: null },
  },
].map(createDirectJourney);

export const SHARED_STATIONS = [
  {
    id: 'bikes',
    type: 'bike',
    name: AMSTERDAM.label,
    lat: AMSTERDAM.lat,
    lon: AMSTERDAM.lon,
    available: 24,
    freeSlots: null,
  },
];
