// A purchase in Lithic's words. As in its examples, a debit is negative in a transaction's totals
// and positive everywhere else.

const settles = ({ type }) => /^(CLEARING|FINANCIAL|RETURN)/.test(type);
const isCredit = ({ type }) => /CREDIT|^RETURN$|^AUTHORIZATION_(REVERSAL|EXPIRY)/.test(type);
const signedCents = (event) => (isCredit(event) ? -event.cents : event.cents);

export const settledCentsOf = (event) =>
  event.result === 'APPROVED' && settles(event) ? signedCents(event) : 0;

const dollars = (amount) => ({ amount, currency: 'USD' });

const billed = ({ minorPerCent }, cents) => ({
  ...dollars(cents),
  conversion_rate: (1 / minorPerCent).toFixed(6),
});

const atTill = ({ currency, minorPerCent }, cents) => ({
  amount: Math.round(cents * minorPerCent),
  currency,
});

const sharedFields = (purchase, cents) => ({
  token: purchase.token,
  created: purchase.created,
  network: 'VISA',
  merchant: {
    descriptor: purchase.merchant,
    acceptor_id: '1',
    acquiring_institution_id: '1',
    mcc: purchase.mcc ?? '5411',
    city: 'LOS ANGELES',
    state: 'CA',
    country: 'USA',
    postal_code: null,
    street_address: null,
    phone_number: null,
  },
  service_location: null,
  acquirer_fee: purchase.surchargeCents ?? 0,
  amount: cents,
  authorization_amount: cents,
  merchant_amount: atTill(purchase, cents).amount,
  merchant_currency: purchase.currency,
});

export function approvalRequest(purchase, event, { eventTokens }) {
  const { token, last_four, spend_limit, spend_limit_duration, state, tags, type } = purchase.card;
  const cents = signedCents(event);
  return {
    event_type: 'card_authorization.approval_request',
    ...sharedFields(purchase, cents),
    ...(eventTokens && { event_token: event.token }),
    status: event.type,
    card: { token, last_four, spend_limit, spend_limit_duration, state, tags, type, memo: '' },
    amounts: {
      cardholder: billed(purchase, cents),
      merchant: atTill(purchase, cents),
      hold: settles(event) ? null : dollars(cents),
      settlement: settles(event) ? dollars(cents) : null,
    },
    settled_amount: 0,
    cash_amount: purchase.cashBackCents ?? 0,
    pos: {
      entry_mode: purchase.isOnline
        ? { card: 'NOT_PRESENT', pan: 'ECOMMERCE' }
        : { card: 'PRESENT', pan: 'ICC' },
      terminal: {
        attended: !purchase.isOnline,
        card_retention_capable: false,
        on_premise: true,
        operator: 'CARD_ACCEPTOR',
        partial_approval_capable: purchase.acceptsPartial ?? false,
        pin_capability: 'CAPABLE',
        type: 'POS_TERMINAL',
      },
    },
    cardholder_currency: 'USD',
    avs: { address: '', zipcode: '', address_on_file_match: 'NOT_PRESENT' },
    name_validation: null,
    transaction_initiator: 'CARDHOLDER',
  };
}

export function transactionUpdated(purchase) {
  const { card, events, heldCents } = purchase;
  const [opening] = events;
  const settled = events.filter((event) => event.result === 'APPROVED' && settles(event));
  const settledCents = settled.reduce((cents, event) => cents + signedCents(event), 0);
  return {
    event_type: 'card_transaction.updated',
    ...sharedFields(purchase, signedCents(opening)),
    // Always the same moment, as changes within one second would be.
    updated: purchase.created,
    card_token: card.token,
    account_token: card.account_token,
    status: statusOf(purchase, settled),
    result: opening.result,
    amounts: {
      hold: dollars(isCredit(opening) ? heldCents : -heldCents),
      cardholder: billed(purchase, -settledCents),
      merchant: atTill(purchase, -settledCents),
      settlement: dollars(-settledCents),
    },
    settled_amount: settledCents,
    events: events.map((event) => eventOf(purchase, event)),
    acquirer_reference_number: null,
    authorization_code: null,
    avs: null,
    cardholder_authentication: null,
    financial_account_token: null,
    merchant_authorization_amount: null,
    network_risk_score: null,
    pos: null,
    tags: {},
    token_info: null,
  };
}

function statusOf({ events, heldCents }, settled) {
  if (settled.length > 0) return 'SETTLED';
  if (events[0].result !== 'APPROVED') return 'DECLINED';
  if (heldCents > 0) return 'PENDING';
  return events.at(-1).type === 'AUTHORIZATION_EXPIRY' ? 'EXPIRED' : 'VOIDED';
}

const eventOf = (purchase, event) => ({
  token: event.token,
  type: event.type,
  result: event.result,
  created: event.created,
  effective_polarity: isCredit(event) ? 'CREDIT' : 'DEBIT',
  amount: signedCents(event),
  amounts: {
    cardholder: billed(purchase, event.cents),
    merchant: atTill(purchase, event.cents),
    settlement: settles(event) ? billed(purchase, event.cents) : null,
  },
  detailed_results: [event.detail ?? (event.result === 'APPROVED' ? 'APPROVED' : 'DECLINED')],
  decision_made_by: null,
  network_info: null,
  rule_results: [],
});
