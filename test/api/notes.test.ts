import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { movements, outcome } from '../support/outcomes';

const { url, person, family } = await startApi();
const WALLET = '0x8ba1f109551bD432803012645Ac136ddd64DBA72';

const write = (who, { id }, note) => who.put(`/v1/transactions/${id}/note`, { note });
const found = (who, search) => movements(who, `?${new URLSearchParams({ search })}`);

test('each person has their own note on a purchase, which only they see and find', async () => {
  const { maria, nanay } = await family();
  await nanay.buy(12_00);
  const [row] = await nanay.activity();
  await write(maria, row, 'Ask her about this');
  await write(nanay, row, '  Regalo para kay María ');

  expect([(await maria.activity())[0].note, (await nanay.activity())[0].note]).toEqual([
    'Ask her about this',
    'Regalo para kay María',
  ]);
  for (const search of ['regalo', 'corner REGALO', 'regalo 12'])
    expect(await found(nanay, search)).toEqual([['card', -12_00]]);
  expect(await found(maria, 'regalo')).toEqual([]);
});

test("a transfer's note can be changed or deleted, and its old words no longer find it", async () => {
  const maria = await person({ balanceCents: 100_00 });
  const transfer = await maria.send({ sourceCents: 20_00, note: 'Tuition' });
  const { historyVersion } = await maria.get(`/v1/accounts/${maria.accountId}/transactions`);
  await write(maria, transfer, 'Roof');
  expect((await maria.get(`/v1/transfers/${transfer.id}`)).note).toBe('Roof');
  expect(await found(maria, 'tuition')).toEqual([]);
  expect((await maria.get(`/v1/accounts/${maria.accountId}/transactions`)).historyVersion).not.toBe(
    historyVersion,
  );
  await write(maria, transfer, '');
  expect((await maria.activity())[0].note).toBeNull();
});

test("a payer's name shows on past and future deposits, and with the reference and note is in search and exports", async () => {
  const { maria, nanay } = await family({ visibility: 'everything' });
  await maria.receive({
    rail: 'usdc',
    amountMinor: 900_000_000,
    sender: WALLET,
    memo: 'Invoice 41',
  });
  const [first] = await maria.activity();
  await maria.put(`/v1/transactions/${first.id}/payer-name`, { name: '=Acme' });
  await write(maria, first, 'Logo work');
  await maria.receive({ rail: 'usdc', amountMinor: 700_000_000, sender: WALLET.toLowerCase() });

  expect((await maria.activity()).slice(0, 2)).toMatchObject([
    { payerName: '=Acme' },
    { payerName: '=Acme', memo: 'Invoice 41' },
  ]);
  expect(await found(maria, 'acme')).toEqual([
    ['receive', 700_00],
    ['receive', 900_00],
  ]);
  expect(await found(maria, 'acme invoice')).toEqual([['receive', 900_00]]);
  expect([(await nanay.activity())[0].payerName, await found(nanay, 'acme')]).toEqual([null, []]);

  const csv = await fetch(`${url}/v1/accounts/${maria.accountId}/statements/2027-03?format=csv`, {
    headers: { authorization: `Bearer ${maria.token}` },
  });
  expect(await csv.text()).toMatch(/,Logo work,.*,'=Acme,Invoice 41\r\n/);
  expect((await maria.confirm('/v1/me/export')).body.transactions[1]).toMatchObject({
    note: 'Logo work',
    payerName: '=Acme',
    memo: 'Invoice 41',
  });
});

test('only a deposit has a payer', async () => {
  const maria = await person({ balanceCents: 100_00 });
  const { id } = await maria.send({ sourceCents: 20_00 });
  expect(
    outcome(await maria.try('PUT', `/v1/transactions/${id}/payer-name`, { name: 'Acme' })),
  ).toBe('not_allowed');
});
