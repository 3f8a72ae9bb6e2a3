import { z } from 'zod';

const STATION_CODE_PREFIX = 'NL:S:';

const registerValue = z
  .union([z.boolean(), z.enum(['true', 'false', 'partial', 'unknown'])])
  .nullish()
  .transform((value) => String(value ?? 'unknown'));

/** Entries of the national stop register (Centraal Halte Bestand). Other keys are ignored. */
export const stationRegisterSchema = z
  .array(
    z.object({
      stopplacecode: z.string().trim().startsWith(STATION_CODE_PREFIX),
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
    stationCode: stopplacecode.slice(STATION_CODE_PREFIX.length),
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
