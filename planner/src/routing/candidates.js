import { getCostModels } from '../fares/costModels.js';
import { listRides, listRidesWithBestChanges } from './changePoints.js';
import { findCheapestPath, findGreenestPath } from './cost/lowestCostPath.js';
import { createItinerary, createWalkItinerary } from './itineraries.js';
import { getCo2Score } from './limits.js';
import { findTimeProfile } from './time/timeProfile.js';

const getPrice = (itinerary) => itinerary.priceCents ?? Infinity;
const getCo2 = (itinerary) => itinerary.co2Grams;
const getScore = (itinerary) => getCo2Score(itinerary.co2Grams, itinerary.transfers);

function createWalkCandidate(engine, request, { startTime }) {
  const itinerary = createWalkItinerary(engine, request);
  if (!itinerary) return null;
  const arrival = startTime + itinerary.arrival - itinerary.departure;
  return { departure: startTime, arrival, rideCount: 0, itinerary };
}

/** Returns `{ candidates, walk, nextPaths, maxDuration }`: what `selectCandidates` chooses from. */
export function findCandidates(engine, request, space) {
  const walk = createWalkCandidate(engine, request, space);
  const profile = findTimeProfile(space);
  if (!profile) return { candidates: [], walk, nextPaths: [], maxDuration: 0 };
  const { paths, nextPaths, corridor } = profile;

  function createCandidate(path, rides = listRidesWithBestChanges(space, path)) {
    const { departure, arrival, rideCount } = path;
    const itinerary = createItinerary(engine, request, space.network, rides);
    return { departure, arrival, rideCount, itinerary };
  }

  const walkSeconds = walk ? walk.arrival - walk.departure : Infinity;
  const candidates = paths
    .filter((path) => path.arrival - path.departure < walkSeconds)
    .map((path) => createCandidate(path));

  function getLowestKnown(getValue) {
    const isInBounds = ({ departure, arrival }) => arrival - departure <= corridor.maxDuration;
    return Math.min(...candidates.filter(isInBounds).map(({ itinerary }) => getValue(itinerary)));
  }

  /** Adds `path`, with its changes at the best stops unless that would raise its cost. */
  function addCostPath(path, getCost) {
    if (!path) return;
    const candidate = createCandidate(path);
    const keepsCost = getCost(candidate.itinerary) <= path.cost;
    candidates.push(keepsCost ? candidate : createCandidate(path, listRides(path)));
  }

  // No ride is cheaper or greener than walking all the way.
  if (!walk) {
    const models = getCostModels(engine.timetable.feed, engine.fareTable);
    const priceModel = space.network.sign > 0 ? models.price : models.mirroredPrice;
    addCostPath(findCheapestPath(corridor, priceModel, getLowestKnown(getPrice)), getPrice);
    addCostPath(findGreenestPath(corridor, models.co2, getLowestKnown(getScore)), getCo2);
  }
  return { candidates, walk, nextPaths, maxDuration: corridor.maxDuration };
}
