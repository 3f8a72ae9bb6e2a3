import { parseArgs } from 'node:util';
import { fareTableSchema } from '@perron/planner/fares/fareTableSchema';
import { OperatorError } from '../OperatorError.js';
import { saveFareTable } from '../services/planning/fareTables.js';
import { parseFileContent, readJsonFile } from './readJsonFile.js';
import { runCommand } from './runCommand.js';

await runCommand(async (context) => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) throw new OperatorError('Usage: npm run import:fares -- FILE');
  const [filePath] = positionals;
  const fareTable = parseFileContent(filePath, await readJsonFile(filePath), fareTableSchema);
  await saveFareTable(context, fareTable);
  const operatorNames = fareTable.operators.map((operator) => operator.name).join(', ');
  console.log(`Fare table ${fareTable.version} is current, with tariffs for ${operatorNames}.`);
});
