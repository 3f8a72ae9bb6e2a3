import { parseArgs } from 'node:util';
import { OperatorError } from '../OperatorError.js';
import { importSwipeArea } from '../services/swipe/areaImport.js';
import { readJsonFile } from './readJsonFile.js';
import { runCommand } from './runCommand.js';

const USAGE =
  'Usage: npm run import:swipe-area -- FILE.geojson [--name Limburg] [--operator arriva]';

await runCommand(async (context) => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      name: { type: 'string', default: 'Limburg' },
      operator: { type: 'string', default: 'arriva' },
    },
  });
  if (positionals.length !== 1) throw new OperatorError(USAGE);

  const { name, operator: operatorId } = values;
  const geometry = await importSwipeArea(context, await readJsonFile(positionals[0]), {
    name,
    operatorId,
  });
  const pointCount = geometry.coordinates.flat(Infinity).length / 2;
  console.log(
    `Imported swipe area ${name} for operator ${operatorId}: ${pointCount} border points.`,
  );
});
