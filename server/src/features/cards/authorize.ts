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
 * Decides a batch of authorization requests in one transaction, and returns the answers in order. A
 * request whose account is locked by another transaction gets `busy` and is retried, so it never
 * delays the rest.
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
    // Busy batches share delivery jobs, because one job for each batch is a large part of its cost.
    notifyStatement(writes.changes, { pooled: writes.purchases.size > 1 }),
  ];
}
