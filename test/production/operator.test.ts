import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { operatorOf } from '../support/operator';
import { outcome, verdict } from '../support/outcomes';
import { expectMail, newEmail, signIn } from '../support/signing-in';

const { world, url, person, anyone } = await startApi();
const { db } = world.services;
const { look, act } = operatorOf(world);

test('an act needs a reason, and is written in a log that cannot be changed', async () => {
  const maria = await person({ balanceCents: 50_00 });
  expect(await look('freeze', maria.accountId)).toContain("'--reason <text>' not specified");
  expect(await act('freeze', maria.accountId)).toBe('Done.');
  expect(await act('freeze', maria.accountId)).toBe('Failed: not_in_that_state');
  expect(verdict(await maria.buy(1_00))).toBe('frozen');

  await act('unfreeze', maria.accountId);
  expect(verdict(await maria.buy(1_00))).toBe('approved');
  expect(
    await db
      .selectFrom('operatorLog')
      .select(['act', 'operator', 'reason'])
      .where('subject', '=', maria.accountId)
      .orderBy('id')
      .execute(),
  ).toEqual([
    { act: 'freeze', operator: 'sam', reason: 'Ticket 7' },
    { act: 'unfreeze', operator: 'sam', reason: 'Ticket 7' },
  ]);
  expect(await look('log')).toContain("act: 'unfreeze'");
  await expect(db.deleteFrom('operatorLog').execute()).rejects.toThrow('never changes');
});

test('a user is found by address, id, account or name', async () => {
  const maria = await person();
  for (const text of [
    ` ${maria.email.toUpperCase()}`,
    maria.userId,
    maria.accountId,
    'maria santos reyes',
  ])
    expect(await act('find', text)).toContain(maria.userId);
  expect(await act('find', '%')).toBe('None.');
});

test('restored access ends every session, warns the old address, and holds new sends for a day', async () => {
  const maria = await person({ balanceCents: 50_00 });
  const email = newEmail();
  const [pin] = /\d{6}/.exec(
    await act('restore-access', maria.userId, '--email', email, '--new-pin'),
  );
  expect(outcome(await maria.try('GET', '/v1/me'))).toBe('session_expired');
  await expectMail(url, maria, 'Your email address was changed');

  const again = await signIn(url, email);
  const reveal = async () =>
    outcome(
      await again.try('POST', `/v1/cards/${maria.cardId}/page`, {
        purpose: 'details',
        confirmation: { pin },
      }),
    );
  expect(await reveal()).toBe('reset_hold');
  await world.advance(86_400);
  expect(await reveal()).toBe('ok');
});

test('reconciling mends a return that we never heard of, and fails on what it cannot mend', async () => {
  const maria = await person({ balanceCents: 50_00 });
  const { id } = await maria.send({ sourceCents: 10_00 });
  await world.advance(20);
  await world.behave({ events: 'hold' });
  await anyone.post('/dev/payouts/return', { transferId: id });

  expect(await act('reconcile')).toBe('None.');
  expect(await maria.balance()).toBe(50_00);

  await anyone.post('/dev/cash/plant', { cashAccount: 'platform', amountCents: 1 });
  expect(await act('reconcile')).toMatch(/balance_differs.*Failed/s);
  await world.behave({ payouts: 'fail' });
  expect(await act('reconcile')).toBe('Failed: partner_unavailable');
});

test('the audit fails when the books are wrong', async () => {
  const { accountId } = await person();
  const setBalance = (balanceCents) =>
    db.updateTable('accounts').set({ balanceCents }).where('id', '=', accountId).execute();
  await setBalance(1);
  expect(await look('audit')).toMatch(/A balance differs.*Failed/s);
  await setBalance(0);
  expect(await look('audit')).toBe('The books are clean.');
});
