import { z } from 'zod';

// `NL:S:`, or another country's prefix for a station across the border.
const STATION_CODE_PREFIX = /^[A-Z]{1,3}:S:(?=.)/;

const registerValue = z
  .union([z.boolean(), z.enum(['true', 'false', 'partial', 'unknown'])])
  .nullish()
  .transform((value) => String(value ?? 'unknown'));

/** Entries of the national stop register (Centraal Halte Bestand). Other keys are ignored. */
export const stationRegisterSchema = z
  .array(
    z.object({
      stopplacecode: z.string().trim().regex(STATION_CODE_PREFIX),
      stopplacestatus: z.string().trim().nullish(),
      accessibility: z
        .object({
          wheelchairaccess: registerValue,
          stepfreeaccess: registerValue,
          levelaccessintovehicle: registerValue,
        })
        .nullish(),
    }),
  )
  .min(1);

function hasKnownAccess({ stopplacestatus, accessibility }) {
  const isKnown = Boolean(accessibility) && accessibility.wheelchairaccess !== 'unknown';
  return isKnown && stopplacestatus !== 'expired';
}

function convertEntry({ stopplacecode, accessibility }) {
  // "partial" does not say which platforms are step-free, so it cannot pass.
  const hasSteps = ['false', 'partial'].includes(accessibility.stepfreeaccess);
  const accessible = accessibility.wheelchairaccess === 'true' && !hasSteps;
  return {
    stationCode: stopplacecode.replace(STATION_CODE_PREFIX, ''),
    accessible,
    needsAssistance: accessible && accessibility.levelaccessintovehicle !== 'true',
  };
}

/** Returns `table` with its entries by station code replaced by those of `register`. */
export function mergeStationRegister(table, register) {
  const entriesByStopId = table.stops.filter((entry) => entry.stopId !== undefined);
  const entriesByCode = register.filter(hasKnownAccess).map(convertEntry);
  return { ...table, stops: [...entriesByStopId, ...entriesByCode] };
}
