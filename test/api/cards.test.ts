import { sampleIdentity } from '@family/dev';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { atOnce, outcome, verdict } from '../support/outcomes';
import { partnerCard } from '../support/partners';
import { signIn } from '../support/signing-in';

const { world, url, family } = await startApi();

async function newcomer() {
  const lola = await signIn(url);
  await lola.post('/v1/consents', await lola.get('/v1/agreements'));
  const { accounts } = await lola.post('/v1/identity', sampleIdentity);
  const account = `/v1/accounts/${accounts[0].id}`;
  return {
    order: (confirmation = { pin: sampleIdentity.pin }) =>
      lola.try('POST', `${account}/cards`, { confirmation }),
    card: async () => (await lola.get(account)).spending.card,
  };
}

test('a card is ordered only once approved and with the PIN, and is active once issued', async () => {
  const lola = await newcomer();
  expect(outcome(await lola.order())).toBe('verification_pending');
  await world.advance(3);
  expect(outcome(await lola.order({}))).toBe('confirmation_required');
  expect((await lola.order()).body).toMatchObject({ state: 'ordered', last4: null });

  await world.runDue();
  expect(await lola.card()).toMatchObject({
    state: 'active',
    last4: expect.stringMatching(/^\d{4}$/),
    walletProvisioned: false,
    monthSpentCents: 0,
  });
});

test('three orders at once make one card', async () => {
  const lola = await newcomer();
  await world.advance(3);
  const replies = await atOnce(3, () => lola.order());
  const { id } = await lola.card();
  expect(replies.map(({ body }) => body.id)).toEqual([id, id, id]);
});

test.each(['fail', 'hang'])('an order outlasts an issuer whose calls %s', async (cards) => {
  const lola = await newcomer();
  await world.advance(3);
  await world.behave({ cards });
  await lola.order();
  await world.runDue();
  expect((await lola.card()).state).toBe('ordered');

  await world.behave({ cards: 'work' });
  await world.advance(5);
  expect((await lola.card()).state).toBe('active');
});

test("a lost card stops at once, and its one replacement keeps the month's spending", async () => {
  const { nanay } = await family();
  await nanay.buy(150_00);
  const replace = async () => (await nanay.confirm(`/v1/cards/${nanay.cardId}/replace`)).body;
  const card = await replace();
  expect(card).toMatchObject({ state: 'ordered', monthSpentCents: 150_00 });
  expect((await replace()).id).toBe(card.id);
  expect(verdict(await nanay.buy(1_00))).toBe('frozen');

  await world.runDue();
  expect((await partnerCard(world, nanay.cardId)).state).toBe('cancelled');
  expect(verdict(await nanay.buy(50_01, { cardId: card.id }))).toBe('limit');
  expect(verdict(await nanay.buy(50_00, { cardId: card.id }))).toBe('approved');
});
