// A mode mask has one bit for each of TRANSIT_MODES.
import { TRANSIT_MODES } from '@perron/rules/journeys';

export function getModeMask(modes) {
  return modes.reduce((mask, mode) => mask | (1 << TRANSIT_MODES.indexOf(mode)), 0);
}

export function listModes(modeMask) {
  return TRANSIT_MODES.filter((_mode, bit) => modeMask & (1 << bit));
}
