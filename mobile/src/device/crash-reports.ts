import type * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';
import type { Device } from './device';

/** Keeps only where a crash happened. Its message, and all else that Sentry collects, could hold personal data. */
const withoutPersonalData = ({
  event_id,
  timestamp,
  platform,
  release,
  debug_meta,
  exception,
}: Sentry.ErrorEvent): Sentry.ErrorEvent => ({
  type: undefined,
  event_id,
  timestamp,
  platform,
  release,
  debug_meta,
  tags: { system: `${Platform.OS} ${Platform.Version}` },
  exception: { values: exception?.values?.map(({ type, stacktrace }) => ({ type, stacktrace })) },
});

/** Starts reporting uncaught errors to Sentry. Returns a function that reports a caught one. */
export function startCrashReports(dsn: string, release?: string): Device['reportCrash'] {
  // This check also keeps Sentry out of the web bundle.
  if (Platform.OS !== 'web') {
    const sentry: typeof Sentry = require('@sentry/react-native');
    // Sentry's native half is off, because its reports would not pass through `beforeSend`.
    sentry.init({
      dsn,
      release,
      enableNative: false,
      enableNativeNagger: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      maxBreadcrumbs: 0,
      beforeSend: withoutPersonalData,
    });
    return (error) => void sentry.captureException(error);
  }
  return undefined;
}
