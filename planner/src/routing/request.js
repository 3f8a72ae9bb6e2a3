import { TRANSIT_MODES } from '@perron/rules/journeys';
import { resolveEndpoint } from './endpoints.js';

/** Resolves the places and defaults of `query`. */
export function createRequest(engine, query) {
  const { outgoing, incoming } = engine.timetable.footpaths;
  const traveller = {
    wheelchair: query.wheelchair ?? false,
    minChangeMinutes: query.minChangeMinutes ?? null,
    modes: query.modes ?? TRANSIT_MODES,
  };
  return {
    origin: resolveEndpoint(engine, query.from, outgoing, traveller),
    destination: resolveEndpoint(engine, query.to, incoming, traveller),
    traveller,
    time: query.time,
    timeMode: query.timeMode ?? 'depart',
  };
}
