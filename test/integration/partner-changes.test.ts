import { expect, test } from 'vitest';
import { startServerOnGrid } from '../partners/grid/server-on-grid';
import { outcome } from '../support/outcomes';

const { grid, person, applicant, advance, services } = await startServerOnGrid();

test('when Grid freezes an account, so do we, and its receiving details are no longer shown', async () => {
  const maria = await person();
  const path = `/v1/accounts/${maria.accountId}`;
  await maria.post(`${path}/receiving-details`, { rail: 'ach_wire' });
  await advance();
  const detailState = async () => (await maria.get(`${path}/receiving-details`)).items[0].state;

  await grid.changeAccount(maria.userId, 'FUNDING_INSTRUCTIONS', {});
  expect(await detailState()).toBe('issuing');
  await advance();
  expect([await detailState(), (await maria.get(path)).status]).toEqual(['active', 'active']);

  await grid.changeAccount(maria.userId, 'STATUS', { status: 'FROZEN' });
  await advance();
  expect([await detailState(), (await maria.get(path)).status]).toEqual(['failed', 'frozen']);
  expect(await services.db.selectFrom('partnerProblems').select('problem').execute()).toEqual([
    { problem: `The bank partner blocked account ${maria.accountId}, so it has been frozen` },
  ]);
});

async function sender() {
  const maria = await person();
  await maria.receive({ amountMinor: 100_00 });
  return { maria, id: await maria.send({ sourceCents: 50_00 }) };
}

test("a send waits while Grid reviews the recipient's account, and is refunded if Grid disables it", async () => {
  const { maria, id } = await sender();
  grid.setRecipientStatus(maria.userId, 'UNDER_REVIEW');
  await advance(10);
  expect(await maria.transfer(id)).toMatchObject({ state: 'pending' });

  grid.setRecipientStatus(maria.userId, 'INACTIVE');
  await advance(60);
  expect(await maria.transfer(id)).toMatchObject({ state: 'failed', failureReason: 'declined' });
});

test('a delivered payout that Grid fails and refunds is credited, whatever the reason', async () => {
  const { maria, id } = await sender();
  await advance(10);
  await grid.completePayout(id);
  await grid.failPayout(id, 'ACCOUNT_CANNOT_RECEIVE');
  await grid.refundPayout(id);
  expect([(await maria.transfer(id)).state, await maria.balance()]).toEqual(['returned', 100_00]);
});

test('someone whom Grid approved after its reply was lost gets in by submitting again, but not under another name', async () => {
  const maria = await applicant();
  await maria.submit();
  await services.db
    .updateTable('users')
    .set({ kycState: 'none', kycAttemptId: null })
    .where('id', '=', maria.userId)
    .execute();
  await grid.approveIdentity(maria.userId);

  const { submit } = maria;
  expect(outcome(await submit({ givenName: 'Marisol' }))).toBe('details_refused');
  expect((await submit()).body).toMatchObject({ kycState: 'approved' });
});
