import { registerRootComponent } from 'expo';
import { realDevice, Root } from './src';

// In a browser the API defaults to the page's own origin. A phone build must be given its address.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? globalThis.location?.origin;
if (!apiUrl?.startsWith('https://'))
  throw new Error(
    'The app speaks only HTTPS. Serve it so, or build it with such an EXPO_PUBLIC_API_URL.',
  );

registerRootComponent(() => <Root apiUrl={apiUrl} device={realDevice} />);

if ('serviceWorker' in navigator) void navigator.serviceWorker.register('/service-worker.js');
