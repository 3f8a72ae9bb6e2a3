import cron from 'node-cron';
import { DUTCH_TIME_ZONE } from '@perron/rules/dutchTime';
import { accountJobs } from './accountJobs.js';
import { orderJobs } from './orderJobs.js';
import { placeJobs } from './placeJobs.js';
import { planningJobs } from './planningJobs.js';
import { supportJobs } from './supportJobs.js';
import { swipeJobs } from './swipeJobs.js';

/** Each job is `{ name, schedule, run(context) }`: a sweep that any server may run at any time. */
export const JOBS = [
  ...planningJobs,
  ...placeJobs,
  ...accountJobs,
  ...swipeJobs,
  ...orderJobs,
  ...supportJobs,
];

export function startScheduler(context) {
  const activeRuns = new Map();

  async function runJob(job) {
    if (activeRuns.has(job)) return;
    try {
      activeRuns.set(job, job.run(context));
      await activeRuns.get(job);
    } catch (error) {
      context.logger.error({ err: error, job: job.name }, 'Job failed');
    } finally {
      activeRuns.delete(job);
    }
  }

  const tasks = JOBS.map((job) =>
    cron.schedule(job.schedule, () => runJob(job), {
      name: job.name,
      timezone: DUTCH_TIME_ZONE,
      // The next sweep covers a missed one.
      suppressMissedWarning: true,
    }),
  );

  return {
    async close() {
      await Promise.all(tasks.map((task) => task.destroy()));
      await Promise.allSettled(activeRuns.values());
    },
  };
}
