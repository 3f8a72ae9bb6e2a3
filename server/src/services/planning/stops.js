import { getEpochSeconds } from '@perron/planner/journeys/instants';
import { getDepartureBoard } from '@perron/planner/stops/departures';
import { ApiError } from '../../ApiError.js';

export function findNearbyStops({ planning }, query) {
  return planning.runOnWorker('findNearbyStops', query);
}

export function getStopDepartures({ planning, clock }, stopId) {
  const board = getDepartureBoard(planning.getNetwork(), stopId, getEpochSeconds(clock.now()));
  if (board === null) throw new ApiError('stop_not_found');
  return board;
}
