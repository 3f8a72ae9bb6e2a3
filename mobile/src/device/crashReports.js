import * as Sentry from '@sentry/react-native';
import { scrubEvent } from './scrubEvent';

/** Starts reporting unhandled errors to Sentry. Without a `dsn`, nothing is reported. */
export function startCrashReports(dsn) {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Breadcrumbs hold request URLs, which carry positions, and native crashes skip beforeSend.
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      beforeSend: scrubEvent,
    });
  }
  return { captureError: async (error) => Sentry.captureException(error) };
}
