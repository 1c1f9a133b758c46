import { expect, test } from 'vitest';
import { OPENING_CENTS } from '../partners/lithic/fake-lithic';
import { operatorOf } from '../support/operator';
import { inTurn } from '../support/outcomes';
import { startSystem } from './system';

const { grid, lithic, advance, reconcile, services, webhookUrl, personWith, orderCard } =
  await startSystem();
const { act, look } = operatorOf({ services });
const DAY = 24 * 60 * 60;

test('money that was at the issuer before we began is a difference, until it is recorded', async () => {
  expect(await reconcile()).toMatchObject([
    { kind: 'balance_differs', cashAccount: 'issuer', theirsCents: OPENING_CENTS },
  ]);
  const proposal = await act('adjust', '100,000', '--debit', 'issuer_cash', '--credit', 'capital');
  await operatorOf({ services }, 'ana').act('approve-adjustment', proposal.split(' ').at(-1));
  expect(await reconcile()).toEqual([]);
});

test('lost webhooks about old and new payments are made up for, on any page, and change nothing when they come', async () => {
  const maria = await personWith(1_000_00);
  const card = await orderCard(maria);
  const oldDeposit = await maria.receive({ amountMinor: 70_00 });
  const oldPurchase = (await card.swipe(30_00)).purchaseId;
  await lithic.clear(oldPurchase);
  const oldSend = await maria.send({ sourceCents: 100_00 });
  await advance(10);
  await grid.completePayout(oldSend);
  await inTurn(3, () => advance(DAY));
  const before = await maria.balance();
  expect(grid.cashCents(maria.userId)).toBe(before);

  grid.conditions.largestPage = 2;
  grid.webhooks.postTo(undefined);
  lithic.behave({ events: 'hold' });
  await grid.changeDeposit(oldDeposit, 'FAILED');
  await grid.returnPayout(oldSend);
  await lithic.refund(oldPurchase, 5_00);
  await inTurn(5, () => maria.receive({ amountMinor: 10_00 }));
  await maria.receive({ rail: 'sepa', amountMinor: 100_00 });
  await inTurn(5, () => lithic.force({ card: card.atLithic.token, amountCents: 2_00 }));
  await lithic.collect();

  expect(await reconcile()).toEqual([]);
  expect(await maria.balance()).toBe(before - 70_00 + 101_99 + 5_00 + 50_00 + 108_00 - 10_00);
  const books = await look('trial-balance');
  expect(books).toMatch(/\(issuer_cash\) +\$99,965\.00\n.*\(owed_to_issuer\)\n/s);

  const activity = await maria.activity();
  lithic.behave({ events: 'reorder' });
  await lithic.webhooks.deliver();
  grid.webhooks.postTo(webhookUrl);
  await grid.webhooks.deliver();
  expect([await maria.activity(), await look('trial-balance')]).toEqual([activity, books]);
  expect(await reconcile()).toEqual([]);
});

test('a run asks only for what is new since the last one', async () => {
  await reconcile();
  const [gridSeen, lithicSeen, lastRun] = [
    grid.requests.length,
    lithic.requests.length,
    services.clock.now(),
  ];
  await reconcile();

  const starts = [...grid.requests.slice(gridSeen), ...lithic.requests.slice(lithicSeen)]
    .filter(({ query }) => query.status !== 'FAILED')
    .flatMap(({ query }) => query.startDate ?? query.begin ?? []);
  expect(starts.length).toBeGreaterThan(5);
  expect(starts.filter((start) => lastRun - Date.parse(start) > 6 * 60_000)).toEqual([]);
});

test('a cent planted at each partner, and a debit that only Grid has, are reported', async () => {
  const maria = await personWith(100_00);
  await reconcile();
  grid.plantCents(1, maria.userId);
  grid.plantCents(-1);
  lithic.addCash(1);
  grid.webhooks.postTo(undefined);
  const debit = await maria.receive({ amountMinor: 60_00, direction: 'DEBIT' });
  grid.webhooks.take();

  const found = (await reconcile()).map(({ kind, cashAccount, theirsCents }) => [
    kind,
    cashAccount,
    theirsCents,
  ]);
  expect(new Set(found)).toEqual(
    new Set([
      ['balance_differs', maria.accountId, 1],
      ['balance_differs', 'platform', -1],
      ['balance_differs', 'issuer', 1],
      ['only_theirs', maria.accountId, -60_00],
      ['event_unapplied', null, null],
    ]),
  );
  expect(await look('differences')).toContain(debit);
});
