import { declineReasonFor, roomCents, type DeclineReason } from '@family/core';
import type { Selectable } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Posting, Row } from '../../ledger/post';
import type { Authorizations } from '../../platform/tables';
import type { AuthorizationRequest } from '../../ports/partner-events';
import { allowanceOf, monthOf } from '../membership/allowance';
import type { NewLimitRequest } from '../membership/raise-limit-requests';
import type { Change } from '../notifications/notify';
import {
  declinedRow,
  movePurchase,
  newPurchase,
  purchaseNotices,
  type Purchase,
} from './purchases';
import type { CardPosition, CardPositions } from './read-card-positions';

export interface Decision {
  /** Null is approved. */
  reason: DeclineReason | null;
}

/** Decides requests one after another, in memory, each seeing what those before it have spent. */
export function decideInTurn(read: CardPositions, now: Date) {
  const answers = new Map(
    read.earlier.map((each) => [
      `${each.partnerPurchaseId}:${each.requestId}`,
      { reason: each.declineReason },
    ]),
  );
  const known = new Map(read.purchases.map((purchase) => [purchase.partnerPurchaseId, purchase]));
  /** Approved so far, by account and by member's month. */
  const approvedCents = new Map<string, number>();
  const soFar = (key: string) => approvedCents.get(key) ?? 0;
  const writes = {
    authorizations: [] as Selectable<Authorizations>[],
    purchases: new Map<string, Purchase>(),
    postings: [] as Posting[],
    declinedRows: [] as Row[],
    limitRequests: [] as NewLimitRequest[],
    changes: [] as Change[],
  };

  function decideAnew(request: AuthorizationRequest, card: CardPosition, key: string): Decision {
    const { purchaseId, requestId, amountCents } = request;
    const { accountId, membershipId, userId } = card;
    const before = writes.purchases.get(purchaseId) ?? known.get(purchaseId);
    // A hold that grows counts in the month that it began in, which is the one its release frees.
    const { month, limitCents, spentCents } = allowanceOf(card, now, before?.month);
    const memberMonth = `${membershipId}:${month}`;
    const position = {
      ...card,
      limitCents,
      spentCents: spentCents + soFar(memberMonth),
      balanceCents: card.balanceCents - soFar(accountId),
    };
    const reason = declineReasonFor(amountCents, position);

    const purchase = before ?? newPurchase(request, card, month);
    const inHand = { purchase, holder: card, facts: request };
    if (!answers.has(key))
      writes.authorizations.push({
        partnerPurchaseId: purchaseId,
        requestId,
        amountCents,
        declineReason: reason,
      });
    writes.purchases.set(purchaseId, purchase);
    // The issuer's report of this very request came first, and has already settled its money.
    if (purchase.reportedRequests.includes(requestId)) return { reason };

    const change = { about: 'purchase', userId, accountId } as const;
    const told = { cents: amountCents, merchant: request.merchant, at: now };
    if (reason) {
      const id = randomUUID();
      writes.declinedRows.push({ ...declinedRow(inHand, amountCents, reason), id });
      writes.changes.push({ ...change, id, notices: [{ kind: 'purchase_declined', ...told }] });
      // The owner can add only to this month.
      if (reason === 'limit' && month === monthOf(now, card.timeZone))
        offerRescue(request, card, { month, shortCents: amountCents - roomCents(position) });
    } else {
      const held = movePurchase(
        inHand,
        { ...purchase, heldCents: purchase.heldCents + amountCents },
        { key: `hold:${key}`, limitCents },
      );
      writes.purchases.set(purchaseId, held.purchase);
      writes.postings.push(...held.postings);
      const notices = purchaseNotices(card, told);
      // A check that the card works is for nothing, and leaves no row to tell of.
      if (amountCents > 0) writes.changes.push({ ...change, id: purchase.id, notices });
      for (const counter of [accountId, memberMonth])
        approvedCents.set(counter, soFar(counter) + amountCents);
    }
    return { reason };
  }

  function offerRescue(
    request: AuthorizationRequest,
    card: CardPosition,
    { month, shortCents }: { month: string; shortCents: number },
  ) {
    const { membershipId, userId, accountId, ownerId, name } = card;
    writes.limitRequests.push({
      membershipId,
      kind: 'decline',
      month,
      amountCents: request.amountCents,
      originalMinor: request.merchantMinor,
      originalCurrency: request.merchantCurrency,
      reason: request.merchant,
      updatedAt: now,
    });
    if (userId === ownerId) return;
    const notice = {
      kind: 'limit_reached',
      to: ownerId,
      name,
      cents: shortCents,
      at: now,
    } as const;
    writes.changes.push({
      about: 'member',
      id: membershipId,
      userId,
      accountId,
      notices: [notice],
    });
  }

  function decide(request: AuthorizationRequest, card: CardPosition): Decision {
    const { purchaseId, requestId } = request;
    const madeWith = (writes.purchases.get(purchaseId) ?? known.get(purchaseId))?.cardId;
    if (madeWith && madeWith !== card.cardId) return { reason: 'network' };
    // Holding less than nothing would add money. A refund counts only once the issuer reports it.
    if (request.amountCents < 0) return { reason: 'network' };

    const key = `${purchaseId}:${requestId}`;
    // The issuer repeats no request that it has already reported.
    const isAnother =
      request.sharesId && known.get(purchaseId)?.reportedRequests.includes(requestId);
    const decision = (!isAnother && answers.get(key)) || decideAnew(request, card, key);
    answers.set(key, decision);
    return decision;
  }

  return { decide, writes };
}

export type Writes = ReturnType<typeof decideInTurn>['writes'];
