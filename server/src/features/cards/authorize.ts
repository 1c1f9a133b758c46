import { postStatement } from '../../ledger/post';
import type { Pipeline } from '../../platform/pipeline';
import type { Clock } from '../../ports/clock';
import type { AuthorizationRequest } from '../../ports/partner-events';
import { raiseLimitRequests } from '../membership/raise-limit-requests';
import { notifyStatement } from '../notifications/notify';
import { decideInTurn, type Decision, type Writes } from './decide-in-turn';
import { savePurchases } from './purchases';
import { lockFreeAccounts, readCardPositions } from './read-card-positions';

/**
 * Decides a list of requests in one transaction, and answers in their order. One whose account is
 * locked elsewhere is `busy`, to be asked again, so that it never holds up the others.
 */
export function authorize(pipeline: Pipeline, clock: Clock, requests: AuthorizationRequest[]) {
  return pipeline.transaction(async (send) => {
    const [locked, read] = await Promise.all([
      lockFreeAccounts(send, requests),
      readCardPositions(send, requests, clock.now()),
    ]);
    const now = clock.now();

    const cards = new Map(read.cards.map((card) => [card.partnerCardId, card]));
    const { decide, writes } = decideInTurn(read, now);
    const result = requests.map((request): Decision | 'busy' => {
      const card = cards.get(request.cardId);
      if (!card) return { reason: 'frozen' };
      return locked.has(card.accountId) ? decide(request, card) : 'busy';
    });
    return { result, writes: statementsOf(writes, now) };
  });
}

function statementsOf(writes: Writes, now: Date) {
  if (writes.purchases.size === 0) return [];
  return [
    savePurchases([...writes.purchases.values()]),
    postStatement(now, writes.postings, writes.declinedRows),
    ...(writes.limitRequests.length > 0 ? [raiseLimitRequests(writes.limitRequests)] : []),
    // A job for every batch would take a quarter of a busy server's time.
    notifyStatement(writes.changes, { pooled: writes.purchases.size > 1 }),
  ];
}
