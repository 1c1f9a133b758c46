import { ExpoRoot } from 'expo-router';
import { Providers, type Surroundings } from './providers';

const routes = require.context('./app');

export const Root = (surroundings: Surroundings) => (
  <Providers {...surroundings}>
    <ExpoRoot context={routes} />
  </Providers>
);
