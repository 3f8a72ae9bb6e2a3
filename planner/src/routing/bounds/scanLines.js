// The first half of a lower-bound round: carry the bounds at marked stops back along their lines.
import { getStaySeatedCost } from '../../fares/rates.js';

function lowerBoardingBound(pass, slot, cost) {
  if (cost > pass.maxCost || Math.fround(cost) >= pass.beforeBoarding[slot]) return;
  pass.beforeBoarding[slot] = cost;
  pass.improvedSlots.add(slot);
}

/** Scans from `startCall` back to the first call, and returns the bound on board there. */
function scanAtRate(pass, line, startCall, rate, seatedCost) {
  const { callDistances, afterAlighting, minAccess, ridesBeforeStops, maxRidesBefore } = pass;
  const { callStops, boardAccess, alightAccess, callStarts, lineStarts, stopCount } = pass.network;
  const { costPerMeter, baseCost, supplement } = rate;
  const groupOffset = rate.group * stopCount;
  const firstCall = callStarts[lineStarts[line]];
  // The bound for a traveller on board, measured from distance 0 of the line.
  let throughCost = seatedCost + costPerMeter * callDistances[startCall];

  for (let call = startCall; call >= firstCall; call--) {
    const stop = callStops[call];
    const distanceCost = costPerMeter * callDistances[call];
    if (ridesBeforeStops[stop] <= maxRidesBefore && boardAccess[call] >= minAccess) {
      const cost = throughCost - distanceCost + supplement;
      if (groupOffset > 0) lowerBoardingBound(pass, groupOffset + stop, cost);
      lowerBoardingBound(pass, stop, cost + baseCost);
    }
    const alightCost = Math.min(afterAlighting[stop], afterAlighting[groupOffset + stop]);
    if (alightCost + distanceCost < throughCost && alightAccess[call] >= minAccess) {
      throughCost = alightCost + distanceCost;
    }
  }
  return throughCost - costPerMeter * callDistances[firstCall];
}

function getLineRates({ ratesByRoute, network }, line) {
  return ratesByRoute[network.patternRoutes[network.lineStarts[line]]];
}

/** Carries `cost` at `nextRate` back into the lines whose vehicles continue as `nextLine`. */
function scanPreviousLines(pass, nextLine, nextRate, cost) {
  const { previousLines, callStarts, lineStarts } = pass.network;
  const { starts, values } = previousLines;
  for (let index = starts[nextLine]; index < starts[nextLine + 1]; index++) {
    const line = values[index];
    if (pass.ridesBeforeLines[line] > pass.maxRidesBefore || cost > pass.maxCost) continue;
    if (!pass.seatedCosts.has(line)) pass.seatedCosts.set(line, new Map());
    const costsByRate = pass.seatedCosts.get(line);
    const lastCall = callStarts[lineStarts[line] + 1] - 1;
    for (const rate of getLineRates(pass, line)) {
      const seatedCost = cost + getStaySeatedCost(nextRate, rate);
      if (Math.fround(seatedCost) >= (costsByRate.get(rate) ?? Infinity)) continue;
      costsByRate.set(rate, Math.fround(seatedCost));
      scanPreviousLines(pass, line, rate, scanAtRate(pass, line, lastCall, rate, seatedCost));
    }
  }
}

/** Notes for each line its last call at a marked stop, and clears the marks. */
function markLines(pass) {
  const { network, markedStops, lastMarkedCalls } = pass;
  const { starts, calls, lines } = network.alightCallsByStop;
  for (const stop of markedStops.takeAll()) {
    for (let index = starts[stop]; index < starts[stop + 1]; index++) {
      const line = lines[index];
      lastMarkedCalls[line] = Math.max(lastMarkedCalls[line], calls[index]);
    }
  }
}

export function scanLines(pass) {
  const { lastMarkedCalls, ridesBeforeLines, maxRidesBefore } = pass;
  lastMarkedCalls.fill(-1);
  markLines(pass);
  for (let line = 0; line < lastMarkedCalls.length; line++) {
    if (lastMarkedCalls[line] < 0 || ridesBeforeLines[line] > maxRidesBefore) continue;
    for (const rate of getLineRates(pass, line)) {
      const startCost = scanAtRate(pass, line, lastMarkedCalls[line], rate, Infinity);
      scanPreviousLines(pass, line, rate, startCost);
    }
  }
}
