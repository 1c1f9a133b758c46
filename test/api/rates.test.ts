import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { watchNotices } from '../support/notices';
import { inTurn, outcome } from '../support/outcomes';

const api = await startApi();
const { world, person, anyone, goTo } = api;
const moveTo = (rate) => anyone.post('/dev/rates', { currency: 'PHP', rate });
const addAlert = (who, rate, currency = 'PHP') =>
  who.try('POST', '/v1/rate-alerts', { currency, rate });

test('the history has the last rate of each day on which we fetched one, for 30 days', async () => {
  await moveTo('55');
  await goTo('2027-03-12T08:00Z');
  await moveTo('57.25');
  await world.behave({ rates: 'fail' });
  await goTo('2027-03-13T08:00Z');
  await world.behave({ rates: 'work', chosenRates: {} });
  await goTo('2027-04-09T08:00Z');
  expect(await (await person()).get('/v1/rates?currency=php')).toEqual({
    today: '2027-04-09',
    items: [
      { day: '2027-03-12', rate: '57.250000' },
      { day: '2027-04-09', rate: '56.400000' },
    ],
  });
});

test('an alert is sent once for each time that the rate rises to it', async () => {
  const maria = await person();
  const heard = await watchNotices(api, maria);
  const [first, again] = await inTurn(2, () => addAlert(maria, '58'));
  expect([first.body, again.body.id]).toMatchObject([
    { rate: '58.000000', reached: false },
    first.body.id,
  ]);
  for (const rate of ['57.9999', '58', '58.4', '57.9', '58.1234', '59']) await moveTo(rate);
  await maria.delete(`/v1/rate-alerts/${first.body.id}`);
  for (const rate of ['57', '60']) await moveTo(rate);
  expect((await heard()).pushes.map(({ title }) => title)).toEqual([
    'A dollar now buys ₱58.00',
    'A dollar now buys ₱58.1234',
  ]);
});

test('an alert for a rate that has been passed waits for the next crossing', async () => {
  const maria = await person();
  await moveTo('56.4');
  expect((await addAlert(maria, '56')).body.reached).toBe(true);
  await moveTo('56.5');
  expect(await maria.noticeKinds()).not.toContain('rate_reached');
});

test('a person has ten alerts, each for a positive rate of a currency that moves', async () => {
  const maria = await person();
  const refused = [
    await addAlert(maria, '0'),
    await addAlert(maria, '58,5'),
    await addAlert(maria, '1', 'USDC'),
  ];
  expect(refused.map(outcome)).toEqual(Array(3).fill('invalid_input'));
  const added = await inTurn(11, (index) => addAlert(maria, String(25_400 + index), 'VND'));
  expect(added.slice(-2).map(outcome)).toEqual(['ok', 'too_many_alerts']);
});
