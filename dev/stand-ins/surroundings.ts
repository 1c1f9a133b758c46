import type { Clock, Finding } from '@family/server';
import type { Behaviour } from './behaviour';
import type { Store } from './store';

/** What every stand-in is handed. */
export interface Surroundings {
  store: Store;
  clock: Clock;
  behaviour: Behaviour;
}

/** How long a partner takes over its work. */
export const DELAY_SECONDS = 3;

export const standInFinding: Finding = {
  point: 'Credentials',
  outcome: 'unsettled',
  detail: 'This is a stand-in, which has none.',
};
