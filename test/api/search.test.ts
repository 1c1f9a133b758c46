import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { inTurn, movements } from '../support/outcomes';
import { bdo } from '../support/recipients';

const { world, anyone, person, member } = await startApi();

const find = (who, search, more = {}) =>
  movements(who, `?${new URLSearchParams({ search, ...more })}`);

async function pagesOf(who, query) {
  const pages = [];
  for (let cursor = ''; cursor !== null;) {
    const { items, nextCursor } = await who.get(
      `/v1/accounts/${who.accountId}/transactions?${query}&cursor=${cursor}`,
    );
    pages.push(items.map(({ amountCents }) => amountCents));
    cursor = nextCursor;
  }
  return pages;
}

const maria = await person();
const nanay = await member(maria, { canSend: true });
await maria.receive({
  rail: 'ach',
  amountMinor: 1_200_75,
  sender: 'O’Brien Clinic',
  memo: 'Night shifts',
});
await maria.send({ targetMinor: 10_000_00, note: 'Matrícula' });
await maria.buy(8_00, { merchant: 'Panadería Muñoz' });
await world.advance(60);
await nanay.buy(12_50, { merchant: 'PANADERIA MUNOZ', currency: 'PHP' });
await nanay.send({ sourceCents: 30_00, note: 'Roof' }, { ...bdo, nickname: 'Sweetheart' });

const pay = ['receive', 1_200_75];
const fee = ['fee', -1_99];
const [tuition, roof] = [
  ['send', -177_30],
  ['send', -30_00],
];
const [ownersBread, membersBread] = [
  ['card', -8_00],
  ['card', -12_50],
];

test.each([
  ['luzviminda', [roof, fee, membersBread, tuition, fee]],
  ['santos  LUZ', [roof, fee, membersBread, tuition, fee]],
  ['nanay', [tuition, fee]],
  ['matricula', [tuition, fee]],
  ['nanay matrícula', [tuition, fee]],
  ['roof', []],
  ['gcash', [tuition, fee]],
  ['nanay 177.30', [tuition]],
  ['muñoz $8', [ownersBread]],
  ['purchase', [membersBread, ownersBread]],
  ['Mun\u0303oz', [membersBread, ownersBread]],
  ["o'brien", [pay]],
  ['night-shift', [pay]],
  ['177.30', [tuition]],
  ['177,3', [tuition]],
  ['$177', [tuition]],
  ['₱10,000', [tuition]],
  ['1.200,75', [pay]],
  ['705', [membersBread]],
  ['1.99', [fee, fee]],
  ['177.31', []],
  ['nanay clinic', []],
  ['%', []],
  ['_', []],
  ['\\', []],
  ['9'.repeat(30), []],
])('the owner searches for %s', async (search, found) => {
  expect(await find(maria, search)).toEqual(found);
});

test('a search keeps to the type, the member and the dates', async () => {
  const moment = '2027-03-10T12:00:30Z';
  expect(await find(maria, 'nanay', { type: 'send' })).toEqual([tuition]);
  expect(await find(maria, '1.99', { type: 'send' })).toEqual([]);
  expect(await find(maria, 'munoz', { userId: nanay.userId })).toEqual([membersBread]);
  expect(await find(maria, '8', { userId: nanay.userId })).toEqual([]);
  expect(await find(maria, 'munoz', { from: moment })).toEqual([membersBread]);
  expect(await find(maria, 'munoz', { before: moment })).toEqual([ownersBread]);
});

test("a member finds others' rows only at the level of everything, and nobody finds another account's", async () => {
  const kuya = await member(maria, { visibility: 'everything' });
  expect(await find(kuya, 'munoz')).toEqual([membersBread, ownersBread]);
  expect(await find(nanay, 'munoz')).toEqual([membersBread]);
  for (const who of [nanay, await person()])
    for (const search of ['clinic', '1200.75', '10000'])
      expect(await find(who, search)).toEqual([]);
  await expect(find(nanay, 'munoz', { userId: maria.userId })).rejects.toThrow('not_allowed');
});

test("a recipient's nickname finds a send only for whoever gave it", async () => {
  expect(await find(nanay, 'sweetheart')).toEqual([roof, fee]);
  expect(await find(maria, 'sweetheart')).toEqual([]);
});

test('any part of a name finds it, however short and in any script', async () => {
  const jose = await person({ balanceCents: 500_00 });
  await jose.buy(1_11, { merchant: 'SM Φαρμακείο 東京 7' });
  await jose.buy(2_22, { merchant: 'Bakery' });

  for (const search of ['s', 'sm', 'mφ', 'ΦΑΡΜΑΚΕΙΟ', 'ακε', '京', '東京7', '7 sm'])
    expect([search, await find(jose, search, { type: 'card' })]).toEqual([
      search,
      [['card', -1_11]],
    ]);
  for (const search of ['ms', '京東']) expect(await find(jose, search)).toEqual([]);
});

test('a purchase that cleared for more is found at its new amount', async () => {
  const jose = await person({ balanceCents: 500_00 });
  const { purchaseId } = await jose.buy(40_00);
  await anyone.post('/dev/purchases/change', { purchaseId, act: 'clear', amountCents: 46_00 });
  expect([await find(jose, '40'), await find(jose, '46')]).toEqual([[], [['card', -46_00]]]);
});

test('pages hold each match once, newest first, whether it matched by name, amount or both', async () => {
  const jose = await person();
  const kinds = [
    (cents) => ({ sender: 'Route 66', amountMinor: 1_00 + cents }),
    (cents) => ({ sender: 'Clinic', amountMinor: 66_00 + cents }),
    (cents) => ({ sender: `Pier 66, gate ${cents}`, amountMinor: 66_00 + cents }),
    (cents) => ({ sender: 'Clinic', amountMinor: 5_00 + cents }),
  ];
  await inTurn(12, (index) => jose.receive({ rail: 'ach', ...kinds[index % 4](index) }));

  expect(await pagesOf(jose, 'search=66&limit=2')).toEqual([
    [66_10, 66_09],
    [1_08, 66_06],
    [66_05, 1_04],
    [66_02, 66_01],
    [1_00],
  ]);
});

test('pages hold every match when more names match than a page holds', async () => {
  const jose = await person({ balanceCents: 500_00 });
  await inTurn(12, (index) => jose.buy(1_00 + index, { merchant: `Tienda ${index}` }));

  expect(await pagesOf(jose, 'search=tienda&limit=4')).toEqual([
    [-1_11, -1_10, -1_09, -1_08],
    [-1_07, -1_06, -1_05, -1_04],
    [-1_03, -1_02, -1_01, -1_00],
  ]);
});

test('a row is found by its reference, however that is typed', async () => {
  const [{ reference }] = await maria.activity('?type=receive');
  for (const typed of [reference, reference.toLowerCase().replace('-', '')])
    expect(await find(maria, typed)).toEqual([pay]);
});

test('earlier transfers are found by a nickname that was added later', async () => {
  const rosa = await person({ balanceCents: 100_00 });
  const { recipientId } = await rosa.send({ sourceCents: 30_00 }, bdo);
  await rosa.patch(`/v1/recipients/${recipientId}`, { name: bdo.name, nickname: 'Bunso' });
  expect(await find(rosa, 'bunso')).toEqual([roof, fee]);
});

test('a removed member stays among those whom Activity can be filtered by', async () => {
  const rosa = await person({ balanceCents: 100_00 });
  const abuela = await member(rosa, { nickname: 'Abuela' });
  await abuela.buy(5_00);
  await rosa.confirm(`/v1/members/${abuela.memberId}/remove`);
  const { former } = await rosa.get(`/v1/accounts/${rosa.accountId}/members`);
  expect(former).toEqual([{ userId: abuela.userId, name: 'Abuela' }]);
});

test('money that came back or was held is found by the word that Activity shows for it', async () => {
  const rosa = await person({ balanceCents: 100_00 });
  await rosa.post(`/v1/transfers/${(await rosa.send({ sourceCents: 30_00 })).id}/cancel`);
  expect(await find(rosa, 'cancelled')).toEqual([['reversal', 31_99]]);

  const deposit = await rosa.receive({ rail: 'ach', amountMinor: 9_00 });
  await rosa.post('/dev/deposits/change', { ...deposit, state: 'held' });
  expect(await find(rosa, 'held')).toEqual([['reversal', -9_00]]);
});
