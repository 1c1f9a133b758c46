import { registerRootComponent } from 'expo';
import { realDevice, Root } from './src';

// The web app may be served by the API's own server. A phone has to be told where that is.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? globalThis.location?.origin;
if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL when building the app for a phone.');

registerRootComponent(() => <Root apiUrl={apiUrl} device={realDevice} />);

if ('serviceWorker' in navigator) void navigator.serviceWorker.register('/service-worker.js');
