import { availableParallelism } from 'node:os';
import { z } from 'zod';
import { httpUrlSchema } from './coreSettings.js';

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
  REALTIME_URLS: z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(httpUrlSchema))
    .default([]),
};
