import { EVERY_10_SECONDS, EVERY_MINUTE } from './schedules.js';

export const placeJobs = [
  {
    name: 'refresh-streets',
    schedule: EVERY_MINUTE,
    run: (context) => context.geography.refresh(),
  },
  {
    name: 'refresh-shared-transport',
    schedule: EVERY_10_SECONDS,
    // Not awaited, so that a slow provider does not hold back the next poll of the others.
    run: (context) => context.sharedTransport.refreshInBackground(),
  },
];
