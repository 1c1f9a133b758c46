import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { inTurn } from '../support/outcomes';

const { person } = await startApi();

const pay = (who, amountMinor = 5_00) => who.receive({ rail: 'ach', amountMinor });
const items = async (who) => (await who.get('/v1/notifications')).items;
const readFlags = async (who) => (await items(who)).map(({ read }) => read);
const markRead = (who, id) => who.post('/v1/notifications/read', { through: String(id) });

test('the inbox comes twenty at a time, newest first, and a new notice shifts no page', async () => {
  const maria = await person();
  await inTurn(21, (index) => pay(maria, index + 1));
  const first = await maria.get('/v1/notifications');
  await pay(maria);

  expect(first.items).toHaveLength(20);
  expect([first.items[0].values.cents, first.items[19].values.cents]).toEqual([21, 2]);
  expect(await maria.get(`/v1/notifications?cursor=${first.nextCursor}`)).toMatchObject({
    items: [{ kind: 'money_arrived', values: { cents: 1 } }, { kind: 'identity_approved' }],
    nextCursor: null,
  });
});

test('reading marks only what was seen, and is never taken back', async () => {
  const maria = await person({ balanceCents: 5_00 });
  const [seen, oldest] = await items(maria);
  await pay(maria);
  await markRead(maria, seen.id);
  await markRead(maria, oldest.id);
  expect(await readFlags(maria)).toEqual([false, true, true]);
  expect((await maria.get('/v1/me')).hasUnread).toBe(true);
});

test("reading past the end marks neither later notices nor anyone else's", async () => {
  const [maria, jose] = [await person(), await person()];
  await markRead(maria, 999_999_999);
  expect((await maria.get('/v1/me')).hasUnread).toBe(false);

  await pay(maria);
  expect(await readFlags(maria)).toEqual([false, true]);
  expect(await readFlags(jose)).toEqual([false]);
});
