import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { confirmation } from '../partners/grid/people';
import { startServerOnGrid } from '../partners/grid/server-on-grid';
import { addMoney, banksOf, linkBank } from '../support/banks';
import { operatorOf } from '../support/operator';
import { inTurn } from '../support/outcomes';
import { usBank } from '../support/recipients';

const DAY = 86_400;
const { grid, person, advance, reconcile, services } = await startServerOnGrid();

const lastQuote = () => grid.requests.findLast(({ route }) => route === 'POST /quotes').body;

async function withBank() {
  const maria = await person();
  const { body: bank } = await linkBank(maria);
  await advance();
  await maria.post(`/v1/banks/${bank.id}/proof`, { code: lastQuote().statementDescriptor });
  await grid.completePayout(`proof:${bank.id}`);
  const { body: debit } = await addMoney(maria, bank, 500_00);
  return {
    maria,
    debit,
    read: async () => (await maria.get(`/v1/transactions/${debit.transactionId}`)).deposit,
  };
}

test('a pull waits for Grid to check the account, is held, and then reconciles', async () => {
  const { maria, debit, read } = await withBank();
  grid.conditions.isValidatingBanks = true;
  await advance(300);
  expect(await read()).toMatchObject({ state: 'pending', cancellable: true });

  grid.conditions.isValidatingBanks = false;
  await advance(60);
  expect(lastQuote()).toMatchObject({
    lockedCurrencyAmount: 500_00,
    statementDescriptor: 'SAMPLEPROV',
  });
  expect([await read(), await maria.balance()]).toMatchObject([
    { state: 'pending', cancellable: false },
    0,
  ]);

  await grid.endDebit(debit.id);
  expect([await maria.balance(), (await maria.activity()).length]).toEqual([500_00, 1]);
  expect(await reconcile()).toEqual([]);
});

test.each([
  ['R01', 'insufficient_funds'],
  ['R02', 'account_closed'],
  ['R04', 'account_invalid'],
  ['R08', 'stopped'],
  ['R10', 'unauthorized'],
  ['R16', 'other'],
])('a pull that comes back with %s is taken back as %s', async (code, returnReason) => {
  const { maria, debit, read } = await withBank();
  await advance(300);
  await grid.endDebit(debit.id);
  await grid.endDebit(debit.id, code);
  expect([await read(), await maria.balance()]).toMatchObject([
    { state: 'reversed', returnReason },
    0,
  ]);
});

test('a pull that comes back after it was spent leaves Grid at zero, and the rest is booked as owed to Grid', async () => {
  const { maria, debit } = await withBank();
  await advance(300);
  await grid.endDebit(debit.id);
  const id = await maria.send({ sourceCents: 400_00 }, usBank);
  await inTurn(2, () => advance(10));
  await grid.completePayout(id);
  await grid.endDebit(debit.id, 'R01');
  await advance(3_600);

  expect([await reconcile(), await reconcile()]).toEqual([[], []]);
  expect(await maria.balance()).toBe(-400_00);
  expect(await operatorOf({ services }).look('trial-balance')).toMatch(
    /Owed to the bank partner\D+400\.00/,
  );
});

test('where Grid has not enabled pulls, an operator is told, and the debit can still be cancelled', async () => {
  const { read } = await withBank();
  grid.failNext('POST /quotes', { status: 501, code: 'NOT_IMPLEMENTED' });
  await advance(300);
  expect(await read()).toMatchObject({ state: 'pending', cancellable: true });
  expect(await operatorOf({ services }).look('partner-problems')).toContain(
    'has not enabled ACH pulls',
  );
});

test('a proof whose quote expires is paid again, and does not fail its bank', async () => {
  const maria = await person();
  await linkBank(maria);
  for (const _ of [1, 2])
    grid.failNext('POST /quotes/:id/execute', { status: 400, code: 'INSUFFICIENT_FUNDS' });
  await advance();
  await grid.expireQuotes();
  await inTurn(2, () => advance(60));
  expect(grid.transactionsOf(maria.userId).map(({ status }) => status)).toEqual([
    'EXPIRED',
    'PROCESSING',
  ]);
  expect((await banksOf(maria)).items).toMatchObject([{ state: 'proving' }]);
});

test('a proof that comes back fails its bank, and the dollar is booked back', async () => {
  const maria = await person();
  const { body: bank } = await linkBank(maria);
  await advance();
  await grid.returnPayout(`proof:${bank.id}`);
  await advance(6 * 3_600);
  expect((await banksOf(maria)).items).toMatchObject([{ state: 'failed' }]);
  expect(await reconcile()).toEqual([]);
});

test.each([
  [['ACH', 'WIRE', 'FEDNOW', 'RTP'], 'RTP', 'us_instant', 'RTP20270310'],
  [['ACH', 'ACH_SAME_DAY', 'WIRE'], 'ACH_SAME_DAY', 'ach', null],
])(
  "to a bank that takes %j, dollars go by %s, and we pay Grid's fee",
  async (rails, paymentRail, rail, bankReference) => {
    const maria = await person();
    await maria.receive({ amountMinor: 100_00 });
    Object.assign(grid.conditions, {
      feeCents: 3_50,
      paymentRails: { ...grid.conditions.paymentRails, USD: rails },
    });
    const id = await maria.send({ sourceCents: 100_00 }, usBank);
    await inTurn(2, () => advance(10));
    await grid.completePayout(id);

    expect(lastQuote()).toMatchObject({
      destination: { paymentRail },
      lockedCurrencyAmount: 100_00,
    });
    expect(await maria.transfer(id)).toMatchObject({
      state: 'completed',
      rail,
      targetMinor: 100_00,
      feeCents: 0,
      bankReference,
    });
  },
);

async function owedCents() {
  const trialBalance = await operatorOf({ services }).look('trial-balance');
  const [, dollars = 0] = /Owed to the bank partner\D+(\d+)\.00/.exec(trialBalance) ?? [];
  return Number(dollars) * 100;
}

test('someone who leaves stays at Grid while their pull can come back, and a later return is still booked', async () => {
  const { maria, debit } = await withBank();
  await advance(300);
  await grid.endDebit(debit.id);
  const { id: recipientId } = await maria.post('/v1/recipients', usBank);
  const { id: quoteId } = await maria.post('/v1/me/deletion/quotes', { recipientId });
  const transferId = randomUUID();
  await maria.post('/v1/me/deletion', { quoteId, transferId, confirmation });
  await inTurn(2, () => advance(10));
  await grid.completePayout(transferId);
  await inTurn(3, () => advance(61));

  const isDeletedAfter = async (days) => {
    await advance((days - 1) * DAY);
    await advance(DAY);
    return grid.customerOf(maria.userId).isDeleted ?? false;
  };
  expect([await isDeletedAfter(2), await isDeletedAfter(66), await isDeletedAfter(4)]).toEqual([
    false,
    false,
    true,
  ]);

  await reconcile();
  const before = await owedCents();
  await grid.endDebit(debit.id, 'R10');
  await advance(3_600);
  expect([await reconcile(), await reconcile()]).toEqual([[], []]);
  expect((await owedCents()) - before).toBe(500_00);
});
