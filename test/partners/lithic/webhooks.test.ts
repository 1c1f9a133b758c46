import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { postWebhook } from '../../support/partners';
import { startApiOnLithic } from './lithic-test';
import { signed } from './webhooks';

const { url, person, lithic, issuer, cardOf } = await startApiOnLithic();
const { webhookSecret, authorizationSecret } = lithic.settings;

/** $40 held of $100, and then cleared for $45. Neither report has been delivered. */
async function unreportedPurchase() {
  const maria = await person({ balanceCents: 100_00 });
  const ask = vi.spyOn(lithic.webhooks, 'ask');
  lithic.behave({ events: 'hold' });
  const { purchaseId } = await lithic.swipe({ card: cardOf(maria), amountCents: 40_00 });
  await lithic.clear(purchaseId, 45_00);
  const [held, cleared] = lithic.webhooks.outbox.splice(0).map(({ message }) => message);
  return { maria, request: ask.mock.lastCall[0], held, cleared };
}

test.each([
  ['no signature', (message) => ({ ...signed(message, webhookSecret), headers: {} })],
  ["the other route's secret", (message, _secret, other) => signed(message, other)],
  [
    'a signature six minutes old',
    (message, secret) => signed(message, secret, { sentAt: new Date(Date.now() - 360_000) }),
  ],
  [
    'the signature of another body',
    (message, secret) => ({ ...signed(message, secret), headers: signed({}, secret).headers }),
  ],
])('a webhook with %s moves no money', async (_what, forge) => {
  const { maria, request, cleared } = await unreportedPurchase();
  const another = { ...request, token: randomUUID() };
  const replies = [
    await postWebhook(url, forge(cleared, webhookSecret, authorizationSecret)),
    await postWebhook(url, forge(another, authorizationSecret, webhookSecret), 'authorizations'),
  ];
  expect(replies).toMatchObject([{ status: 401 }, { status: 401 }]);
  expect(await maria.balance()).toBe(60_00);
});

test('a request that is asked again holds its money once', async () => {
  const { maria } = await unreportedPurchase();
  expect(await lithic.webhooks.askAgain()).toBe('APPROVED');
  expect(await maria.balance()).toBe(60_00);
});

test('old news under a new id changes nothing', async () => {
  const { maria, held, cleared } = await unreportedPurchase();
  for (const report of [cleared, held, cleared]) {
    expect(await postWebhook(url, signed(report, webhookSecret))).toMatchObject({ status: 200 });
    expect(await maria.balance()).toBe(55_00);
  }
});

test('an event of no interest is acknowledged', async () => {
  await lithic.webhooks.emit({ event_type: 'card.created', card_token: randomUUID() });
  expect(lithic.webhooks.outbox).toEqual([]);
});

test('a request is for the hold where that exceeds the price', async () => {
  const { request } = await unreportedPurchase();
  request.amounts.hold.amount = 48_00;
  expect(issuer.readAuthorization(signed(request, authorizationSecret))).toMatchObject({
    amountCents: 48_00,
    merchantMinor: 40_00,
  });
});

test.each([40_00, -40_00])('a hold reported as %i is a debit', async (amount) => {
  const { held } = await unreportedPurchase();
  held.amounts.hold.amount = amount;
  expect(issuer.readEvent(signed(held, webhookSecret).body).heldCents).toBe(40_00);
});

test('a report without its events is not read as a purchase for nothing', async () => {
  const { cleared } = await unreportedPurchase();
  const bare = signed({ ...cleared, events: undefined }, webhookSecret);
  expect(() => issuer.readEvent(bare.body)).toThrow('without its events');
});

test('an event of a type that we did not subscribe to is reported as unknown', () => {
  const { body } = issuer.verifyWebhook(signed({ event_type: 'card.reissued' }, webhookSecret));
  expect(issuer.readEvent(body)).toEqual({ type: 'unknown', partnerType: 'card.reissued' });
});
