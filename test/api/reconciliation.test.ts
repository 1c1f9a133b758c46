import { randomUUID } from 'node:crypto';
import { customerIdOf } from '@family/dev';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { startApi } from '../support/api-test';
import { operatorOf } from '../support/operator';
import { atOnce, inTurn, movements, outcome } from '../support/outcomes';
import { partnerFaults } from '../support/partner-faults';
import { authorizationRequest, depositEvent, postEvent, purchaseEvent } from '../support/partners';

const { world, url, anyone, person } = await startApi('2027-03-02T12:00:00Z');
const { db } = world.services;
const { act, look } = operatorOf(world);
const DAY = 24 * 60 * 60;

const reconcile = async () => (await anyone.post('/dev/reconcile')).differences;
const differencesOf = async (cashAccount) =>
  (await reconcile()).filter((found) => found.cashAccount === cashAccount);
const plant = (cashAccount, amountCents, reference?) =>
  anyone.post('/dev/cash/plant', { cashAccount, amountCents, reference });
const scheduleReconciliation = (dueAt) =>
  db.updateTable('dailyTasks').set({ dueAt }).where('id', 'like', '%reconciliation').execute();

test('after a week without webhooks, one reconciliation restores the balance, and the events then change nothing', async () => {
  const maria = await person({ balanceCents: 1_000_00 });
  const earlier = await maria.receive({ rail: 'ach', amountMinor: 70_00 });
  await world.behave({ events: 'hold' });
  await scheduleReconciliation('infinity');
  onTestFinished(() => scheduleReconciliation('epoch'));

  for (let day = 0; day < 7; day += 1) {
    await maria.receive({ rail: 'ach', amountMinor: 200_00 });
    await maria.receive({ rail: 'sepa', amountMinor: 100_00 });
    await maria.receive({ rail: 'usdc', amountMinor: 10_000_000, state: 'pending' });
    const purchase = await maria.buy(30_00);
    await maria.buy(8_00, { forced: true });
    const [, returned] = await inTurn(2, () => maria.send({ sourceCents: 20_00 }));
    await world.advance(DAY);
    await maria.changePurchase(purchase, 'refund', 5_00);
    await anyone.post('/dev/payouts/return', { transferId: returned.id });
  }
  await anyone.post('/dev/deposits/change', { ...earlier, state: 'reversed' });
  // We know only of what we approved: each day, one purchase and two sends.
  expect(await maria.balance()).toBe(1_070_00 - 7 * 73_98);

  expect(await reconcile()).toEqual([]);
  // Each day brings $318, and takes $25, $8 and $21.99.
  expect(await maria.balance()).toBe(1_000_00 + 7 * 263_01);

  const everything = async () => [
    await maria.activity('?limit=100'),
    await maria.noticeKinds(),
    await look('trial-balance'),
  ];
  const repaired = await everything();
  await world.behave({ events: 'reorder' });
  await world.deliverEvents();
  expect(await everything()).toEqual(repaired);
  expect(await partnerFaults(db)).toEqual([]);
});

test('the daily run finds a lost deposit by itself, and the person is told once', async () => {
  const maria = await person();
  await world.behave({ events: 'lose' });
  await maria.receive({ rail: 'wire', amountMinor: 640_00 });
  expect(await maria.balance()).toBe(0);

  await world.advance(2 * DAY);
  expect(await maria.balance()).toBe(640_00);
  expect((await maria.noticeKinds()).filter((kind) => kind === 'money_arrived')).toHaveLength(1);
});

test('a run that fails is made up for, and several at once count everything once', async () => {
  const maria = await person();
  await world.behave({ events: 'lose', payouts: 'fail' });
  await maria.receive({ rail: 'ach', amountMinor: 50_00 });
  await world.advance(2 * DAY);
  expect(outcome(await anyone.try('POST', '/dev/reconcile'))).toBe('partner_unavailable');

  await world.behave({ payouts: 'deliver' });
  expect(await atOnce(3, reconcile)).toEqual([[], [], []]);
  expect(await movements(maria)).toEqual([['receive', 50_00]]);
});

test('a payout that is on its way is in transit, and no difference', async () => {
  const maria = await person({ balanceCents: 100_00 });
  await world.behave({ payouts: 'stall' });
  const { id } = await maria.send({ sourceCents: 40_00 });
  await world.advance(15);
  expect(await reconcile()).toEqual([]);
  expect(await look('in-transit')).toContain(id);
});

test.for([
  ['platform', 'platform_cash'],
  ['issuer', 'issuer_cash'],
  ['an idle family', 'family_cash'],
])(
  'a cent planted at %s is reported until an adjustment books it',
  async ([place, ledgerAccount]) => {
    const { accountId } = await person({ balanceCents: 5_00 });
    await world.advance(2 * DAY);
    const [cashAccount, ...whose] =
      ledgerAccount === 'family_cash' ? [accountId, '--account', accountId] : [place];
    await plant(cashAccount, 1);

    const cent = {
      kind: 'balance_differs',
      cashAccount,
      reference: 'unitemised',
      oursCents: 0,
      theirsCents: 1,
      since: expect.any(String),
    };
    expect(await inTurn(2, reconcile)).toEqual([[cent], [cent]]);
    expect(
      await act(
        'adjust',
        '0.01',
        '--debit',
        ledgerAccount,
        '--credit',
        'credits_and_losses',
        ...whose,
      ),
    ).toMatch(/^Done\./);
    expect(await reconcile()).toEqual([]);
  },
);

test('a transaction that only the bank has is reported', async () => {
  const { accountId: cashAccount } = await person({ balanceCents: 50_00 });
  await plant(cashAccount, -12_00, 'gym-direct-debit');
  expect(await differencesOf(cashAccount)).toEqual([
    {
      kind: 'only_theirs',
      cashAccount,
      reference: 'gym-direct-debit',
      oursCents: 0,
      theirsCents: -12_00,
      since: world.outside.clock.now().toISOString(),
    },
  ]);
});

test('a deposit that only we have is reported, even if one that only the bank has offsets it', async () => {
  const maria = await person();
  await postEvent(url, depositEvent(maria, { depositId: 'invented' }));
  await plant(maria.accountId, 100_00, 'unexplained');
  expect(await differencesOf(maria.accountId)).toMatchObject([
    { kind: 'only_ours', reference: 'invented', oursCents: 100_00, theirsCents: 0 },
    { kind: 'only_theirs', reference: 'unexplained' },
  ]);
});

test('a deposit whose amounts differ is reported', async () => {
  const maria = await person();
  const { depositId } = await maria.receive({ rail: 'ach', amountMinor: 100_00 });
  await postEvent(url, depositEvent(maria, { depositId, revision: 2, originalMinor: 100_01 }));
  expect(await differencesOf(maria.accountId)).toMatchObject([
    { kind: 'amounts_differ', oursCents: 100_01, theirsCents: 100_00 },
  ]);
});

test('a purchase that only we have, and one on a card that we do not know, are reported', async () => {
  const maria = await person({ balanceCents: 50_00 });
  await postEvent(
    url,
    purchaseEvent(authorizationRequest(maria, 9_00, { purchaseId: 'invented' }), {
      clearedCents: 9_00,
    }),
  );
  await world.behave({ events: 'lose' });
  const { purchaseId } = await maria.buy(4_00, { cardId: randomUUID(), forced: true });

  expect(await differencesOf('issuer')).toMatchObject([
    { kind: 'only_ours', reference: 'invented', oursCents: -9_00 },
    { kind: 'only_theirs', reference: purchaseId, theirsCents: -4_00 },
  ]);
  const [unapplied] = await differencesOf(null);
  expect(await act('read-event', unapplied.reference)).toContain(purchaseId);
  await act('dismiss-event', unapplied.reference);
  expect(await differencesOf(null)).toEqual([]);
});

test('a statement that cannot be read is reported, and does not stop the others', async () => {
  const [maria, jose] = await inTurn(2, () => person({ balanceCents: 5_00 }));
  await plant(jose.accountId, 1);
  const { payments } = world.services;
  world.services.payments = {
    ...payments,
    readBankStatement: (customerId, ...rest) =>
      customerId === customerIdOf(maria.userId)
        ? Promise.reject(new Error('Closed'))
        : payments.readBankStatement(customerId, ...rest),
  };
  const found = await reconcile().finally(() => (world.services.payments = payments));
  expect(found).toContainEqual(
    expect.objectContaining({ kind: 'statement_unread', cashAccount: maria.accountId }),
  );
  expect(found).toContainEqual(
    expect.objectContaining({ kind: 'balance_differs', cashAccount: jose.accountId }),
  );
  expect(await differencesOf(maria.accountId)).toEqual([]);
});

test('idle families are read in turn, even those that have never had money', async () => {
  const { rows: idle } = await sql`
    with opened as (
      insert into users (id, email, customer_id, created_at)
      select id, id, ${customerIdOf('')} || id, ${world.outside.clock.now()}
      from (select gen_random_uuid() as id from generate_series(1, 60)) as made returning id, created_at
    )
    insert into accounts (owner_id, time_zone, created_at) select id, 'UTC', created_at from opened returning id`.execute(
    db,
  );
  for (const { id } of idle) await plant(id, 3);

  const counts = await inTurn(3, async () => {
    await world.outside.clock.moveBy(1_000);
    return (await reconcile()).filter(({ theirsCents }) => theirsCents === 3).length;
  });
  expect(counts[0]).toBeLessThanOrEqual(25);
  expect(counts[2]).toBe(60);
});
