import { createHash, createPublicKey, verify } from 'node:crypto';
import { mixed, object, string, type InferType } from 'yup';
import type { PartnerEvent, WebhookSource } from '../../ports/partner-events';
import { objectWithId, instant, parseJson, parse } from './parse';
import { paymentEventOf } from './payment-events';
import { transaction } from './transactions';
import { attemptOf, identityEventOf, verification } from './verdicts';

const signatureHeader = object({ s: string().required() }).required();

const envelope = objectWithId.shape({
  type: string().required(),
  timestamp: instant().required(),
  data: mixed(),
});

const customerType = string().matches(/^CUSTOMER\./);
const aboutCustomer = object({
  type: customerType.required(),
  data: object({ id: mixed() }).required(),
}).required();

const changedAccount = object({
  customerId: string(),
  status: string().required(),
  balance: object({ currency: object({ code: string().required() }).required() }).required(),
}).required();

/** Grid sends these about our own calls, or as a side effect of a payment that it also reports. */
const ignoredSubjects = new Set(['CUSTOMER', 'EXTERNAL_ACCOUNT', 'INTERNAL_ACCOUNT', 'TEST']);

/**
 * Verifies and translates Grid's webhooks. Old ones are accepted, because Grid retries for a week.
 * Event ids and revisions make a replay harmless.
 */
export function gridWebhooks(settings: {
  webhookPublicKey: string;
  platformAccountId: string;
}): WebhookSource {
  const key = createPublicKey(settings.webhookPublicKey);
  return {
    verifyWebhook({ headers, body }) {
      const header = headers['x-grid-signature'];
      if (typeof header !== 'string' || !verify('sha256', body, key, signatureIn(header)))
        return 'forged';
      const webhook = parseJson(body.toString());
      const hasId = objectWithId.isValidSync(webhook, { strict: true });
      const id = hasId ? webhook.id : createHash('sha256').update(body).digest('hex');
      return { id, body: webhook === undefined ? body : withoutIdentityDetails(webhook) };
    },
    readEvent: (body) =>
      eventOf(parse(envelope, parseJson(body.toString()), 'webhook'), settings.platformAccountId),
  };
}

const identityFields = new Set([
  'counterpartyInformation',
  'documentNumber',
  'identifier',
  'taxId',
]);

/** Removes tax IDs and the like, which we never store. Of a customer's record it keeps the id. */
function withoutIdentityDetails(webhook: unknown): Buffer {
  const isCustomer = aboutCustomer.isValidSync(webhook, { strict: true });
  const kept = isCustomer ? { ...webhook, data: { id: webhook.data.id } } : webhook;
  return Buffer.from(
    JSON.stringify(kept, (key, value: unknown) => (identityFields.has(key) ? undefined : value)),
  );
}

/** Accepts the signature as bare base64 or wrapped in JSON, since Grid documents both. */
function signatureIn(header: string): Buffer {
  const wrapped = parseJson(header);
  const isWrapped = signatureHeader.isValidSync(wrapped, { strict: true });
  return Buffer.from(isWrapped ? wrapped.s : header, 'base64');
}

function eventOf(
  { type, timestamp, data }: InferType<typeof envelope>,
  platformAccountId: string,
): PartnerEvent | undefined {
  const [subject = ''] = type.split('.');
  if (subject === 'VERIFICATION')
    return identityEventOf(attemptOf({ updatedAt: timestamp, ...parse(verification, data, type) }));
  if (type === 'CUSTOMER.KYC_APPROVED' || type === 'CUSTOMER.KYC_REJECTED') {
    return {
      type: 'identity.decided',
      attemptId: parse(objectWithId, data, type).id,
      revision: Date.parse(timestamp),
      rejection: type === 'CUSTOMER.KYC_APPROVED' ? null : 'refused',
    };
  }
  if (/^INTERNAL_ACCOUNT\.(STATUS|FUNDING_INSTRUCTIONS)_UPDATED$/.test(type)) {
    const { customerId, status, balance } = parse(changedAccount, data, type);
    const isBlocked = balance.currency.code === 'USD' && ['FROZEN', 'CLOSED'].includes(status);
    if (customerId) return { type: 'account.changed', customerId, isBlocked };
    // An operator must know if the platform's own account is blocked.
    return isBlocked ? { type: 'unknown', partnerType: type } : undefined;
  }
  // The other return rate events are warnings, which go to an operator as unknown events do.
  if (ignoredSubjects.has(subject) || type === 'ACH_RETURN_RATE.NORMAL') return undefined;
  if (subject !== 'INCOMING_PAYMENT' && subject !== 'OUTGOING_PAYMENT')
    return { type: 'unknown', partnerType: type };

  const payment = parse(transaction, data, type);
  return type.endsWith('.REFUND_FAILED')
    ? { type: 'anomaly', what: 'refund_failed', partnerTransactionId: payment.id }
    : paymentEventOf(payment, { platformAccountId, sentAt: timestamp });
}
