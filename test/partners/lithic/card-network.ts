import { randomUUID } from 'node:crypto';
import { approvalRequest } from './messages';

/** Where an event's result is not the very word that we answered. */
const recordedAs = { VELOCITY_EXCEEDED: 'USER_TRANSACTION_LIMIT' };

const mistakes = {
  wrong_cvv: 'CARD_SECURITY_CODE_INCORRECT',
  wrong_expiry: 'CARD_EXPIRY_DATE_INCORRECT',
  expired: 'CARD_EXPIRED',
};

/** Tills and merchants. Each act resolves once our server has been told of it. */
export function cardNetwork({ cards, behaviour, webhooks, records, now }) {
  const { purchases } = records;

  function begin({ card, amountCents, merchant = 'Corner Market', ...till }) {
    return {
      ...till,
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

  /** The third wrong PIN blocks it. */
  async function wrongPin(card) {
    if (card.pin_status === 'BLOCKED') return { result: 'DECLINED', detail: 'PIN_BLOCKED' };
    card.wrongPins = (card.wrongPins ?? 0) + 1;
    if (card.wrongPins === 3) await setPinStatus(card, 'BLOCKED');
    return { result: 'INCORRECT_PIN', detail: 'CARD_PIN_INCORRECT' };
  }

  function setPinStatus(card, pin_status) {
    Object.assign(card, { pin_status, wrongPins: 0 });
    return webhooks.emit({
      event_type: 'card.pin_updated',
      card_token: card.token,
      pin_status,
      status_reason: pin_status === 'OK' ? 'PIN_SET' : 'EXCESSIVE_PIN_ATTEMPTS',
    });
  }

  /** Lithic itself declines for a mistake, a card that is not open, and when the programme's cash is too low. */
  function answerTo(purchase, event) {
    const { card, mistake } = purchase;
    if (mistake)
      return mistake === 'wrong_pin'
        ? wrongPin(card)
        : { result: 'DECLINED', detail: mistakes[mistake] };
    if (card.state.startsWith('PENDING'))
      return { result: 'DECLINED', detail: 'CARD_NOT_ACTIVATED' };
    if (card.state !== 'OPEN') return { result: `CARD_${card.state}` };
    if (!event.type.includes('CREDIT') && event.cents > records.availableCents())
      return { result: 'INSUFFICIENT_FUNDS' };
    return webhooks.ask(approvalRequest(purchase, event, behaviour));
  }

  async function authorize(purchase, type, askedCents) {
    const event = { token: randomUUID(), type, cents: askedCents };
    const {
      result: answer,
      detail,
      approved_amount: partialCents,
      balance,
    } = (await answerTo(purchase, event)) ?? {};
    const cents = partialCents ?? askedCents;
    const approved = answer === 'APPROVED';
    const holds = approved && !type.startsWith('FINANCIAL');
    const result = recordedAs[answer] ?? answer ?? 'DECLINED';
    await report(
      purchase,
      { ...event, cents, result, detail },
      purchase.heldCents + (holds ? cents : 0),
    );
    return {
      approved,
      answer,
      partialCents,
      availableCents: balance?.available,
      purchaseId: purchase.token,
    };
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

    /** The cardholder submits a PIN in Lithic's own field. */
    setPin: (token) =>
      setPinStatus(
        cards.find((card) => card.token === token),
        'OK',
      ),

    ship(token) {
      const card = cards.find((each) => each.token === token);
      if (card.state === 'PENDING_FULFILLMENT') card.state = 'PENDING_ACTIVATION';
      return webhooks.emit({
        event_type: 'card.shipped',
        card_token: token,
        bulk_order_token: null,
        shipping_method: 'Ex-US standard with tracking',
        tracking_number: '9400111899223',
      });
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
