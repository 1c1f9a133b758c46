import { refuse } from '@family/core';
import type { Tx } from '../../platform/database';
import type { Clock } from '../../ports/clock';
import { depositById, lockDeposit } from './deposit-rows';
import { moveDeposit } from './move-deposit';

/** For an operator: records that a deposit went back to its sender. A newer report overrides this. */
export async function returnDeposit(tx: Tx, clock: Clock, id: string): Promise<void> {
  const known = await lockDeposit(tx, await depositById(tx, id));
  if (known.state !== 'held' && known.state !== 'pending') refuse('not_in_that_state');
  await moveDeposit(tx, { ...known, reportedState: 'reversed' }, { known, now: clock.now() });
}
