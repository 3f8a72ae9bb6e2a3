import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { accessibilityTableSchema } from '@perron/planner/accessibility/accessibilityTable';
import { fareTableSchema } from '@perron/planner/fares/fareTableSchema';
import { FeedError } from '@perron/planner/gtfs/FeedError';
import { summarizeFeed } from '@perron/planner/gtfs/feedSummary';
import { readGtfsFeed } from '@perron/planner/gtfs/readGtfsFeed';
import { getEpochSeconds } from '@perron/planner/journeys/instants';
import { planJourneys } from '@perron/planner/journeys/planJourneys';
import { createWalkRouter } from '@perron/planner/streets/walkRouter';
import { buildTimetable } from '@perron/planner/timetable/buildTimetable';
import { journeyQuerySchema } from '@perron/rules/journeyQuery';
import { systemClock } from '../adapters/systemClock.js';
import { runMain } from '../lifecycle.js';
import { toApiError } from '../middlewares/handleErrors.js';
import { OperatorError } from '../OperatorError.js';
import { formatFeedSummary, withProgressBar } from './importReport.js';
import { parseFileContent, readJsonFile } from './readJsonFile.js';

const USAGE = `Usage: npm run -s plan -- FEED.zip [--fares FILE] [--accessibility FILE]
Reads one JourneyQuery as JSON per line of standard input, and writes one answer per line.`;

async function readTable(filePath, schema) {
  return filePath && parseFileContent(filePath, await readJsonFile(filePath), schema);
}

async function readFeed(zipPath) {
  try {
    return await withProgressBar((onProgress) => readGtfsFeed(zipPath, { onProgress }));
  } catch (error) {
    if (error instanceof FeedError) throw new OperatorError(`Timetable refused: ${error.message}`);
    throw error;
  }
}

async function loadNetwork(zipPath, options) {
  const fareTable = (await readTable(options.fares, fareTableSchema)) ?? null;
  const accessibilityTable = await readTable(options.accessibility, accessibilityTableSchema);
  const feed = await readFeed(zipPath);
  console.error(formatFeedSummary(summarizeFeed(feed)));
  const walkRouter = createWalkRouter();
  const timetable = buildTimetable(feed, { accessibilityTable, walkRouter });
  return { timetable, fareTable, walkRouter, liveState: null };
}

function answerLine(network, line) {
  let body;
  try {
    body = JSON.parse(line);
  } catch (error) {
    return { error: { code: 'invalid_request', details: { message: error.message } } };
  }
  const query = journeyQuerySchema.safeParse(body);
  if (query.success) return planJourneys(network, query.data, getEpochSeconds(systemClock.now()));
  const { code, details } = toApiError(query.error);
  return { error: { code, details } };
}

await runMain(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { fares: { type: 'string' }, accessibility: { type: 'string' } },
  });
  if (positionals.length !== 1) throw new OperatorError(USAGE);
  const network = await loadNetwork(positionals[0], values);

  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    if (line.trim() === '') continue;
    const startedAt = performance.now();
    const answer = answerLine(network, line.trim());
    const tookMs = Number((performance.now() - startedAt).toFixed(2));
    console.log(JSON.stringify({ ...answer, tookMs }));
  }
});
