import { randomUUID } from 'node:crypto';
import { customerIdOf, sign } from '@family/dev';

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
  type: 'deposit.updated',
  depositId: randomUUID(),
  revision: 1,
  customerId: customerIdOf(userId),
  state: 'completed',
  rail: 'ach',
  originalMinor: 100_00,
  originalCurrency: 'USD',
  amountCents: 100_00,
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
