import { Piscina } from 'piscina';
import { ApiError } from '../../ApiError.js';

const WORKER_URL = new URL('../../workers/searchWorker.js', import.meta.url).href;
// The app has given up long before, and aborting frees the thread.
const TASK_TIMEOUT_MS = 30_000;
// Ample for a search. Under V8's higher defaults, every thread would hold more garbage.
const HEAP_LIMITS = { maxOldGenerationSizeMb: 1024, maxYoungGenerationSizeMb: 24 };
const RETRY_AFTER_SECONDS = 1;

function createBusyError() {
  return new ApiError('planner_busy', { retryAfterSeconds: RETRY_AFTER_SECONDS });
}

export function createSearchPool({ searchThreads, searchQueueLength }) {
  const pool = new Piscina({
    filename: WORKER_URL,
    minThreads: searchThreads,
    maxThreads: searchThreads,
    resourceLimits: HEAP_LIMITS,
  });
  let pendingTaskCount = 0;

  return {
    /** Runs the worker's export `name`. Throws planner_busy at once if the queue is full. */
    async runTask(name, task) {
      if (pendingTaskCount >= searchThreads + searchQueueLength) throw createBusyError();
      pendingTaskCount += 1;
      try {
        return await pool.run(task, { name, signal: AbortSignal.timeout(TASK_TIMEOUT_MS) });
      } catch (error) {
        throw error.name === 'AbortError' ? createBusyError() : error;
      } finally {
        pendingTaskCount -= 1;
      }
    },

    /** Submits one task per thread. A thread that gets none prepares on its next search. */
    async prepareThreads(task) {
      const runTask = () => pool.run(task, { name: 'prepareNetwork' });
      await Promise.all(Array.from({ length: searchThreads }, runTask));
    },

    close: () => pool.destroy(),
  };
}
