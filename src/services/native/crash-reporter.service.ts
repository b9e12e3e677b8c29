import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '@/services/device.service';

const SENSITIVE_PATTERNS = [
  // Absolute URLs and relay paths: photo URLs, and stream URLs with their token.
  /(\b[a-z]+:\/\/|\/cameras\/)\S+/gi,
  // JSON Web Tokens.
  /\beyJ[\w.-]+/g,
  // Activation codes: three groups of four, or twelve characters with a digit or in upper case.
  /\b[a-z\d]{4}([\s\u2010-\u2015-][a-z\d]{4}){2}\b/gi,
  /\b((?=[A-Za-z]*\d)[A-Za-z\d]{12}|[A-Z]{12})\b/g,
];

const redactText = (text: string) =>
  SENSITIVE_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, '[redacted]'),
    text,
  );

/** Drops every field that can hold application data, and redacts the error text. */
const redactEvent = (event: Sentry.ErrorEvent): Sentry.ErrorEvent => ({
  ...event,
  message: event.message && redactText(event.message),
  exception: {
    values: event.exception?.values?.map((exception) => ({
      ...exception,
      value: exception.value && redactText(exception.value),
    })),
  },
  contexts: {
    app: event.contexts?.app,
    os: event.contexts?.os,
    device: event.contexts?.device,
  },
  breadcrumbs: undefined,
  extra: undefined,
  request: undefined,
  user: undefined,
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
      beforeSend: redactEvent,
    });
  }
  return { reportError: (error) => void Sentry.captureException(error) };
};
