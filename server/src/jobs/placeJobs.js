export const placeJobs = [];
