import { expect, test } from 'vitest';
import { forBursts, startApi } from '../support/api-test';
import { inTurn, outcome, verdict } from '../support/outcomes';
import { authorizationRequest, postAuthorization } from '../support/partners';

const { url, person, member } = await startApi(undefined, forBursts);

/** Each spender tries seven purchases and three sends, all at once, and each costs $10. */
async function rush(spenders) {
  const acts = [];
  for (const who of spenders) {
    const orders = await inTurn(3, async () => who.order(await who.quote({ sourceCents: 8_01 })));
    const buy = async () =>
      verdict((await postAuthorization(url, authorizationRequest(who, 10_00))).body);
    acts.push(
      ...orders.map((order) => async () => outcome(await who.try('POST', '/v1/transfers', order))),
      ...Array.from({ length: 7 }, () => buy),
    );
  }
  const results = await Promise.all(acts.map((act) => act()));
  const count = (...kinds) => results.filter((result) => kinds.includes(result)).length;
  return {
    paid: count('approved', 'ok'),
    limit: count('limit', 'monthly_limit'),
    balance: count('balance', 'insufficient_balance'),
  };
}

test('50 simultaneous purchases and sends stop exactly at each limit', async () => {
  const maria = await person({ balanceCents: 1_000_00 });
  const limits = [20_00, 50_00, 80_00, 90_00];
  const members = await inTurn(4, (index) =>
    member(maria, { monthlyLimitCents: limits[index], canSend: true }),
  );

  expect(await rush([maria, ...members])).toEqual({ paid: 34, limit: 16, balance: 0 });
  expect(
    (await maria.members()).map(({ spending }) => [spending.limitCents, spending.spentCents]),
  ).toEqual(expect.arrayContaining([[null, 100_00], ...limits.map((cents) => [cents, cents])]));
  expect(await maria.balance()).toBe(660_00);
});

test('50 simultaneous purchases and sends stop exactly at the balance', async () => {
  const maria = await person({ balanceCents: 410_00 });
  const members = await inTurn(4, () =>
    member(maria, { monthlyLimitCents: 100_00, canSend: true }),
  );
  expect(await rush([maria, ...members])).toEqual({ paid: 41, limit: 0, balance: 9 });
  expect(await maria.balance()).toBe(0);
});
