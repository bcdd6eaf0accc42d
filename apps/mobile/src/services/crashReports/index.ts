import * as Sentry from '@sentry/react-native';
import { scrubReport } from './scrub';

// The native SDKs report crashes of their own, which never pass through `beforeSend`.
const NATIVE_OPTIONS = { enableNetworkBreadcrumbs: false, enableAutoBreadcrumbTracking: false };

export function startCrashReports(dsn = process.env.EXPO_PUBLIC_SENTRY_DSN): void {
  if (!dsn) return;
  Sentry.init({
    ...NATIVE_OPTIONS,
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold console lines and request addresses, and a tile's address is a position.
    maxBreadcrumbs: 0,
    beforeBreadcrumb: () => null,
    beforeSend: scrubReport,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
  });
}

/** Does nothing unless reports have been started. */
export function reportCrash(error: unknown): void {
  Sentry.captureException(error);
}
