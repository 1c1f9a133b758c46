import { randomUUID } from 'node:crypto';
import { approvalRequest, transactionUpdated } from './messages';

/** Where an event's result is not the very word that we answered. */
const recordedAs = { VELOCITY_EXCEEDED: 'USER_TRANSACTION_LIMIT' };

/** Tills and merchants. Each act resolves once our server has been told of it. */
export function cardNetwork(cards, behaviour, webhooks) {
  const purchases = new Map();

  function begin({ card, amountCents, merchant = 'Corner Market', ...till }) {
    const purchase = {
      token: randomUUID(),
      card: cards.find(({ token }) => token === card),
      merchant,
      currency: till.currency ?? 'USD',
      minorPerCent: till.merchantMinor ? till.merchantMinor / amountCents : 1,
      created: new Date().toISOString(),
      heldCents: 0,
      events: [],
    };
    purchases.set(purchase.token, purchase);
    return purchase;
  }

  function report(purchase, event, heldCents = purchase.heldCents) {
    purchase.events.push({ token: randomUUID(), result: 'APPROVED', ...event });
    purchase.heldCents = heldCents;
    return webhooks.emit(transactionUpdated(purchase));
  }

  async function authorize(purchase, type, cents) {
    const event = { token: randomUUID(), type, cents };
    const answer =
      purchase.card.state === 'OPEN'
        ? await webhooks.ask(approvalRequest(purchase, event, behaviour))
        : `CARD_${purchase.card.state}`;
    const approved = answer === 'APPROVED';
    const holds = approved && !type.startsWith('FINANCIAL');
    const result = recordedAs[answer] ?? answer ?? 'DECLINED';
    await report(purchase, { ...event, result }, purchase.heldCents + (holds ? cents : 0));
    return { approved, answer, purchaseId: purchase.token };
  }

  /** Without an amount, the act is for all that is held. */
  const later = (type, heldAfter) => (purchaseId, amountCents?) => {
    const purchase = purchases.get(purchaseId);
    const cents = amountCents ?? purchase.heldCents;
    return report(purchase, { type, cents }, heldAfter(purchase.heldCents, cents));
  };

  return {
    /** A transaction as the API returns it, if there is one. */
    transactionOf(token) {
      if (!purchases.has(token)) return undefined;
      const { event_type: _type, ...transaction } = transactionUpdated(purchases.get(token));
      return transaction;
    },

    /** Takes `{ card, amountCents }`, and perhaps `merchant`, `currency`, `merchantMinor` and `type`. */
    swipe: (wanted) => authorize(begin(wanted), wanted.type ?? 'AUTHORIZATION', wanted.amountCents),

    /** A clearing, or with `type` a RETURN, that follows no request. */
    async force(wanted) {
      const purchase = begin(wanted);
      await report(purchase, { type: wanted.type ?? 'CLEARING', cents: wanted.amountCents });
      return { purchaseId: purchase.token };
    },

    increment: (purchaseId, cents) => authorize(purchases.get(purchaseId), 'AUTHORIZATION', cents),
    advise: later('AUTHORIZATION_ADVICE', (_held, cents) => cents),
    reverse: later('AUTHORIZATION_REVERSAL', (held, cents) => held - cents),
    expire: later('AUTHORIZATION_EXPIRY', () => 0),
    clear: later('CLEARING', () => 0),
    refund: later('RETURN', () => 0),
    reverseRefund: later('RETURN_REVERSAL', () => 0),
  };
}
