// A cost model gives every route its rates, for one criterion: cents or grams of CO₂.
import {
  createOperatorRates,
  createRate,
  FIRST_RAIL_GROUP,
  FREE_RATES,
  LOCAL_GROUP,
} from './rates.js';

// Grams of CO₂e per passenger-km (per vehicle-km for a car), for planning without a fare table.
const DEFAULT_CO2_GRAMS_PER_KM = { train: 30, metro: 57, tram: 57, bus: 104, ferry: 104, car: 190 };

const modelsByFeed = new WeakMap();

export function getCo2GramsPerKm(fareTable, mode) {
  return (fareTable?.co2GramsPerKm ?? DEFAULT_CO2_GRAMS_PER_KM)[mode];
}

export function findOperator(feed, fareTable, route) {
  const agencyId = feed.agencies[route.agencyIndex].id;
  return fareTable?.operators.find(({ agencyIds }) => agencyIds.includes(agencyId));
}

/** `maxSavings[group]` is the most that a rate of that group saves on the next boarding. */
function createCostModel(ratesByRoute) {
  const maxSavings = [0];
  for (const { group, baseCost } of ratesByRoute.flat()) {
    while (maxSavings.length <= group) maxSavings.push(0);
    if (group > 0 && baseCost < Infinity) maxSavings[group] = Math.max(maxSavings[group], baseCost);
  }
  return { ratesByRoute, maxSavings, groupCount: maxSavings.length };
}

function assignRailGroups(operators) {
  const firstGroups = new Map();
  let nextGroup = FIRST_RAIL_GROUP;
  for (const operator of operators) {
    firstGroups.set(operator, nextGroup);
    nextGroup += createOperatorRates(operator, 'train').length;
  }
  return firstGroups;
}

function createPriceModel(feed, fareTable) {
  const firstRailGroups = assignRailGroups(fareTable?.operators ?? []);

  function createRouteRates(route) {
    const operator = findOperator(feed, fareTable, route);
    if (!operator) return [];
    const isRouteLine = (line) => line === route.id || line === route.name;
    if (operator.freeLines.some(isRouteLine)) return FREE_RATES;

    const supplement = operator.supplements.find(({ line }) => isRouteLine(line))?.cents ?? 0;
    const mode = route.isReplacementBus ? 'train' : route.mode;
    const rates = createOperatorRates(operator, mode, firstRailGroups.get(operator));
    return rates.map((rate) => createRate({ ...rate, supplement }));
  }

  return createCostModel(feed.routes.map(createRouteRates));
}

/**
 * A chain of local rides pays the base fare of its first ride, which a mirrored search meets last.
 * So there a chain starts at the lowest base fare, and pays the remainder where it ends.
 */
function mirrorPriceModel({ ratesByRoute, maxSavings }) {
  const localRates = ratesByRoute.flat().filter((rate) => rate.group === LOCAL_GROUP);
  const highestBase = maxSavings[LOCAL_GROUP];
  const lowestBase = localRates.reduce((low, rate) => Math.min(low, rate.baseCost), highestBase);

  function mirrorRate(rate) {
    if (rate.group !== LOCAL_GROUP) return rate;
    const baseCost = rate.baseCost < Infinity ? lowestBase : Infinity;
    const exitCost = Math.min(rate.baseCost, highestBase) - lowestBase;
    return createRate({ ...rate, baseCost, exitCost });
  }

  return createCostModel(ratesByRoute.map((rates) => rates.map(mirrorRate)));
}

function createCo2Model(feed, fareTable) {
  return createCostModel(
    feed.routes.map(({ mode }) => [
      createRate({ costPerMeter: getCo2GramsPerKm(fareTable, mode) / 1000 }),
    ]),
  );
}

/** Returns `{ price, mirroredPrice, co2 }`, cached for the latest `fareTable` (or null). */
export function getCostModels(feed, fareTable) {
  const cached = modelsByFeed.get(feed);
  if (cached && cached.fareTable === fareTable) return cached.models;
  const price = createPriceModel(feed, fareTable);
  const models = {
    price,
    mirroredPrice: mirrorPriceModel(price),
    co2: createCo2Model(feed, fareTable),
  };
  modelsByFeed.set(feed, { fareTable, models });
  return models;
}
