import { findOperator, getCo2GramsPerKm, getCostModels } from './costModels.js';
import {
  createOperatorRates,
  getBoardingCost,
  getStaySeatedCost,
  getStaySeatedSupplement,
  LOCAL_TRANSFER_WINDOW_SECONDS,
  roundCost,
} from './rates.js';

/** Returns the lowest unrounded total after `ride` at `rate`, given the totals before it. */
function addRideCost(previousTotals, rate, ride, isLocalWindowExpired) {
  const boardedCosts = previousTotals.map((previous) =>
    ride.staySeated && previous.rate
      ? previous.cost + getStaySeatedCost(rate, previous.rate)
      : previous.cost + getBoardingCost(rate, previous.rate, isLocalWindowExpired),
  );
  return { rate, cost: Math.min(...boardedCosts) + rate.costPerMeter * ride.distanceMeters };
}

/**
 * Returns each ride's share of the total, or null for a ride with no rate. The running total is
 * rounded rather than each share, so that the shares add up to it.
 */
function getRideCosts(model, rides) {
  let totals = [{ rate: null, cost: 0 }];
  let roundedTotal = 0;
  return rides.map((ride, index) => {
    const rates = model.ratesByRoute[ride.routeIndex];
    if (rates.length === 0) {
      totals = [{ rate: null, cost: roundedTotal }];
      return null;
    }
    const isExpired =
      index > 0 && ride.departure - rides[index - 1].arrival > LOCAL_TRANSFER_WINDOW_SECONDS;
    totals = rates.map((rate) => addRideCost(totals, rate, ride, isExpired));
    const share = roundCost(Math.min(...totals.map(({ cost }) => cost))) - roundedTotal;
    roundedTotal += share;
    return share;
  });
}

function getSupplementCents({ ratesByRoute }, ride, previousRide) {
  const [rate] = ratesByRoute[ride.routeIndex];
  if (!rate) return 0;
  const previousRate = ride.staySeated && ratesByRoute[previousRide.routeIndex][0];
  return previousRate ? getStaySeatedSupplement(rate, previousRate) : rate.supplement;
}

function sumCosts(costs) {
  return costs.includes(null) ? null : costs.reduce((sum, cost) => sum + cost, 0);
}

/**
 * Prices `rides`, each `{ routeIndex, distanceMeters, departure, arrival, staySeated }`, for one
 * adult. `priceCents` is null when any ride has no tariff.
 */
export function priceRides(feed, fareTable, rides) {
  const models = getCostModels(feed, fareTable);
  const fares = getRideCosts(models.price, rides);
  const emissions = getRideCosts(models.co2, rides);
  return {
    priceCents: sumCosts(fares),
    co2Grams: sumCosts(emissions),
    rides: rides.map((ride, index) => ({
      fareCents: fares[index],
      supplementCents: getSupplementCents(models.price, ride, rides[index - 1]),
      co2Grams: emissions[index],
    })),
  };
}

/** Returns the cents for one ride of `distanceMeters`, or null when there is no tariff. */
export function priceDistance(fareTable, { operatorId, mode, distanceMeters }) {
  const operator = fareTable.operators.find(({ id }) => id === operatorId);
  const rates = operator ? createOperatorRates(operator, mode) : [];
  if (rates.length === 0) return null;
  const costs = rates.map((rate) => rate.baseCost + rate.costPerMeter * distanceMeters);
  return roundCost(Math.min(...costs));
}

/** Returns `{ id, name }` of the route's operator in `fareTable`, else of its GTFS agency. */
export function getRouteOperator(feed, fareTable, routeIndex) {
  const route = feed.routes[routeIndex];
  const { id, name } = findOperator(feed, fareTable, route) ?? feed.agencies[route.agencyIndex];
  return { id, name };
}

export function getCarCo2Grams(fareTable, distanceMeters) {
  return Math.round((getCo2GramsPerKm(fareTable, 'car') * distanceMeters) / 1000);
}
