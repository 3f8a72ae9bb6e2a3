import { groupByKey } from '../../collections/groupByKey.js';
import { listVehicleRules } from '../../timetable/transferRules.js';

/** Describes `call` as the end of a change. A trip that a rule names is alone in its pattern. */
export function getCallEnd(network, call) {
  const pattern = network.callPatterns[call];
  return {
    stop: network.callStops[call],
    route: network.patternRoutes[pattern],
    trip: network.runTrips[network.runStarts[pattern]],
  };
}

function groupCallsByStop(stopCount, callStops, access) {
  return groupByKey(stopCount, (visit) => {
    for (let call = 0; call < callStops.length; call++) {
      if (access[call]) visit(callStops[call], call);
    }
  });
}

function markCallsWithRules({ feed, footpaths }, columns, ruleSide, adjacency) {
  const isRuledStop = new Uint8Array(feed.stops.count);
  adjacency.footpaths.forEach((footpath, edge) => {
    if (footpaths.hasVehicleRules[footpath]) isRuledStop[adjacency.stops[edge]] = 1;
  });
  const callHasRules = new Uint8Array(columns.callStops.length);
  columns.callStops.forEach((stop, call) => {
    if (!isRuledStop[stop]) return;
    callHasRules[call] = listVehicleRules(feed, ruleSide, getCallEnd(columns, call)).length > 0;
  });
  return callHasRules;
}

/** Completes `columns` with their indexes. One literal gives every network the same hidden class. */
export function indexNetwork(timetable, columns) {
  const { feed, footpaths, transferRules } = timetable;
  const isForward = columns.sign > 0;
  const stopCount = feed.stops.count;
  const patternCount = columns.patternRoutes.length;
  const alightRuleSide = isForward ? transferRules.from : transferRules.to;
  const edgesIn = isForward ? footpaths.incoming : footpaths.outgoing;
  return {
    sign: columns.sign,
    origin: columns.origin,
    plannedOffsets: columns.plannedOffsets,
    liveOffsets: columns.liveOffsets,

    patternCount,
    patternRoutes: columns.patternRoutes,
    patternAccessible: columns.patternAccessible,
    callStarts: columns.callStarts,
    runStarts: columns.runStarts,
    continuations: columns.continuations,
    nextPatterns: groupByKey(patternCount, (visit) =>
      columns.continuations.forEach(([from, to]) => visit(from, to)),
    ),
    previousPatterns: groupByKey(patternCount, (visit) =>
      columns.continuations.forEach(([from, to]) => visit(to, from)),
    ),

    callPatterns: columns.callPatterns,
    callStops: columns.callStops,
    callMeters: columns.callMeters,
    callMinSeconds: columns.callMinSeconds,
    boardAccess: columns.boardAccess,
    alightAccess: columns.alightAccess,
    callHasRules: markCallsWithRules(timetable, columns, alightRuleSide, edgesIn),

    runTrips: columns.runTrips,
    runDays: columns.runDays,
    runLiveTrips: columns.runLiveTrips,
    runStartTimes: columns.runStartTimes,
    runBoardStarts: columns.runBoardStarts,
    runAlightStarts: columns.runAlightStarts,

    stopCount,
    boardCallsByStop: groupCallsByStop(stopCount, columns.callStops, columns.boardAccess),
    alightCallsByStop: groupCallsByStop(stopCount, columns.callStops, columns.alightAccess),
    edgesOut: isForward ? footpaths.outgoing : footpaths.incoming,
    edgesIn,
    alightRuleSide,
    boardRuleSide: isForward ? transferRules.to : transferRules.from,
  };
}
