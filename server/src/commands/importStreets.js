import { parseArgs } from 'node:util';
import cliProgress from 'cli-progress';
import { OsmFileError } from '@perron/planner/osm/osmFile';
import { OperatorError } from '../OperatorError.js';
import { importStreets } from '../services/places/streetSnapshots.js';
import { rebuildTimetable } from '../services/planning/timetableImport.js';
import { runCommand } from './runCommand.js';

async function importWithProgressBar(context, path) {
  const bar = new cliProgress.SingleBar(
    { format: '{bar} {percentage}% {duration_formatted} {stage}', clearOnComplete: true },
    cliProgress.Presets.shades_classic,
  );
  bar.start(1, 0, { stage: '' });
  try {
    const onProgress = ({ fraction, stage }) => bar.update(fraction, { stage });
    return await importStreets(context, path, { onProgress });
  } catch (error) {
    throw error instanceof OsmFileError ? new OperatorError(error.message) : error;
  } finally {
    bar.stop();
  }
}

function formatSummary(summary) {
  const counts = {
    junctions: summary.vertexCount,
    'street sections': summary.edgeCount,
    'named streets': summary.streetCount,
    towns: summary.townCount,
    landmarks: summary.landmarkCount,
    postcodes: summary.postcodeCount,
    bytes: summary.byteCount,
  };
  return Object.entries(counts)
    .map(([unit, count]) => `${count.toLocaleString('en')} ${unit}`)
    .join(', ');
}

await runCommand(async (context) => {
  const { positionals } = parseArgs({ strict: false });
  if (positionals.length !== 1)
    throw new OperatorError('Usage: npm run import:streets -- FILE.osm.pbf');
  console.log(`Streets: ${formatSummary(await importWithProgressBar(context, positionals[0]))}`);
  console.log('Recomputing the walks between stops…');
  await rebuildTimetable(context);
  console.log('Done. Running servers load the streets within a minute.');
});
