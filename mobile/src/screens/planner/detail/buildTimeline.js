import { isRide } from '@perron/rules/journeys';

function createDepartureItem(leg) {
  const { fromStop, plannedDepartAt, departAt, platform, plannedPlatform } = leg;
  return {
    type: 'stop',
    leg,
    place: fromStop,
    plannedAt: plannedDepartAt,
    expectedAt: departAt,
    platform,
    plannedPlatform,
  };
}

function createArrivalItem(leg) {
  return {
    type: 'stop',
    leg,
    place: leg.toStop,
    plannedAt: leg.plannedArriveAt,
    expectedAt: leg.arriveAt,
    platform: leg.arrivalPlatform,
    plannedPlatform: leg.plannedArrivalPlatform,
  };
}

function createLegItems(leg, previousLeg, nextLeg) {
  if (isRide(leg)) {
    return [
      previousLeg &&
        isRide(previousLeg) && {
          type: 'transfer',
          nextRide: leg,
          railMode: leg.staySeated ? leg.mode : 'walk',
        },
      createDepartureItem(leg),
      { type: 'ride', leg, railMode: leg.mode },
      createArrivalItem(leg),
    ];
  }
  return [
    !previousLeg && createDepartureItem(leg),
    { type: 'transfer', walk: leg, nextRide: nextLeg, railMode: 'walk' },
    !nextLeg && createArrivalItem(leg),
  ];
}

/** Returns `stop` items that alternate with `ride` or `transfer` items, in travel order. */
export function buildTimeline(legs) {
  return legs
    .flatMap((leg, index) => createLegItems(leg, legs[index - 1], legs[index + 1]))
    .filter(Boolean);
}
