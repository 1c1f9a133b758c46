import { registerRootComponent } from 'expo';
import { realDevice, Root } from './src';

// The web app may be served by the API's own server. A phone has to be told where that is.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? globalThis.location?.origin;
if (!apiUrl?.startsWith('https://'))
  throw new Error(
    'The app speaks only HTTPS. Serve it so, or build it with such an EXPO_PUBLIC_API_URL.',
  );

registerRootComponent(() => <Root apiUrl={apiUrl} device={realDevice} />);

if ('serviceWorker' in navigator) void navigator.serviceWorker.register('/service-worker.js');
