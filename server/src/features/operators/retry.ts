import { refuse } from '@family/core';
import type { Services } from '../../services';
import { onTheRecord, type Operator } from './on-the-record';

/** Makes a transfer due now, so that a running server asks the partner about it again. */
export function retryTransfer(services: Services, by: Operator, id: string) {
  return onTheRecord(services, by, { act: 'retry-transfer', subject: id }, async (tx) => {
    const { numUpdatedRows } = await tx
      .updateTable('transfers')
      .set({ attempts: 0, dueAt: services.clock.now() })
      .where('id', '=', id)
      .where('dueAt', 'is not', null)
      // A transfer with no attempts is still in the wait during which its sender can cancel.
      .where('attempts', '>', 0)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) refuse('not_in_that_state');
  });
}

/** Makes an unmatched event due for a retry, or dismisses it. */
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
