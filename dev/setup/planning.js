import { Router } from 'express';
import { createZipSource } from '@perron/server/adapters/timetableSource';
import { formatFeedSummary, withProgressBar } from '@perron/server/commands/importReport';
import { importTimetable } from '@perron/server/services/planning/timetableImport';
import { createNetworkMap } from '../planning/networkMap.js';
import { seedSampleTables } from '../planning/sampleTables.js';
import { seedSampleTimetable } from '../planning/sampleTimetable.js';

async function importSource(context, source) {
  const summary = await withProgressBar((onProgress) =>
    importTimetable(context, source, { force: true, onProgress }),
  );
  if (summary) console.log(formatFeedSummary(summary));
}

/** Loads the feed at TIMETABLE_SOURCE, or else the sample network. */
export function setUpPlanning({ options }) {
  const location = options.environment?.TIMETABLE_SOURCE;
  const source = location ? createZipSource(location) : null;
  return {
    environment: { SEARCH_THREADS: '1' },
    feedSources: { timetable: source },
    router: Router().get('/dev/network', (req, res) => {
      res.json(createNetworkMap(req.context.planning.getTimetable()));
    }),
    async seed(context) {
      await seedSampleTables(context);
      await (source ? importSource(context, source) : seedSampleTimetable(context));
    },
  };
}
