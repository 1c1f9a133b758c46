import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { inTurn, movements } from '../support/outcomes';

const { world, person } = await startApi();

const pathOf = ({ accountId }, query) => `/v1/accounts/${accountId}/transactions?${query}`;
const amounts = ({ items }) => items.map(({ amountCents }) => amountCents);
const receive = (who, amountMinor) => who.receive({ rail: 'ach', amountMinor });

test('pages neither skip nor repeat rows of one instant, even as new ones arrive', async () => {
  const maria = await person();
  await inTurn(6, (index) => receive(maria, index + 1));
  const first = await maria.get(pathOf(maria, 'limit=3'));
  await receive(maria, 7);
  const second = await maria.get(pathOf(maria, `limit=3&cursor=${first.nextCursor}`));

  expect(amounts(first)).toEqual([6, 5, 4]);
  expect(amounts(second)).toEqual([3, 2, 1]);
  expect(second.nextCursor).toBeNull();
});

test('a page has 30 rows unless asked otherwise', async () => {
  const maria = await person();
  await inTurn(31, (index) => receive(maria, index + 1));
  const { items, nextCursor } = await maria.get(pathOf(maria, ''));
  expect(items).toHaveLength(30);
  expect(amounts(await maria.get(pathOf(maria, `cursor=${nextCursor}`)))).toEqual([1]);
  expect(await maria.activity('?limit=100')).toHaveLength(31);
});

test('the type filter shows one kind of row', async () => {
  const maria = await person({ balanceCents: 50_00 });
  await maria.send({ sourceCents: 10_00 });
  expect(await movements(maria, '?type=send')).toEqual([['send', -10_00]]);
  expect(await movements(maria, '?type=fee')).toEqual([['fee', -1_99]]);
  expect(await movements(maria, '?type=receive')).toEqual([['receive', 50_00]]);
  expect(await movements(maria, '?type=card')).toEqual([]);
});

test("a send's row carries its transfer's state, names and reference", async () => {
  const maria = await person({ balanceCents: 50_00 });
  const { id, reference } = await maria.send({ sourceCents: 10_00 });
  await world.advance(15);
  const [row] = await maria.activity();
  expect(await maria.get(`/v1/transactions/${row.id}`)).toEqual({
    ...row,
    reference,
    reportable: true,
    caseId: null,
    purchaseSteps: [],
    surchargeCents: 0,
    dispute: null,
    deposit: null,
  });
  expect(row).toMatchObject({
    refId: id,
    counterparty: 'Luzviminda Santos',
    originalMinor: 564_00,
    originalCurrency: 'PHP',
    transfer: { state: 'completed', nickname: 'Nanay', institution: 'GCash' },
  });
});

test("a month runs from its first instant to its last, in the device's zone", async () => {
  const { clock } = world.outside;
  const { email } = await person();
  const moments = ['03-31T23:59:59.999', '04-01T00:00:00', '04-30T23:59:59.999', '05-01T00:00:00'];
  for (const [index, moment] of moments.entries()) {
    await clock.moveBy(Date.parse(`2027-${moment}+08:00`) - clock.now().getTime());
    await person({ email, balanceCents: index + 1 });
  }
  const maria = await person({ email });
  const april = new URLSearchParams({
    from: '2027-04-01T00:00:00+08:00',
    before: '2027-05-01T00:00:00+08:00',
  });
  expect(amounts(await maria.get(pathOf(maria, april)))).toEqual([3, 2]);
});

test.each([
  'cursor=abc',
  'cursor=1_99999999999999999999',
  'limit=0',
  'limit=101',
  'type=gift',
  'from=yesterday',
  'before=2027-13-01T00:00:00Z',
])('the query %s is refused by name', async (query) => {
  const maria = await person();
  const { body } = await maria.try('GET', pathOf(maria, query));
  expect(Object.keys(body.data.fields)).toEqual([query.split('=')[0]]);
});
