export const planningJobs = [];
