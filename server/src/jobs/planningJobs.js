import { runNightlyRefresh } from '../services/planning/nightlyRefresh.js';
import { EVERY_10_SECONDS, EVERY_20_SECONDS, EVERY_MINUTE } from './schedules.js';

export const planningJobs = [
  { name: 'download-timetable', schedule: EVERY_MINUTE, run: runNightlyRefresh },
  {
    name: 'load-imports',
    schedule: EVERY_10_SECONDS,
    run: (context) => context.planning.refreshImports(),
  },
  {
    name: 'poll-live-feeds',
    schedule: EVERY_20_SECONDS,
    run: (context) => context.planning.refreshLiveState(),
  },
];
