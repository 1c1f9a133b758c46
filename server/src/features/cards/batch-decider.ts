import {
  accountStatusFor,
  availableCentsFor,
  categoryOf,
  countedCents,
  declineReasonFor,
  limitCentsFor,
  partialCentsFor,
  proportionOf,
  remainingLimitCents,
  unusableReasonFor,
  usesCover,
  type OwnDeclineReason,
  type PurchaseAnswer,
} from '@family/core';
import type { Locked } from '../../ledger/locks';
import type { Decision } from '../../ports/card-issuer';
import type { AuthorizationRequest } from '../../ports/partner-events';
import type { Settings } from '../../services';
import { newRowId, type PostingWithRows, type Row } from '../activity/post-transactions';
import type { OpenCover } from '../allowances/covers';
import type { NewLimitRequest } from '../allowances/limit-requests';
import { allowanceOf, monthOf } from '../membership/monthly-spending';
import type { Change } from '../notifications/notify';
import { earlierAnswerTo, isReported, ordinalOf } from './answers';
import {
  holderNotice,
  ownerNotices,
  purchaseNotices,
  shortfallRequestFor,
} from './purchase-notices';
import {
  cashCentsOf,
  declinedRow,
  movePurchase,
  newPurchase,
  priceOf,
  type Purchase,
  type PurchaseContext,
} from './purchases';
import type { CardContext, CardContexts } from './read-card-contexts';

type Deciding = PurchaseContext & { holder: CardContext; facts: AuthorizationRequest };
export type Writes = ReturnType<typeof createBatchDecider>['writes'];

const decisionOf = ({ reason, isPartial, amountCents }: PurchaseAnswer): Decision =>
  isPartial ? { reason, partialCents: amountCents } : { reason };

/**
 * Decides a batch's requests one after another in memory, so that each sees what the earlier ones
 * spent. It collects the writes for the caller to make.
 */
export function createBatchDecider(
  read: CardContexts,
  now: Date,
  { dailyCashCents }: Pick<Settings, 'dailyCashCents'>,
) {
  const known = new Map(read.purchases.map((purchase) => [purchase.partnerPurchaseId, purchase]));
  const zones = new Set(read.cards.map(({ timeZone }) => timeZone));
  const monthIn = new Map(Array.from(zones, (zone) => [zone, monthOf(now, zone)]));
  /** The total that this batch has approved so far, by account id. */
  const approvedCents = new Map<string, number>();
  // A member's two cards share one limit, so they share one list of what has been spent.
  const monthsOf = new Map(
    read.cards.map(({ membershipId, months }) => [membershipId, months ?? []]),
  );
  for (const card of read.cards) card.months = monthsOf.get(card.membershipId) ?? [];

  const writes = {
    purchases: new Map<string, Purchase>(),
    postings: [] as PostingWithRows[],
    declinedRows: [] as Row[],
    limitRequests: [] as NewLimitRequest[],
    usedCovers: [] as { id: string; purchaseId: string }[],
    changes: [] as Change[],
  };

  function decide(request: AuthorizationRequest, card: Locked<CardContext>): Decision {
    const { purchaseId } = request;
    const before = writes.purchases.get(purchaseId) ?? known.get(purchaseId);
    if (before && before.cardId !== card.cardId) return { reason: 'network' };
    // A negative hold would add money. A refund counts only once the issuer reports it.
    if (request.amountCents < 0) return { reason: 'network' };
    if (request.isBalanceInquiry) return answerInquiry(request, card);
    return decisionOf(earlierAnswerTo(request, before) ?? answerNewRequest(request, card, before));
  }

  function positionOf(
    request: AuthorizationRequest,
    card: CardContext,
    month = monthIn.get(card.timeZone),
  ) {
    const allowance = allowanceOf(card, now, month);
    return {
      month: allowance.month,
      cardState: card.cardState,
      accountStatus: accountStatusFor(card),
      blockedCategories: card.blockedCategories ?? [],
      cashLeftCents: dailyCashCents - (card.drawnCents ?? 0),
      limitCents: limitCentsFor(priceOf(request, request.amountCents), allowance),
      spentCents: allowance.spentCents,
      balanceCents: card.balanceCents - (approvedCents.get(card.accountId) ?? 0),
      seesBalance: card.seesBalance,
    };
  }

  const coverFor = (
    { merchant, amountCents }: AuthorizationRequest,
    { covers, cardId }: CardContext,
    leftCents: number,
  ) =>
    covers?.find(
      (cover) =>
        cover.merchant === merchant &&
        (cover.cardId ?? cardId) === cardId &&
        usesCover({ amountCents, leftCents, maxCents: cover.maxCents }) &&
        !writes.usedCovers.some(({ id }) => id === cover.id),
    );

  function answerInquiry(request: AuthorizationRequest, card: CardContext): Decision {
    const position = positionOf(request, card);
    const reason = unusableReasonFor(position);
    return reason ? { reason } : { reason, availableCents: availableCentsFor(position) };
  }

  function answerNewRequest(
    request: AuthorizationRequest,
    card: Locked<CardContext>,
    before?: Purchase,
  ): PurchaseAnswer {
    const { purchaseId, requestId, messageId, isOnline, amountCents: askedCents } = request;
    // An increase to a hold counts toward the limit of the month in which the purchase began.
    const position = positionOf(request, card, before?.month);
    const cover = coverFor(request, card, remainingLimitCents(position));
    if (cover) position.limitCents = null;
    const cashCents = cashCentsOf(request, askedCents);
    const obstacle = declineReasonFor(
      { amountCents: askedCents, cashCents, category: categoryOf(request.mcc), isOnline },
      position,
    );

    // Cash comes in whole notes, so it is never approved in part.
    const mayBePartial =
      request.acceptsPartial &&
      !before &&
      !cover &&
      cashCents === 0 &&
      (obstacle === 'limit' || obstacle === 'balance');
    const partialCents = mayBePartial ? partialCentsFor(position) : 0;
    const isPartial = partialCents > 0 && partialCents < askedCents;
    const facts = isPartial
      ? {
          ...request,
          amountCents: partialCents,
          merchantMinor: proportionOf(request.merchantMinor, partialCents, askedCents),
        }
      : request;
    const reason = isPartial ? null : obstacle;

    const purchase = before ?? newPurchase(request, card, position.month);
    const ordinal = ordinalOf(request, purchase);
    const answer = {
      requestId,
      messageId,
      ordinal,
      amountCents: facts.amountCents,
      reason,
      isPartial: isPartial || undefined,
    };
    purchase.answers.push(answer);
    writes.purchases.set(purchaseId, purchase);
    // The issuer's report of this request arrived first, and has already posted its money.
    if (isReported(answer, purchase.reportedRequests)) return answer;

    const context = { purchase, holder: card, facts };
    if (reason) decline(context, reason, askedCents - remainingLimitCents(position));
    else hold(context, { limitCents: position.limitCents, isPartial, cashCents, cover });
    return answer;
  }

  function decline(context: Deciding, reason: OwnDeclineReason, shortCents: number) {
    const { purchase, holder, facts } = context;
    const { userId, accountId, timeZone } = holder;
    const { amountCents } = facts;
    const id = newRowId();
    const told = { cents: amountCents, at: now };
    const notices = [
      { ...holderNotice(context, { kind: 'purchase_declined', ...told }), declineReason: reason },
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

  function hold(
    context: Deciding,
    {
      limitCents,
      isPartial,
      cashCents,
      cover,
    }: { limitCents: number | null; isPartial: boolean; cashCents: number; cover?: OpenCover },
  ) {
    const { purchase, holder: card, facts } = context;
    const { purchaseId, requestId, messageId, amountCents } = facts;
    const { userId, accountId } = card;
    const key = `hold:${purchaseId}:${messageId ?? requestId}`;
    const held = movePurchase(
      context,
      {
        ...purchase,
        heldCents: purchase.heldCents + amountCents,
        // What an earlier cover did not pay has gone back to its giver, so it cannot pay for an increase.
        coveredCents:
          Math.min(purchase.coveredCents, countedCents({ ...purchase, coveredCents: 0 })) +
          (cover?.maxCents ?? 0),
      },
      { kind: 'hold', key, now, limitCents },
    );
    writes.purchases.set(purchaseId, held.purchase);
    if (cover) writes.usedCovers.push({ id: cover.id, purchaseId: purchase.id });
    // A zero-amount request only verifies the card, and has no posting.
    const [posting] = held.postings;
    if (!posting) return;

    writes.postings.push(posting);
    const notices = purchaseNotices(context, { cents: amountCents, at: now }, isPartial);
    writes.changes.push({ about: 'purchase', id: purchase.id, userId, accountId, notices });

    // Later requests in this batch must see this spending.
    approvedCents.set(accountId, (approvedCents.get(accountId) ?? 0) + amountCents);
    if (cashCents > 0) card.drawnCents = (card.drawnCents ?? 0) + cashCents;
    card.months?.push({
      month: purchase.month,
      spentCents: posting.spend?.spentCents ?? 0,
      spentRoundingMicros: posting.spend?.roundingMicros ?? 0,
      extraCents: 0,
      extraRoundingMicros: 0,
    });
  }

  return { decide, writes };
}
