import { databaseSettings, httpSettings, mailAdapterSettings } from './coreSettings.js';
import { paymentAdapterSettings, paymentSettings } from './paymentSettings.js';
import { planningAdapterSettings, planningSettings } from './planningSettings.js';
import { sharedSettings } from './sharedSettings.js';
import { supportSettings } from './supportSettings.js';

/** The settings that `createServer` reads, whichever adapters it is given. */
export const serverSettings = {
  ...databaseSettings,
  ...httpSettings,
  ...planningSettings,
  ...sharedSettings,
  ...paymentSettings,
  ...supportSettings,
};

/** The settings that only the SMTP, PayPal and feed adapters read. */
export const adapterSettings = {
  ...mailAdapterSettings,
  ...planningAdapterSettings,
  ...paymentAdapterSettings,
};
