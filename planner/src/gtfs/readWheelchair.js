import { WHEELCHAIR } from './constants.js';
import { parseInteger } from './fields.js';

/** An invalid value counts as unknown, which never passes the wheelchair filter. */
export function readWheelchair(row, column) {
  const value = parseInteger(row.get(column), WHEELCHAIR.unknown, WHEELCHAIR.no);
  if (!Number.isNaN(value)) return value;
  row.countRepair(`invalid ${column}, read as unknown`);
  return WHEELCHAIR.unknown;
}
