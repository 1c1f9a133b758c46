import { ExpoRoot } from 'expo-router';
import { useEffect } from 'react';
import { laterScreens } from './on-demand';
import { Providers, type AppEnvironment } from './providers';

const routes = require.context('./app');

/** Long enough for the first screen to be drawn and to fetch its data. */
const PREFETCH_AFTER_MS = 1_000;

function Routes() {
  useEffect(() => {
    const timer = setTimeout(laterScreens.load, PREFETCH_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return <ExpoRoot context={routes} />;
}

export const Root = (surroundings: AppEnvironment) => (
  <Providers {...surroundings}>
    <Routes />
  </Providers>
);
