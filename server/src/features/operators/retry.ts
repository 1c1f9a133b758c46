import { refuse } from '@family/core';
import type { Services } from '../../services';
import { onTheRecord, type Operator } from './on-the-record';

/** Has a running server ask the partner again at once. */
export function retryTransfer(services: Services, by: Operator, id: string) {
  return onTheRecord(services, by, { act: 'retry-transfer', subject: id }, async (tx) => {
    const { numUpdatedRows } = await tx
      .updateTable('transfers')
      .set({ attempts: 0, dueAt: services.clock.now() })
      .where('id', '=', id)
      .where('dueAt', 'is not', null)
      // One that was never tried is in the wait that lets its sender cancel.
      .where('attempts', '>', 0)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) refuse('not_in_that_state');
  });
}

/** Has a running server try an event again, or drops one that will never match. */
export function decideEvent(
  services: Services,
  by: Operator,
  id: string,
  choice: 'retry' | 'dismiss',
) {
  return onTheRecord(services, by, { act: `${choice}-event`, subject: id }, async (tx) => {
    const { numUpdatedRows } = await tx
      .updateTable('partnerEvents')
      .set(choice === 'retry' ? { dueAt: services.clock.now() } : { dueAt: null, event: null })
      .where('id', '=', id)
      .where('event', 'is not', null)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) refuse('not_in_that_state');
  });
}
