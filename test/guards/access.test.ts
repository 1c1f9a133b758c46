import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { outcome } from '../support/outcomes';
import { partnerPayout } from '../support/partners';

const { world, person, member, setStatus } = await startApi();

async function twoPeople() {
  const [maria, other] = [
    await person({ balanceCents: 500_00 }),
    await person({ balanceCents: 50_00 }),
  ];
  return { maria, other, transfer: await maria.send({ sourceCents: 100_00 }) };
}

test("nobody quotes from another person's account or confirms their quote", async () => {
  const { maria, other } = await twoPeople();
  await expect(other.quote({ accountId: maria.accountId, sourceCents: 5_00 })).rejects.toThrow(
    'not_found',
  );
  const hers = await maria.quote({ sourceCents: 5_00 });
  expect(outcome(await other.try('POST', '/v1/transfers', other.order(hers)))).toBe('not_found');
  expect(await maria.balance()).toBe(398_01);
});

test("the id of another person's transfer or deposit neither returns it nor sends", async () => {
  const { maria, other } = await twoPeople();
  const order = other.order(await other.quote({ sourceCents: 5_00 }));
  for (const { refId } of await maria.activity()) {
    const { body } = await other.try('POST', '/v1/transfers', { ...order, id: refId });
    expect(body.data).toEqual({ code: 'invalid_input', fields: { id: 'id_taken' } });
  }
  expect(await other.balance()).toBe(50_00);
});

test("a member sees the balance, but not the owner's activity or details, and may not send", async () => {
  const { maria, other, transfer } = await twoPeople();
  await member(maria, { email: other.email });
  const account = `/v1/accounts/${maria.accountId}`;

  expect((await other.get(account)).balanceCents).toBe(398_01);
  expect((await other.get(`${account}/transactions`)).items).toEqual([]);
  expect(outcome(await other.try('GET', `/v1/transfers/${transfer.id}`))).toBe('not_found');
  expect(outcome(await other.try('GET', `${account}/receiving-details`))).toBe('not_allowed');
  await expect(other.quote({ accountId: maria.accountId, sourceCents: 5_00 })).rejects.toThrow(
    'not_allowed',
  );
});

test('a member removed after getting a quote cannot confirm it', async () => {
  const { maria, other } = await twoPeople();
  const { memberId } = await member(maria, { email: other.email, canSend: true });
  const quote = await other.quote({ accountId: maria.accountId, sourceCents: 5_00 });
  await maria.confirm(`/v1/members/${memberId}/remove`);
  expect(outcome(await other.try('POST', '/v1/transfers', other.order(quote)))).toBe(
    'membership_ended',
  );
});

test('a frozen account takes no new send, and its history stays open', async () => {
  const { maria } = await twoPeople();
  const quote = await maria.quote({ sourceCents: 5_00 });
  await setStatus(maria, 'frozen');
  expect(outcome(await maria.try('POST', '/v1/transfers', maria.order(quote)))).toBe(
    'account_frozen',
  );
  expect(await maria.activity()).toHaveLength(3);
});

test('a send not yet dispatched when the account is frozen never goes out, and is refunded', async () => {
  const { maria, transfer } = await twoPeople();
  await setStatus(maria, 'frozen');
  await world.advance(600);
  expect(await partnerPayout(world, transfer.id)).toMatchObject({
    state: 'failed',
    reason: 'not_started',
  });
  expect(await maria.balance()).toBe(500_00);
});
