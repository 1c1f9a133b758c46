import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { pagesOf, receiptOf, rowsOf, statementOf } from '../support/documents';
import { movements, verdict } from '../support/outcomes';

// Activity, statements, receipts, limits and totals agree on what happened to the same money.

const { world, url, person, family, goTo } = await startApi('2027-01-20T20:00:00Z');

const textOf = async (file) => (await pagesOf(await file)).flat().join('\n');

const statementLines = async (who, month) =>
  rowsOf(await statementOf(url, who, month, 'csv'))
    .filter((row) => /^(Purchase|Change)/.test(row.Type))
    .map((row) => [row['From or to'], row.Amount]);

test('a meal with a tip is one line at its final amount, whose detail shows the hold', async () => {
  const maria = await person({ balanceCents: 500_00 });
  await maria.changePurchase(await maria.buy(50_00, { merchant: 'Dinner' }), 'clear', 60_00);

  const rows = await maria.activity('?type=card');
  expect(rows).toMatchObject([{ amountCents: -60_00, state: 'posted' }]);
  expect(await statementLines(maria, '2027-01')).toEqual([['Dinner', '-60.00']]);
  expect((await maria.get(`/v1/transactions/${rows[0].id}`)).purchaseSteps).toMatchObject([
    { heldCents: 50_00, clearedCents: 0 },
    { heldCents: 0, clearedCents: 60_00 },
  ]);
});

test('a purchase or a fee whose money came back says so under its own filter', async () => {
  const maria = await person({ balanceCents: 500_00 });
  await maria.changePurchase(await maria.buy(10_00), 'expire');
  for (const refundCents of [20_00, 5_00]) {
    const purchase = await maria.buy(20_00);
    await maria.changePurchase(purchase, 'clear');
    await maria.changePurchase(purchase, 'refund', refundCents);
  }
  await maria.post(`/v1/transfers/${(await maria.send({ sourceCents: 20_00 })).id}/cancel`);

  expect((await maria.activity('?type=card')).map(({ undone }) => undone)).toEqual([
    { how: 'partly_refunded', cents: 5_00 },
    { how: 'refunded', cents: 20_00 },
    { how: 'not_charged', cents: 10_00 },
  ]);
  expect(await maria.activity('?type=fee')).toMatchObject([{ undone: { how: 'refunded' } }]);
});

test("support's credit for a member's purchase names it, frees her limit and leaves the totals", async () => {
  const { maria, nanay } = await family();
  await nanay.changePurchase(await nanay.buy(117_20, { merchant: 'Stranger' }), 'clear');
  const [purchase] = await nanay.activity();
  const { id: caseId } = await nanay.post('/v1/cases', {
    accountId: maria.accountId,
    transactionId: purchase.id,
    kind: 'not_mine',
  });
  await maria.post('/dev/cases/answer', { caseId, answer: 'Sorry.', creditCents: 117_20 });

  const [credit, original] = await nanay.activity();
  expect(await nanay.get(`/v1/transactions/${credit.id}`)).toMatchObject({
    caseId,
    original: { id: purchase.id, counterparty: 'Stranger' },
  });
  expect(original.undone).toEqual({ how: 'refunded', cents: 117_20 });
  expect((await maria.noticeKinds())[0]).toBe('credit_given');
  expect(await textOf(statementOf(url, maria, '2027'))).not.toContain('each person');
  expect(verdict(await nanay.buy(200_00))).toBe('approved');
  expect(await textOf(statementOf(url, maria, '2027'))).toContain('each person');
});

test('the first page says when an older row has changed', async () => {
  const maria = await person({ balanceCents: 500_00 });
  const version = async () =>
    (await maria.get(`/v1/accounts/${maria.accountId}/transactions?type=send`)).historyVersion;
  const { id: transferId } = await maria.send({ sourceCents: 20_00 });
  await world.advance(15);
  const before = await version();

  await maria.buy(5_00);
  expect(await version()).toBe(before);
  await maria.post('/dev/payouts/return', { transferId });
  expect(await version()).not.toBe(before);
});

test('a private note is shown to its writer, and is on nothing that is shared', async () => {
  const { maria, nanay } = await family({ canSend: true });
  const transfer = await nanay.send({ sourceCents: 20_00, note: 'Lawyer' });

  expect((await nanay.get(`/v1/transfers/${transfer.id}`)).note).toBe('Lawyer');
  expect(await nanay.activity('?search=lawyer')).not.toEqual([]);
  expect((await maria.get(`/v1/transfers/${transfer.id}`)).note).toBeNull();
  expect(await maria.activity('?search=lawyer')).toEqual([]);
  expect(await textOf(receiptOf(url, nanay, transfer))).not.toContain('Lawyer');
  expect(await textOf(statementOf(url, maria, '2027-01'))).not.toContain('Lawyer');
  expect(String((await statementOf(url, maria, '2027-01', 'csv')).bytes)).not.toContain('Lawyer');
});

test('a change after the month has ended is a line of the later month, in Activity and on the statement', async () => {
  await goTo('2027-02-01T04:00:00Z');
  const maria = await person({ balanceCents: 500_00 });
  const dinner = await maria.buy(50_00, { merchant: 'Dinner' });
  const hotel = await maria.buy(300_00, { merchant: 'Hotel' });
  await goTo('2027-02-01T10:00:00Z');
  await maria.changePurchase(dinner, 'clear', 60_00);
  await maria.changePurchase(hotel, 'clear', 220_00);

  const midnight = '2027-02-01T08:00:00Z';
  expect(await movements(maria, `?type=card&before=${midnight}`)).toEqual([
    ['card', -300_00],
    ['card', -50_00],
  ]);
  expect(await statementLines(maria, '2027-01')).toEqual([
    ['Dinner', '-50.00'],
    ['Hotel', '-300.00'],
  ]);
  expect(await maria.activity(`?from=${midnight}`)).toMatchObject([
    { amountCents: 80_00, original: { counterparty: 'Hotel' } },
    { amountCents: -10_00, original: { counterparty: 'Dinner' } },
  ]);
  expect(await statementLines(maria, '2027-02')).toEqual([
    ['Dinner', '-10.00'],
    ['Hotel', '80.00'],
  ]);
});
