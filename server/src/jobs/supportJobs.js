export const supportJobs = [];
