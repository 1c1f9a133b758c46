import { randomUUID } from 'node:crypto';
import { approvalRequest } from './messages';

/** Where an event's result is not the very word that we answered. */
const recordedAs = { VELOCITY_EXCEEDED: 'USER_TRANSACTION_LIMIT' };

/** Tills and merchants. Each act resolves once our server has been told of it. */
export function cardNetwork({ cards, behaviour, webhooks, records, now }) {
  const { purchases } = records;

  function begin({ card, amountCents, merchant = 'Corner Market', ...till }) {
    return {
      token: randomUUID(),
      card: cards.find(({ token }) => token === card),
      merchant,
      currency: till.currency ?? 'USD',
      minorPerCent: till.merchantMinor ? till.merchantMinor / amountCents : 1,
      created: now(),
      heldCents: 0,
      events: [],
    };
  }

  function report(purchase, event, heldCents = purchase.heldCents) {
    purchase.events.push({ token: randomUUID(), result: 'APPROVED', created: now(), ...event });
    purchase.heldCents = heldCents;
    return records.save(purchase);
  }

  /** Lithic itself declines for a card that is not open, and when the programme's cash is too low. */
  function answerTo(purchase, event) {
    if (purchase.card.state !== 'OPEN') return `CARD_${purchase.card.state}`;
    if (!event.type.includes('CREDIT') && event.cents > records.availableCents())
      return 'INSUFFICIENT_FUNDS';
    return webhooks.ask(approvalRequest(purchase, event, behaviour));
  }

  async function authorize(purchase, type, cents) {
    const event = { token: randomUUID(), type, cents };
    const answer = await answerTo(purchase, event);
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
