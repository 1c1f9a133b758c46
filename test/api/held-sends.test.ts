import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { actingAs, gcash, member } from '../support/callers';
import { setTerms } from '../support/invitations';
import { operatorOf } from '../support/operator';
import { bbva } from '../support/recipients';
import { NEW_PIN, resetPin } from '../support/security';

const { world, url, person } = await startApi();
const sam = operatorOf(world);
const DAY = 86_400;

/** Someone who has had $2,000 and a recipient for two days, on a device that has just signed in. */
async function onNewDevice() {
  const first = await person({ balanceCents: 2_011_99 });
  await sent(first, 10_00, gcash);
  await world.advance(2 * DAY);
  return person({ email: first.email });
}

async function sent(who, sourceCents, recipient = bbva) {
  const { id } = await who.send({ sourceCents }, recipient);
  await world.advance(20);
  return who.get(`/v1/transfers/${id}`);
}

test("a newcomer's first large send goes through", async () => {
  expect((await sent(await person({ balanceCents: 5_000_00 }), 4_990_00)).state).toBe('completed');
});

test.for([
  ['most of the balance to someone paid before', 1_900_00, gcash],
  ['less than 70% of it to someone new', 1_390_00, bbva],
])('a new device can send %s', async ([, cents, recipient]) => {
  expect((await sent(await onNewDevice(), cents, recipient)).state).toBe('completed');
});

test('most of the balance, from a new device to someone new, waits until an operator releases it', async () => {
  const maria = await onNewDevice();
  const { id, ...held } = await sent(maria, 1_500_00);
  expect(held).toMatchObject({ state: 'pending', inReview: true });
  expect((await maria.noticeKinds())[0]).toBe('transfer_in_review');
  expect(await sam.look('held-transfers')).toContain('new_device');
  expect(await sam.act('retry-transfer', id)).toMatch(/^Failed/);

  expect(await sam.act('release-transfer', id)).toBe('Done.');
  await world.advance(20);
  expect(await maria.get(`/v1/transfers/${id}`)).toMatchObject({
    state: 'completed',
    inReview: false,
  });
  expect((await sent(maria, 400_00)).state).toBe('completed');
});

test('smaller sends are added up', async () => {
  const maria = await onNewDevice();
  expect([(await sent(maria, 800_00)).inReview, (await sent(maria, 800_00)).inReview]).toEqual([
    false,
    true,
  ]);
});

test.for([
  ['an operator stops it', 'failed', (_who, id) => sam.act('stop-transfer', id)],
  ['its sender cancels it', 'cancelled', (who, id) => who.post(`/v1/transfers/${id}/cancel`)],
  ['nobody decides for three days', 'failed', () => world.advance(3 * DAY)],
])('a held send is refunded when %s', async ([, state, end]) => {
  const maria = await onNewDevice();
  const { id } = await sent(maria, 1_500_00);
  await end(maria, id);

  expect(await maria.get(`/v1/transfers/${id}`)).toMatchObject({ state, inReview: false });
  expect(await maria.balance()).toBe(2_000_00);
  expect(await sam.act('release-transfer', id)).toMatch(/^Failed/);
});

test("waiting out a PIN reset's hold does not avoid it", async () => {
  const thief = await onNewDevice();
  await resetPin(url, thief);
  await world.advance(DAY + 60);
  expect((await sent(actingAs(url, { ...thief, pin: NEW_PIN }), 1_500_00)).inReview).toBe(true);
});

test('the eleventh new destination in a day is held', async () => {
  const mule = await person({ balanceCents: 5_000_00 });
  const held = [];
  for (let number = 10; number <= 20; number++)
    held.push((await sent(mule, 100_00, { ...gcash, mobile: `0917 555 01${number}` })).inReview);
  expect(held.indexOf(true)).toBe(10);
});

test('an accomplice whom the new device lets send is held too', async () => {
  const thief = await onNewDevice();
  const accomplice = await member(url, thief);
  await setTerms(thief, accomplice, { monthlyLimit: null, canSend: true });
  expect((await sent(accomplice, 1_900_00)).inReview).toBe(true);
});
