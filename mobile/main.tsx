import { registerRootComponent } from 'expo';
import { realDevice, Root } from './src';
import { startCrashReports } from './src/device/crash-reports';

// In a browser the API defaults to the page's own origin. A phone build must be given its address.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? globalThis.location?.origin;
if (!apiUrl?.startsWith('https://'))
  throw new Error(
    'The app speaks only HTTPS. Serve it so, or build it with such an EXPO_PUBLIC_API_URL.',
  );

const sentryDsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
const device = sentryDsn
  ? { ...realDevice, reportCrash: startCrashReports(sentryDsn, realDevice.appVersion) }
  : realDevice;

registerRootComponent(() => <Root apiUrl={apiUrl} device={device} />);

if ('serviceWorker' in navigator) void navigator.serviceWorker.register('/service-worker.js');
