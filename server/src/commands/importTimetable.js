import { parseArgs } from 'node:util';
import { createZipSource } from '../adapters/timetableSource.js';
import { OperatorError } from '../OperatorError.js';
import { importTimetable } from '../services/planning/timetableImport.js';
import { formatFeedSummary, withProgressBar } from './importReport.js';
import { runCommand } from './runCommand.js';

await runCommand(async (context) => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { force: { type: 'boolean' } },
  });
  if (positionals.length !== 1) {
    throw new OperatorError('Usage: npm run import:timetable -- FILE-or-URL [--force]');
  }
  const source = createZipSource(positionals[0]);
  const summary = await withProgressBar((onProgress) =>
    importTimetable(context, source, { force: values.force, onProgress }),
  );
  console.log(summary ? formatFeedSummary(summary) : 'This timetable is already current.');
});
