import { fareTableSchema } from '@perron/planner/fares/fareTableSchema';
import { ApiError } from '../../ApiError.js';
import { saveTableVersion } from './tableVersions.js';

/** Returns the current fare table, checked against the database on every call. */
export async function getFareTable(context) {
  const fareTable = await context.planning.refreshFareTable();
  if (fareTable === null) throw new ApiError('service_unavailable');
  return fareTable;
}

export function saveFareTable(context, fareTable) {
  return saveTableVersion(context, 'fares', fareTableSchema.parse(fareTable));
}
