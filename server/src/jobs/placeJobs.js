export const placeJobs = [
  { name: 'refresh-streets', schedule: '* * * * *', run: (context) => context.geography.refresh() },
  {
    name: 'refresh-shared-transport',
    schedule: '*/10 * * * * *',
    // Not awaited, so that a slow provider does not hold back the next poll of the others.
    run: (context) => context.sharedTransport.refreshInBackground(),
  },
];
