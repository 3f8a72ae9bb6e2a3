export const accountJobs = [];
