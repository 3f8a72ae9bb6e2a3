import { JOBS } from '@perron/server/jobs/scheduler';

/** Runs every job once, in order, without waiting for its schedule. */
export async function runJobs(context) {
  for (const job of JOBS) await job.run(context);
}
