import {
  accessibilityTableSchema,
  EMPTY_ACCESSIBILITY_TABLE,
} from '@perron/planner/accessibility/accessibilityTable';
import { findLatestTable, saveTableVersion } from './tableVersions.js';

export async function getAccessibilityTable(context) {
  return (await findLatestTable(context, 'accessibility'))?.content ?? EMPTY_ACCESSIBILITY_TABLE;
}

/** The table takes effect at the next import or rebuild of the timetable. */
export function saveAccessibilityTable(context, table) {
  return saveTableVersion(context, 'accessibility', accessibilityTableSchema.parse(table));
}
