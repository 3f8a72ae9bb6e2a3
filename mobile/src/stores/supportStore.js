import { DEFAULT_SUPPORT_HOURS } from '@perron/rules/supportHours';
import { createPersistedStore } from './createPersistedStore';

/** The last hours and phone number from the server, so that Help works offline. */
export const useSupportStore = createPersistedStore('support', {
  hours: DEFAULT_SUPPORT_HOURS,
  phone: null,
});
