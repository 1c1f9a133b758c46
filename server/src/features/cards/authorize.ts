import {
  accountStatusFor,
  declineReasonFor,
  limitCentsFor,
  remainingLimitCents,
  type DeclineReason,
} from '@family/core';
import type { Locked } from '../../ledger/locks';
import type { Execute, PreparedPool } from '../../platform/prepared-pool';
import type { Clock } from '../../ports/clock';
import type { AuthorizationRequest } from '../../ports/partner-events';
import {
  newRowId,
  postTransactions,
  type PostingWithRows,
  type Row,
} from '../activity/post-transactions';
import { upsertLimitRequests, type NewLimitRequest } from '../allowances/limit-requests';
import { allowanceOf, monthOf } from '../membership/monthly-spending';
import { notifyStatement, type Change } from '../notifications/notify';
import { earlierAnswerTo, isReported, ordinalOf } from './answers';
import {
  holderNotice,
  ownerNotices,
  purchaseNotices,
  shortfallRequestFor,
} from './purchase-notices';
import {
  declinedRow,
  movePurchase,
  newPurchase,
  priceOf,
  savePurchases,
  type Purchase,
  type PurchaseContext,
} from './purchases';
import {
  lockFreeAccounts,
  readCardContexts,
  type CardContext,
  type CardContexts,
} from './read-card-contexts';

/**
 * Decides a batch of authorization requests in one transaction, and returns the answers in order. A
 * request whose account is locked by another transaction gets `busy` and is retried, so it never
 * delays the rest.
 */
export function authorize(pool: PreparedPool, clock: Clock, requests: AuthorizationRequest[]) {
  return pool.transaction(async (execute) => {
    const locked = await lockFreeAccounts(execute, requests);
    const read = await readCardContexts(execute, requests, clock.now());
    const now = clock.now();

    const cards = new Map(read.cards.map((card) => [card.partnerCardId, card]));
    const { decide, writes } = createBatchDecider(read, now);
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
    const { writes } = createBatchDecider(await readCardContexts(execute, [], now), now);
    await save(execute, writes, now);
  });

async function save(execute: Execute, writes: Writes, now: Date): Promise<void> {
  await execute(savePurchases([...writes.purchases.values()]));
  await postTransactions(execute, now, writes.postings, writes.declinedRows);
  if (writes.limitRequests.length > 0) await execute(upsertLimitRequests(writes.limitRequests));
  // A delivery job for every batch would slow a busy server by about 30%, so batches share jobs.
  await execute(notifyStatement(writes.changes, { pooled: writes.purchases.size > 1 }));
}

export interface Decision {
  /** Why the purchase is declined, or null if it is approved. */
  reason: DeclineReason | null;
}

type Deciding = PurchaseContext & { holder: CardContext; facts: AuthorizationRequest };

type Writes = ReturnType<typeof createBatchDecider>['writes'];

/**
 * Decides a batch's requests one after another in memory, so that each sees what the earlier ones
 * spent. It collects the writes for the caller to make.
 */
function createBatchDecider(read: CardContexts, now: Date) {
  const known = new Map(read.purchases.map((purchase) => [purchase.partnerPurchaseId, purchase]));
  const zones = new Set(read.cards.map(({ timeZone }) => timeZone));
  const monthIn = new Map(Array.from(zones, (zone) => [zone, monthOf(now, zone)]));
  /** The total that this batch has approved so far, by account id. */
  const approvedCents = new Map<string, number>();
  const writes = {
    purchases: new Map<string, Purchase>(),
    postings: [] as PostingWithRows[],
    declinedRows: [] as Row[],
    limitRequests: [] as NewLimitRequest[],
    changes: [] as Change[],
  };

  function decide(request: AuthorizationRequest, card: Locked<CardContext>): Decision {
    const { purchaseId } = request;
    const before = writes.purchases.get(purchaseId) ?? known.get(purchaseId);
    if (before && before.cardId !== card.cardId) return { reason: 'network' };
    // A negative hold would add money. A refund counts only once the issuer reports it.
    if (request.amountCents < 0) return { reason: 'network' };

    return earlierAnswerTo(request, before) ?? decideNewRequest(request, card, before);
  }

  function decideNewRequest(
    request: AuthorizationRequest,
    card: Locked<CardContext>,
    before?: Purchase,
  ): Decision {
    const { purchaseId, requestId, messageId, amountCents } = request;
    // An increase to a hold counts toward the limit of the month in which the purchase began.
    const allowance = allowanceOf(card, now, before?.month ?? monthIn.get(card.timeZone));
    const position = {
      cardState: card.cardState,
      accountStatus: accountStatusFor(card),
      limitCents: limitCentsFor(priceOf(request, amountCents), allowance),
      spentCents: allowance.spentCents,
      balanceCents: card.balanceCents - (approvedCents.get(card.accountId) ?? 0),
    };
    const reason = declineReasonFor(amountCents, position);

    const purchase = before ?? newPurchase(request, card, allowance.month);
    const ordinal = ordinalOf(request, purchase);
    const answer = { requestId, messageId, ordinal, amountCents, reason };
    purchase.answers.push(answer);
    writes.purchases.set(purchaseId, purchase);
    // The issuer's report of this request arrived first, and has already posted its money.
    if (isReported(answer, purchase.reportedRequests)) return { reason };

    const context = { purchase, holder: card, facts: request };
    if (reason) decline(context, reason, amountCents - remainingLimitCents(position));
    else hold(context, position.limitCents);
    return { reason };
  }

  function decline(context: Deciding, reason: DeclineReason, shortCents: number) {
    const { purchase, holder, facts } = context;
    const { userId, accountId, timeZone } = holder;
    const { amountCents } = facts;
    const id = newRowId();
    const told = { cents: amountCents, at: now };
    const notices = [
      holderNotice(context, { kind: 'purchase_declined', ...told }),
      ...(reason === 'balance' ? ownerNotices(context, { kind: 'balance_too_low', ...told }) : []),
    ];
    writes.declinedRows.push({ id, ...declinedRow(context, amountCents, reason) });
    writes.changes.push({ about: 'purchase', id, userId, accountId, notices });

    // Ask the owner only about this month's limit, since earlier months cannot be raised.
    if (reason !== 'limit' || purchase.month !== monthIn.get(timeZone)) return;
    const { limitRequest, change } = shortfallRequestFor(context, { amountCents, shortCents, now });
    writes.limitRequests.push(limitRequest);
    writes.changes.push(change);
  }

  function hold(context: Deciding, limitCents: number | null) {
    const { purchase, holder: card, facts } = context;
    const { purchaseId, requestId, messageId, amountCents } = facts;
    const { userId, accountId } = card;
    const key = `hold:${purchaseId}:${messageId ?? requestId}`;
    const held = movePurchase(
      context,
      { ...purchase, heldCents: purchase.heldCents + amountCents },
      { kind: 'hold', key, now, limitCents },
    );
    writes.purchases.set(purchaseId, held.purchase);
    // A zero-amount request only verifies the card, and has no posting.
    const [posting] = held.postings;
    if (!posting) return;

    writes.postings.push(posting);
    const notices = purchaseNotices(context, { cents: amountCents, at: now });
    writes.changes.push({ about: 'purchase', id: purchase.id, userId, accountId, notices });
    approvedCents.set(accountId, (approvedCents.get(accountId) ?? 0) + amountCents);
    // Later requests in this batch must see this spending. A member has only one working card.
    (card.months ??= []).push({
      month: purchase.month,
      spentCents: amountCents,
      spentRoundingMicros: posting.spend?.roundingMicros ?? 0,
      extraCents: 0,
      extraRoundingMicros: 0,
    });
  }

  return { decide, writes };
}
