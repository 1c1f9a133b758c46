import { randomUUID } from 'node:crypto';
import { customerIdOf, partnerCardIdOf, sign } from '@family/dev';

export async function postWebhook(url, { headers, body }, source = 'payments') {
  const response = await fetch(`${url}/webhooks/${source}`, { method: 'POST', headers, body });
  return { status: response.status, body: await response.json() };
}

/** Sends a signed event, as the partner that it belongs to would. */
export const postEvent = (url, event, id = randomUUID()) =>
  postWebhook(
    url,
    sign({ id, event }),
    event.type === 'identity.decided' ? 'verification' : 'payments',
  );

/** A new $100 by ACH, unless `changes` say otherwise. */
export const depositEvent = ({ userId }, changes = {}) => ({
  type: 'deposit.landed',
  depositId: randomUUID(),
  revision: 1,
  customerId: customerIdOf(userId),
  state: 'completed',
  rail: 'ach',
  originalMinor: 100_00,
  originalCurrency: 'USD',
  partnerAccountId: 'checking',
  sender: 'Harbor Clinic',
  ...changes,
});

/** What the partner itself has on record for a transfer. */
export const partnerPayout = (world, transferId) =>
  world.outside.store
    .selectFrom('outside.payouts')
    .selectAll()
    .where('transferId', '=', transferId)
    .executeTakeFirst();

export const keptEvent = (world, id) =>
  world.services.db
    .selectFrom('partnerEvents')
    .selectAll()
    .where('id', '=', `payments:${id}`)
    .executeTakeFirst();

/** The issuer's question about a new purchase, unless `changes` name an earlier one. */
export const authorizationRequest = ({ cardId }, amountCents, changes = {}) => ({
  purchaseId: randomUUID(),
  requestId: randomUUID(),
  cardId: partnerCardIdOf(cardId),
  amountCents,
  merchant: 'Corner Market',
  merchantMinor: amountCents,
  merchantCurrency: 'USD',
  ...changes,
});

export const postAuthorization = (url, request) =>
  postWebhook(url, sign(request), 'authorizations');

/** The issuer's first report of that request's purchase, in which it amounts to nothing unless `changes` say otherwise. */
export const purchaseEvent = ({ requestId, amountCents: _asked, ...facts }, changes = {}) => ({
  ...facts,
  type: 'purchase.updated',
  revision: 1,
  requestIds: [requestId],
  heldCents: 0,
  clearedCents: 0,
  refundedCents: 0,
  ...changes,
});

/** What the issuer itself has on record for a card. */
export const partnerCard = (world, cardId) =>
  world.outside.store
    .selectFrom('outside.cards')
    .selectAll()
    .where('id', '=', partnerCardIdOf(cardId))
    .executeTakeFirst();

/** What the stand-ins hold in a person's dollar account, or in `platform` or `issuer`. */
export async function cashOf(world, whose) {
  const account = whose.userId ? customerIdOf(whose.userId) : whose;
  const held = await world.outside.store
    .selectFrom('outside.cash')
    .select('cents')
    .where('account', '=', account)
    .executeTakeFirst();
  return held?.cents ?? 0;
}
