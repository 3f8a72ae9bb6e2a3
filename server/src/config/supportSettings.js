import { z } from 'zod';

export const supportSettings = {
  SUPPORT_PHONE: z.e164(),
};
