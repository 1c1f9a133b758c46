import { declineReasonFor, roomCents, type DeclineReason } from '@family/core';
import { newRowId, type Posting, type Row } from '../../ledger/post';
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
import { rescueOf } from './rescue';

export interface Decision {
  /** Null is approved. */
  reason: DeclineReason | null;
}

export type Writes = ReturnType<typeof decideInTurn>['writes'];

/** Decides requests one after another, in memory, each seeing what those before it have spent. */
export function decideInTurn(read: CardPositions, now: Date) {
  const known = new Map(read.purchases.map((purchase) => [purchase.partnerPurchaseId, purchase]));
  const zones = new Set(read.cards.map(({ timeZone }) => timeZone));
  const monthIn = new Map(Array.from(zones, (zone) => [zone, monthOf(now, zone)]));
  /** Approved so far, by account and by member's month. */
  const approvedCents = new Map<string, number>();
  const soFar = (key: string) => approvedCents.get(key) ?? 0;
  const writes = {
    purchases: new Map<string, Purchase>(),
    postings: [] as Posting[],
    declinedRows: [] as Row[],
    limitRequests: [] as NewLimitRequest[],
    changes: [] as Change[],
  };

  function decide(request: AuthorizationRequest, card: CardPosition): Decision {
    const { purchaseId, requestId } = request;
    const before = writes.purchases.get(purchaseId) ?? known.get(purchaseId);
    if (before && before.cardId !== card.cardId) return { reason: 'network' };
    // Holding less than nothing would add money. A refund counts only once the issuer reports it.
    if (request.amountCents < 0) return { reason: 'network' };

    // The issuer repeats no request that it has already reported.
    const isAnother = request.sharesId && before?.reportedRequests.includes(requestId);
    return (!isAnother && answerTo(requestId, before)) || decideAnew(request, card, before);
  }

  function decideAnew(
    request: AuthorizationRequest,
    card: CardPosition,
    before?: Purchase,
  ): Decision {
    const { purchaseId, requestId, amountCents } = request;
    const { accountId, membershipId, userId, cardState, accountStatus } = card;
    const thisMonth = monthIn.get(card.timeZone);
    // A hold that grows counts in the month that it began in, which is the one its release frees.
    const { month, limitCents, spentCents } = allowanceOf(card, now, before?.month ?? thisMonth);
    const memberMonth = `${membershipId}:${month}`;
    const position = {
      cardState,
      accountStatus,
      limitCents,
      spentCents: spentCents + soFar(memberMonth),
      balanceCents: card.balanceCents - soFar(accountId),
    };
    const reason = declineReasonFor(amountCents, position);

    const purchase = before ?? newPurchase(request, card, month);
    if (!answerTo(requestId, purchase)) purchase.answers.push({ requestId, amountCents, reason });
    writes.purchases.set(purchaseId, purchase);
    // The issuer's report of this very request came first, and has already settled its money.
    if (purchase.reportedRequests.includes(requestId)) return { reason };

    const inHand = { purchase, holder: card, facts: request };
    const change = { about: 'purchase', userId, accountId } as const;
    const told = { cents: amountCents, merchant: request.merchant, at: now };
    if (reason) {
      const id = newRowId();
      writes.declinedRows.push({ id, ...declinedRow(inHand, amountCents, reason) });
      writes.changes.push({ id, notices: [{ kind: 'purchase_declined', ...told }], ...change });
      // The owner can add only to this month.
      if (reason === 'limit' && month === thisMonth) {
        const shortCents = amountCents - roomCents(position);
        const { limitRequest, changes } = rescueOf(request, card, { month, shortCents, now });
        writes.limitRequests.push(limitRequest);
        writes.changes.push(...changes);
      }
      return { reason };
    }

    const held = movePurchase(
      inHand,
      { ...purchase, heldCents: purchase.heldCents + amountCents },
      { key: `hold:${purchaseId}:${requestId}`, limitCents },
    );
    writes.purchases.set(purchaseId, held.purchase);
    writes.postings.push(...held.postings);
    // A check that the card works is for nothing, and leaves no row to tell of.
    if (amountCents > 0)
      writes.changes.push({ id: purchase.id, notices: purchaseNotices(card, told), ...change });
    for (const counter of [accountId, memberMonth])
      approvedCents.set(counter, soFar(counter) + amountCents);
    return { reason };
  }

  return { decide, writes };
}

const answerTo = (requestId: string, purchase?: Purchase) =>
  purchase?.answers.find((answer) => answer.requestId === requestId);
