import { parseArgs } from 'node:util';
import { accessibilityTableSchema } from '@perron/planner/accessibility/accessibilityTable';
import {
  mergeStationRegister,
  stationRegisterSchema,
} from '@perron/planner/accessibility/stationRegister';
import { OperatorError } from '../OperatorError.js';
import {
  getAccessibilityTable,
  saveAccessibilityTable,
} from '../services/planning/accessibilityTables.js';
import { rebuildTimetable } from '../services/planning/timetableImport.js';
import { parseFileContent, readJsonFile } from './readJsonFile.js';
import { runCommand } from './runCommand.js';

/** A JSON object is a whole table. An array holds register entries, to merge into the current. */
async function readTable(context, filePath) {
  const content = await readJsonFile(filePath);
  if (!Array.isArray(content)) return parseFileContent(filePath, content, accessibilityTableSchema);
  const register = parseFileContent(filePath, content, stationRegisterSchema);
  return mergeStationRegister(await getAccessibilityTable(context), register);
}

await runCommand(async (context) => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) {
    throw new OperatorError('Usage: npm run import:accessibility -- FILE');
  }
  const table = await readTable(context, positionals[0]);
  await saveAccessibilityTable(context, table);
  await rebuildTimetable(context);

  const { stops, vehicles } = table;
  const accessibleCount = stops.filter((stop) => stop.accessible).length;
  const assistedCount = stops.filter((stop) => stop.needsAssistance).length;
  console.log(
    `Accessibility table: ${stops.length} stops (${accessibleCount} accessible, ` +
      `${assistedCount} with assistance), ${vehicles.length} vehicle rules.`,
  );
});
