import { getEpochSeconds } from '@perron/planner/journeys/instants';
import { reopenJourney } from '@perron/planner/journeys/reopenJourney';
import { ApiError } from '../../ApiError.js';
import { signJourney, verifyJourneyId } from './journeyIds.js';

export async function searchJourneys(context, query) {
  const result = await context.planning.runOnWorker('runSearch', query);
  return { ...result, journeys: result.journeys.map((journey) => signJourney(context, journey)) };
}

/** Returns the live, freshly priced Journey. It needs no search, so it never waits for a worker. */
export async function getJourney(context, id) {
  const { planning, clock } = context;
  const reference = verifyJourneyId(context, id);
  await planning.refreshFareTable();
  const journey = reopenJourney(planning.getNetwork(), reference, getEpochSeconds(clock.now()));
  if (journey === null) throw new ApiError('journey_not_found');
  return { ...journey, id };
}
