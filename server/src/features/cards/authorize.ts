import type { Execute, PreparedPool } from '../../platform/prepared-pool';
import type { Decision } from '../../ports/card-issuer';
import type { AuthorizationRequest } from '../../ports/partner-events';
import { defaultSettings, type Services } from '../../services';
import { postTransactions } from '../activity/post-transactions';
import { markCoversUsed } from '../allowances/covers';
import { upsertLimitRequests } from '../allowances/limit-requests';
import { copiedToDeputies } from '../membership/deputies';
import { notifyStatement } from '../notifications/notify';
import { createBatchDecider, type Writes } from './batch-decider';
import { savePurchases } from './purchases';
import { lockFreeAccounts, readCardContexts } from './read-card-contexts';

/**
 * Decides a batch of authorization requests in one transaction, and returns the answers in order. A
 * request whose account is locked by another transaction gets `busy` and is retried, so it never
 * delays the rest.
 */
export function authorize(
  pool: PreparedPool,
  { clock, settings }: Pick<Services, 'clock' | 'settings'>,
  requests: AuthorizationRequest[],
) {
  return pool.transaction(async (execute) => {
    const locked = await lockFreeAccounts(execute, requests);
    const read = await readCardContexts(execute, requests, clock.now());
    const now = clock.now();

    const cards = new Map(read.cards.map((card) => [card.partnerCardId, card]));
    const { decide, writes } = createBatchDecider(read, now, settings);
    const decisions = requests.map((request): Decision | 'busy' => {
      const card = cards.get(request.cardId);
      if (!card) return { reason: 'frozen' };
      const account = locked.get(card.accountId);
      // The card is not copied, because the batch adds each approval to its spending.
      return account ? decide(request, Object.assign(card, { account })) : 'busy';
    });
    if (writes.purchases.size > 0) await save(execute, writes, now);
    return decisions;
  });
}

/** Prepares the usual statements on one connection, so that the first real batch is fast. */
export const prepareStatements = (pool: PreparedPool, now: Date) =>
  pool.transaction(async (execute) => {
    await lockFreeAccounts(execute, []);
    const { writes } = createBatchDecider(
      await readCardContexts(execute, [], now),
      now,
      defaultSettings,
    );
    await save(execute, writes, now);
  });

async function save(execute: Execute, writes: Writes, now: Date): Promise<void> {
  await execute(savePurchases([...writes.purchases.values()]));
  await postTransactions(execute, now, writes.postings, writes.declinedRows);
  if (writes.limitRequests.length > 0) await execute(upsertLimitRequests(writes.limitRequests));
  if (writes.usedCovers.length > 0) await execute(markCoversUsed(writes.usedCovers));
  const changes = await copiedToDeputies(execute, writes.changes);
  // A delivery job for every batch would slow a busy server by about 30%, so batches share jobs.
  await execute(notifyStatement(changes, { pooled: writes.purchases.size > 1 }));
}
