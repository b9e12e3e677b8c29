import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '@/services/device.service';

/**
 * Copies only the fields that cannot hold application data. Error messages are left out,
 * because no pattern tells an activation code from a twelve-letter word.
 */
const selectSafeFields = (event: Sentry.ErrorEvent): Sentry.ErrorEvent => ({
  type: event.type,
  event_id: event.event_id,
  timestamp: event.timestamp,
  level: event.level,
  platform: event.platform,
  environment: event.environment,
  release: event.release,
  dist: event.dist,
  sdk: event.sdk,
  debug_meta: event.debug_meta,
  exception: {
    values: event.exception?.values?.map(({ type, mechanism, stacktrace }) => ({
      type,
      mechanism,
      stacktrace,
    })),
  },
  contexts: {
    app: event.contexts?.app,
    os: event.contexts?.os,
    device: event.contexts?.device,
  },
});

/** Reports errors only. Without `dsn`, Sentry is never started. */
export const createCrashReporter = (dsn: string | undefined): CrashReporter => {
  if (dsn) {
    Sentry.init({
      dsn,
      maxBreadcrumbs: 0,
      sendClientReports: false,
      enableAutoSessionTracking: false,
      enableAppHangTracking: false,
      enableAutoPerformanceTracing: false,
      beforeSend: selectSafeFields,
    });
  }
  return { reportError: (error) => void Sentry.captureException(error) };
};
