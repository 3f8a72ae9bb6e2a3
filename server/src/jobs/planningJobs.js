import { runNightlyRefresh } from '../services/planning/nightlyRefresh.js';

export const planningJobs = [
  { name: 'download-timetable', schedule: '* * * * *', run: runNightlyRefresh },
  {
    name: 'load-imports',
    schedule: '*/10 * * * * *',
    run: (context) => context.planning.refreshImports(),
  },
  {
    name: 'poll-live-feeds',
    schedule: '*/20 * * * * *',
    run: (context) => context.planning.refreshLiveState(),
  },
];
