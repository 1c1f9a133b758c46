import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import {
  authorizationRequest,
  postAuthorization,
  postEvent,
  purchaseEvent,
} from '../support/partners';

const { world, url, person, family } = await startApi();

async function daysPass(days) {
  for (let day = 0; day < days; day += 1) {
    await world.outside.clock.moveBy(86_400_000);
    await world.runDue();
  }
}

/** We approve a request that the issuer then keeps no record of. */
async function forgottenApproval(holder, cents, changes?) {
  const request = authorizationRequest(holder, cents, changes);
  expect((await postAuthorization(url, request)).body.approved).toBe(true);
  return request;
}

test('a purchase whose webhooks are lost still settles, and they change nothing when they come', async () => {
  const maria = await person({ balanceCents: 100_00 });
  await world.behave({ events: 'hold' });
  await maria.buy(30_00);
  await daysPass(1);
  const settled = await maria.activity();
  expect(settled[0]).toMatchObject({ amountCents: -30_00, state: 'posted' });

  await world.behave({ events: 'deliver' });
  await world.runDue();
  expect(await maria.activity()).toEqual(settled);
  expect(await maria.balance()).toBe(70_00);
});

test("a forgotten hold returns to the balance and the member's limit after a week, and can still be charged", async () => {
  const { maria, nanay } = await family();
  const request = await forgottenApproval(nanay, 200_00);
  await daysPass(6);
  expect(await maria.balance()).toBe(300_00);
  await daysPass(1);
  expect(await maria.balance()).toBe(500_00);
  expect(await nanay.buy(200_00)).toMatchObject({ approved: true });

  await postEvent(url, purchaseEvent(request, { clearedCents: 200_00 }));
  expect(await maria.balance()).toBe(100_00);
});

test('a forgotten increase is released, and a later refund does not hold it again', async () => {
  const maria = await person({ balanceCents: 100_00 });
  const { purchaseId } = await maria.buy(30_00);
  await forgottenApproval(maria, 20_00, { purchaseId });
  await daysPass(1);
  expect(await maria.balance()).toBe(50_00);
  await daysPass(7);
  expect(await maria.balance()).toBe(70_00);

  const report = await world.services.payments.findPurchase(purchaseId);
  await postEvent(url, { ...report, revision: report.revision + 1, refundedCents: 30_00 });
  expect(await maria.balance()).toBe(100_00);
});

test('while the issuer does not answer, a hold is released only once it is 30 days old', async () => {
  const maria = await person({ balanceCents: 100_00 });
  await forgottenApproval(maria, 100_00);
  await world.behave({ cards: 'fail' });
  await daysPass(29);
  expect(await maria.balance()).toBe(0);
  expect((await maria.get('/v1/me/deletion')).waitingFor).toEqual(['hold']);

  await daysPass(1);
  expect(await maria.balance()).toBe(100_00);
  expect((await maria.get('/v1/me/deletion')).waitingFor).toEqual([]);
});
