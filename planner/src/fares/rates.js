// A rate is a linear tariff: `{ group, baseCost, costPerMeter, supplement }`. Consecutive rides in
// one group pay `baseCost` once. Pricing and the search both take the cheapest sequence of rates.

/** The group of rates that never carry over to the next ride. */
export const NO_GROUP = 0;
/** Bus, tram and metro of every operator. */
export const LOCAL_GROUP = 1;
export const FIRST_RAIL_GROUP = 2;
export const LOCAL_TRANSFER_WINDOW_SECONDS = 35 * 60;

/** Covers the floating-point noise between equal costs that were summed in another order. */
export const COST_EPSILON = 1e-6;

const LOCAL_MODES = ['bus', 'tram', 'metro'];

/** Rounds half up, also where noise leaves a sum just below the half. */
export function roundCost(cost) {
  return Math.round(cost + COST_EPSILON);
}

/** `exitCost` is due on leaving the group after this rate. Only mirrored models have one. */
export function createRate(fields) {
  const { group = NO_GROUP, baseCost = 0, costPerMeter = 0, supplement = 0, exitCost = 0 } = fields;
  return { group, baseCost, costPerMeter, supplement, exitCost };
}

// A free ride carries a paid local base fare over to the next ride, but cannot start one.
export const FREE_RATES = [createRate({}), createRate({ group: LOCAL_GROUP, baseCost: Infinity })];

/**
 * A scale that falls with distance is concave, so it equals the minimum of its bands extended to
 * whole lines. Each band becomes a rate in its own group, numbered from `firstGroup`.
 */
function createRailRates(tariff, firstGroup) {
  const bands = tariff.scale ?? [{ fromKm: 0, centsPerKm: tariff.centsPerKm }];
  let baseCost = tariff.baseCents;
  return bands.map(({ fromKm, centsPerKm }, index) => {
    if (index > 0) baseCost += fromKm * (bands[index - 1].centsPerKm - centsPerKm);
    return createRate({ group: firstGroup + index, baseCost, costPerMeter: centsPerKm / 1000 });
  });
}

/** Returns the rates of `operator` for `mode`, or an empty array when it has no such tariff. */
export function createOperatorRates(operator, mode, firstRailGroup = FIRST_RAIL_GROUP) {
  const tariff = operator.tariffs.find(({ modes }) => modes.includes(mode));
  if (!tariff) return [];
  if (mode === 'train') return createRailRates(tariff, firstRailGroup);
  const group = LOCAL_MODES.includes(mode) ? LOCAL_GROUP : NO_GROUP;
  return [
    createRate({ group, baseCost: tariff.baseCents, costPerMeter: tariff.centsPerKm / 1000 }),
  ];
}

function getBaseCost(rate, previousRate, isExpired) {
  if (previousRate === null) return rate.baseCost;
  const staysInGroup = rate.group !== NO_GROUP && rate.group === previousRate.group && !isExpired;
  return staysInGroup ? 0 : previousRate.exitCost + rate.baseCost;
}

/** Returns the fixed cost of boarding at `rate`. `previousRate` is null for the first ride. */
export function getBoardingCost(rate, previousRate, isLocalWindowExpired) {
  const isExpired = rate.group === LOCAL_GROUP && isLocalWindowExpired;
  return getBaseCost(rate, previousRate, isExpired) + rate.supplement;
}

/** Returns the fixed cost of staying on a vehicle that continues as a trip at `rate`. */
export function getStaySeatedCost(rate, previousRate) {
  return getBaseCost(rate, previousRate, false) + getStaySeatedSupplement(rate, previousRate);
}

export function getStaySeatedSupplement(rate, previousRate) {
  return Math.max(0, rate.supplement - previousRate.supplement);
}
