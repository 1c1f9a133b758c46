import { movePayout } from '@family/dev';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { operatorOf } from '../support/operator';
import { inTurn } from '../support/outcomes';
import { cashOf, postEvent } from '../support/partners';

const { world, url, anyone, person } = await startApi();
const { look, act } = operatorOf(world);

/** Maria had $100, and her send of $60 failed and was refunded. The partner then pays it after all. */
async function paidAfterRefund() {
  const maria = await person({ balanceCents: 100_00 });
  await world.behave({ payouts: 'refuse' });
  const { id } = await maria.send({ sourceCents: 60_00 });
  await world.advance(20);
  await movePayout(world.outside, id, { from: 'failed', to: 'completed' });
  await world.deliverEvents();
  return { maria, id };
}

test('a payout that completes after its refund is booked once, as our loss, and the sender is told', async () => {
  const { maria, id } = await paidAfterRefund();
  await postEvent(url, { type: 'payout.completed', transferId: id });

  expect(await maria.get(`/v1/transfers/${id}`)).toMatchObject({
    state: 'failed',
    deliveredAfterRefund: true,
    timeline: ['pending', 'processing', 'failed', 'completed'].map((state) => ({ state })),
  });
  expect(await maria.activity('?type=send')).toMatchObject([
    { transfer: { deliveredAfterRefund: true } },
  ]);
  expect((await maria.noticeKinds()).slice(0, 2)).toEqual([
    'transfer_delivered_late',
    'transfer_undelivered',
  ]);
  expect(await look('trial-balance')).toMatch(/credits_and_losses\) +\$60\.00\n/);
  expect(await anyone.post('/dev/reconcile')).toEqual({ differences: [] });

  await world.advance(86_400);
  expect([await maria.balance(), await cashOf(world, maria)]).toEqual([100_00, 100_00]);
});

test('it waits for an operator, who can charge the sender', async () => {
  const { maria, id } = await paidAfterRefund();
  expect(await look('late-payouts')).toContain(id);

  expect(await inTurn(2, () => act('charge-late-payout', id))).toEqual([
    "Done. The family's balance is now $40.00.",
    expect.stringContaining('already been made'),
  ]);
  expect((await maria.activity())[0]).toMatchObject({
    rail: 'correction',
    amountCents: -60_00,
    original: { id, counterparty: 'Luzviminda Santos' },
  });
  expect((await maria.noticeKinds())[0]).toBe('late_transfer_charged');
  expect(await inTurn(2, () => act('mark-reviewed', id))).toEqual([
    'Done.',
    'Failed: not_in_that_state',
  ]);
  expect(await maria.balance()).toBe(40_00);
  expect(await look('late-payouts')).not.toContain(id);
});

test('if it then comes back, the loss is undone and the operator sees it again', async () => {
  const { maria, id } = await paidAfterRefund();
  await act('mark-reviewed', id);
  await anyone.post('/dev/payouts/return', { transferId: id });
  await postEvent(url, { type: 'payout.completed', transferId: id });

  expect(await maria.get(`/v1/transfers/${id}`)).toMatchObject({ deliveredAfterRefund: false });
  expect(await maria.balance()).toBe(100_00);
  expect(await look('late-payouts')).toContain(id);
  expect(await anyone.post('/dev/reconcile')).toEqual({ differences: [] });
});

test('reconciliation finds it if its webhook is lost', async () => {
  await world.behave({ events: 'lose' });
  const { id } = await paidAfterRefund();
  expect(await look('late-payouts')).not.toContain(id);
  expect(await anyone.post('/dev/reconcile')).toEqual({ differences: [] });
  expect(await look('late-payouts')).toContain(id);
});
