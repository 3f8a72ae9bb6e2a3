import { availableParallelism } from 'node:os';
import { z } from 'zod';
import { createListSchema, httpUrlSchema } from './schemas.js';

const MAX_DEFAULT_THREAD_COUNT = 4;
// One core stays free for the thread that serves payments and tickets.
const defaultThreadCount = Math.min(
  MAX_DEFAULT_THREAD_COUNT,
  Math.max(1, availableParallelism() - 1),
);

export const planningSettings = {
  SEARCH_THREADS: z.coerce.number().int().min(1).default(defaultThreadCount),
  SEARCH_QUEUE_LENGTH: z.coerce.number().int().min(0).default(64),
};

export const planningAdapterSettings = {
  TIMETABLE_SOURCE: z.string().optional(),
  REALTIME_URLS: createListSchema(httpUrlSchema),
};
