import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { addMoney, banksOf, codeAtBank, linkBank, provedBank } from '../support/banks';
import { jobsTried } from '../support/notices';
import { operatorOf } from '../support/operator';
import { inTurn, movements, outcome } from '../support/outcomes';
import { usBank } from '../support/recipients';
import { inbox } from '../support/signing-in';

const api = await startApi('2027-03-08T15:00:00Z');
const { world, url, person, setStatus } = api;
const { act } = operatorOf(world);
const DAY = 86_400;

const pass = async (seconds) => {
  await world.outside.clock.moveBy(seconds * 1_000);
  await world.runDue();
};

async function debited(cents = 500_00, changes?) {
  const maria = await person();
  const bank = await provedBank(world, maria, changes);
  const { body: debit } = await addMoney(maria, bank, cents);
  return {
    maria,
    bank,
    debit,
    read: async () => (await maria.get(`/v1/transactions/${debit.transactionId}`)).deposit,
    sendBack: (returnReason) =>
      maria.post('/dev/deposits/change', {
        depositId: `debit:${debit.id}`,
        state: 'reversed',
        returnReason,
      }),
  };
}

async function waitOutTheHold() {
  await pass(300);
  await pass(5 * DAY);
}

test('a debit is authorized in writing, waits outside the balance, and arrives once', async () => {
  const { maria, bank, debit, read } = await debited();
  expect((await addMoney(maria, bank, 500_00, debit.id)).body).toEqual(debit);
  expect(await read()).toMatchObject({
    state: 'pending',
    expectedOn: '2027-03-11',
    cancellable: true,
  });

  await jobsTried(world);
  const words =
    'I, Maria Santos Reyes, authorize Sample Provider, Inc. to debit $500.00 once, by ACH, from my account Chase •••• 6789, on or after March 8, 2027.';
  expect((await inbox(url, maria.email)).filter(({ text }) => text.startsWith(words))).toHaveLength(
    1,
  );
  expect(await act('debit-authorization', debit.transactionId)).toContain(words);

  await pass(300);
  expect([await maria.balance(), (await read()).cancellable]).toEqual([0, false]);
  expect(outcome(await maria.try('POST', `/v1/deposits/${debit.transactionId}/cancel`))).toBe(
    'debit_sent',
  );
  await pass(3 * DAY);
  expect(await maria.activity()).toMatchObject([
    { amountCents: 500_00, state: 'posted', rail: 'bank_debit', counterparty: 'Chase •••• 6789' },
  ]);
  expect(await maria.post('/dev/reconcile')).toEqual({ differences: [] });
});

test('a bank is proved by the code in our $1.00, and five wrong codes end it', async () => {
  const maria = await person();
  const [{ body: bank }, { body: again }] = await inTurn(2, () => linkBank(maria));
  expect(again.id).toBe(bank.id);
  expect(outcome(await addMoney(maria, bank, 5_00))).toBe('bank_not_proved');
  await world.runDue();
  const code = await codeAtBank(maria);
  const prove = ({ id }, typed) => maria.try('POST', `/v1/banks/${id}/proof`, { code: typed });

  const wrong = code === '000000' ? '000001' : '000000';
  await Promise.all(Array.from({ length: 8 }, () => prove(bank, wrong)));
  expect((await prove(bank, code)).body.data).toMatchObject({ triesLeft: 0 });

  const { body: second } = await linkBank(maria);
  await world.runDue();
  expect((await prove(second, ` CODE${await codeAtBank(maria)}`)).body.state).toBe('proved');
});

test('three banks a year can be linked, removed ones included, and one that does not exist is reported', async () => {
  const maria = await person();
  const { body: first } = await linkBank(maria);
  await maria.delete(`/v1/banks/${first.id}`);
  for (const accountNumber of ['5550003', '5551234']) await linkBank(maria, { accountNumber });
  expect(outcome(await linkBank(maria))).toBe('too_many_banks');

  await world.runDue();
  expect(
    Object.fromEntries(
      (await banksOf(maria)).items.map((bank) => [bank.accountNumber, bank.state]),
    ),
  ).toEqual({ 5550003: 'failed', 5551234: 'proving' });
  expect((await maria.noticeKinds())[0]).toBe('bank_failed');
});

test('the limit is $1,000 a day, also for debits made at once, until one is 60 days old', async () => {
  const maria = await person();
  const bank = await provedBank(world, maria);
  const replies = await Promise.all([1, 2, 3].map(() => addMoney(maria, bank, 400_00)));
  expect(replies.map(outcome).toSorted((a, b) => a.localeCompare(b))).toEqual([
    'debit_limit',
    'ok',
    'ok',
  ]);
  expect(await banksOf(maria)).toMatchObject({ dailyLimitCents: 1_000_00, leftCents: 200_00 });

  await waitOutTheHold();
  await pass(55 * DAY - 301);
  const limit = async () => (await banksOf(await person({ email: maria.email }))).leftCents;
  expect(await limit()).toBe(1_000_00);
  await pass(1);
  expect(await limit()).toBe(5_000_00);
});

test.each([
  [
    'cancelled',
    ({ maria, debit }) => inTurn(2, () => maria.post(`/v1/deposits/${debit.transactionId}/cancel`)),
  ],
  ['cancelled', ({ maria, bank }) => maria.delete(`/v1/banks/${bank.id}`)],
  ['cancelled', ({ debit }) => act('cancel-debit', debit.transactionId)],
  ['not_started', ({ maria }) => setStatus(maria, 'frozen')],
])(
  'a debit that is revoked in time never reaches the partner (%#)',
  async (returnReason, revoke) => {
    const scene = await debited();
    await revoke(scene);
    await waitOutTheHold();
    expect(await scene.read()).toMatchObject({ state: 'reversed', returnReason });
    expect(
      await world.services.payments.findPayment(
        `debit:${scene.debit.id}`,
        AbortSignal.timeout(5_000),
      ),
    ).toBeNull();
  },
);

test('a search for "cancelled" finds a cancelled debit, and not one that is on its way', async () => {
  const { maria, bank, debit } = await debited(120_00);
  await maria.post(`/v1/deposits/${debit.transactionId}/cancel`);
  await addMoney(maria, bank, 80_00);
  for (const word of ['Cancelled', 'cancelado'])
    expect(await movements(maria, `?search=${word}`)).toEqual([['receive', 120_00]]);
});

test('a debit whose reply was lost cannot be cancelled, and is made once', async () => {
  const { maria, debit } = await debited();
  await world.behave({ payouts: 'hang_after' });
  await pass(300);
  expect(outcome(await maria.try('POST', `/v1/deposits/${debit.transactionId}/cancel`))).toBe(
    'debit_sent',
  );
  await world.behave({ payouts: 'deliver', events: 'lose' });
  await waitOutTheHold();
  await pass(3_600);
  expect((await maria.activity('?type=receive')).map(({ state }) => state)).toEqual(['posted']);
});

test('a return during the hold adds nothing, says why, and is not retried', async () => {
  const { maria, read } = await debited(500_00, { accountNumber: '5550002' });
  await waitOutTheHold();
  expect(await read()).toMatchObject({ state: 'reversed', returnReason: 'insufficient_funds' });
  expect([
    await maria.balance(),
    (await maria.activity()).length,
    (await maria.noticeKinds())[0],
  ]).toEqual([0, 1, 'debit_returned']);
  expect(await banksOf(maria)).toMatchObject({ isStopped: false, items: [{ state: 'proved' }] });
});

test('a closed account takes no more debits', async () => {
  const { maria, bank, sendBack } = await debited();
  await pass(300);
  await sendBack('account_closed');
  expect(outcome(await addMoney(maria, bank, 5_00))).toBe('bank_not_proved');
});

test('a return as unauthorized takes spent money back, opens a case, and stops debits until an operator allows them', async () => {
  const { maria, bank, debit, sendBack } = await debited();
  await waitOutTheHold();
  await maria.send({ sourceCents: 200_00 }, usBank);
  const before = await maria.balance();
  const { body: waiting } = await addMoney(maria, bank, 5_00);
  await inTurn(2, () => sendBack('unauthorized'));
  await pass(300);
  expect((await maria.get(`/v1/transactions/${waiting.transactionId}`)).deposit.returnReason).toBe(
    'not_started',
  );

  expect(await maria.balance()).toBe(before - 500_00);
  expect((await maria.get('/v1/cases')).items).toMatchObject([
    { kind: 'not_mine', transactionId: debit.transactionId },
  ]);
  expect(
    [await addMoney(maria, bank, 5_00), await linkBank(maria, { accountNumber: '5551234' })].map(
      outcome,
    ),
  ).toEqual(['debits_stopped', 'debits_stopped']);
  await act('allow-debits', maria.accountId);
  expect(outcome(await addMoney(maria, bank, 5_00))).toBe('ok');
});
