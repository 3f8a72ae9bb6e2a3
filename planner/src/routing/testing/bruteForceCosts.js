// Prices the rides of a brute-force journey straight from the wording of the fare rules.
import { getDistanceMeters } from '@perron/rules/geometry';
import { FARE_TABLE, getCoordinates } from './loadNetwork.js';

function roundHalfUp(value) {
  return Math.round(Number(value.toFixed(5)));
}

function getRideKm(network, { trip, from, to }) {
  const points = trip.calls.map((call) =>
    getCoordinates(network.stops.find(({ id }) => id === call.stop)),
  );
  let meters = 0;
  for (let position = from; position < to; position++) {
    meters += Math.round(getDistanceMeters(points[position], points[position + 1]));
  }
  return meters / 1000;
}

function getDistanceCents({ scale, centsPerKm }, km) {
  if (!scale) return centsPerKm * km;
  return scale.reduce((cents, band, index) => {
    const bandEnd = Math.min(km, scale[index + 1]?.fromKm ?? Infinity);
    return cents + Math.max(0, bandEnd - band.fromKm) * band.centsPerKm;
  }, 0);
}

export function getCo2Grams(network, rides) {
  const getGrams = (ride) => getRideKm(network, ride) * FARE_TABLE.co2GramsPerKm[ride.trip.mode];
  return roundHalfUp(rides.reduce((grams, ride) => grams + getGrams(ride), 0));
}

/** Returns Infinity when a ride has no tariff. */
export function getPriceCents(network, rides) {
  let cents = 0;
  let previous = { hasLocalBase: false, railOperator: null, railKm: 0, arrival: 0 };
  for (const ride of rides) {
    const { agency, mode, route, calls } = ride.trip;
    const operator = FARE_TABLE.operators.find(({ agencyIds }) => agencyIds.includes(agency));
    const gap = calls[ride.from].departure - previous.arrival;
    const hasLocalBase = previous.hasLocalBase && (ride.staySeated || gap <= 35 * 60);
    const current = { arrival: calls[ride.to].arrival };
    if (operator?.freeLines.includes(route)) {
      previous = { ...current, hasLocalBase };
      continue;
    }
    const tariff = operator?.tariffs.find(({ modes }) => modes.includes(mode));
    if (!tariff) return Infinity;

    const km = getRideKm(network, ride);
    if (mode === 'train') {
      const isSameOperator = previous.railOperator === operator;
      const earlierKm = isSameOperator ? previous.railKm : 0;
      cents += isSameOperator ? 0 : tariff.baseCents;
      cents += getDistanceCents(tariff, earlierKm + km) - getDistanceCents(tariff, earlierKm);
      Object.assign(current, { railOperator: operator, railKm: earlierKm + km });
    } else {
      current.hasLocalBase = mode !== 'ferry';
      cents += current.hasLocalBase && hasLocalBase ? 0 : tariff.baseCents;
      cents += getDistanceCents(tariff, km);
    }
    current.supplement = operator.supplements.find(({ line }) => line === route)?.cents ?? 0;
    cents += ride.staySeated && previous.supplement ? 0 : current.supplement;
    previous = current;
  }
  return roundHalfUp(cents);
}
