import { z } from 'zod';
import { httpUrlSchema } from './schemas.js';

const MIN_SECRET_LENGTH = 32;

export const databaseSettings = {
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
};

export const httpSettings = {
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/$/, '')),
  SIGNING_SECRET: z.string().min(MIN_SECRET_LENGTH),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  MAX_BUSY_MS: z.coerce.number().int().positive().default(1000),
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(1200),
  SIGN_IN_REQUESTS_PER_HOUR: z.coerce.number().int().positive().default(100),
};

export const mailAdapterSettings = {
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
};
