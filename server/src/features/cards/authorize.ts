import type { Database, Tx } from '../../platform/database';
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
  { db, clock, settings }: Pick<Services, 'db' | 'clock' | 'settings'>,
  requests: AuthorizationRequest[],
) {
  return db.transaction().execute(async (tx) => {
    const locked = await lockFreeAccounts(tx, requests);
    const read = await readCardContexts(tx, requests, clock.now());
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
    if (writes.purchases.size > 0) await save(tx, writes, now);
    return decisions;
  });
}

/** Prepares the usual statements on one connection, so that the first real batch is fast. */
export const prepareStatements = (db: Database, now: Date) =>
  db.transaction().execute(async (tx) => {
    await lockFreeAccounts(tx, []);
    const { writes } = createBatchDecider(
      await readCardContexts(tx, [], now),
      now,
      defaultSettings,
    );
    await save(tx, writes, now);
  });

async function save(tx: Tx, writes: Writes, now: Date): Promise<void> {
  await savePurchases([...writes.purchases.values()]).execute(tx);
  await postTransactions(tx, now, writes.postings, writes.declinedRows);
  if (writes.limitRequests.length > 0) await upsertLimitRequests(writes.limitRequests).execute(tx);
  if (writes.usedCovers.length > 0) await markCoversUsed(writes.usedCovers).execute(tx);
  const changes = await copiedToDeputies(tx, writes.changes);
  // A delivery job for every batch would slow a busy server by about 30%, so batches share jobs.
  await notifyStatement(changes, { pooled: writes.purchases.size > 1 }).execute(tx);
}
