import { ExpoRoot } from 'expo-router';
import { Providers, type AppEnvironment } from './providers';

const routes = require.context('./app');

export const Root = (surroundings: AppEnvironment) => (
  <Providers {...surroundings}>
    <ExpoRoot context={routes} />
  </Providers>
);
