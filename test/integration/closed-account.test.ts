import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { confirmation } from '../partners/grid/people';
import { gcash } from '../support/callers';
import { outcome } from '../support/outcomes';
import { startSystem } from './system';

const { grid, advance, person, personWith, mailTo, ops } = await startSystem();

/** The account closes at the next check of the request, and its owner is erased a minute later. */
async function advanceToErasure(who) {
  await advance(15);
  await advance(60);
  expect(outcome(await who.try('GET', '/v1/me'))).toBe('session_expired');
}

const claimMail = (dollars) => ({
  subject: `We are holding ${dollars} for you`,
  text: expect.stringContaining('write to support@example.com from this address'),
});

const owedTo = ({ accountId }, cents) =>
  new RegExp(
    `'${accountId}',\\s+flag: 'money_in_closed_account',\\s+amount: '\\$${(cents / 100).toFixed(2)}'`,
  );

test('a closing payout returned after erasure is announced to the former owner, and listed until it is repaid', async () => {
  const maria = await personWith(200_00);
  const { id: recipientId } = await maria.post('/v1/recipients', gcash);
  const { id: quoteId } = await maria.post('/v1/me/deletion/quotes', { recipientId });
  const transferId = randomUUID();
  await maria.post('/v1/me/deletion', { quoteId, transferId, confirmation });
  await advance(10);
  await grid.completePayout(transferId);
  await advanceToErasure(maria);
  const earlierMail = await mailTo(maria);

  await grid.returnPayout(transferId);
  await advance();
  expect(await mailTo(maria)).toEqual([...earlierMail, claimMail('$200.00')]);
  expect((await ops('money-owed')).output).toMatch(owedTo(maria, 200_00));

  expect(await ops('record-repayment', maria.accountId, '--reason', 'Ticket 7')).toEqual({
    code: 0,
    output: 'Recorded $200.00.',
  });
  expect(await ops('money-owed')).toEqual({
    code: 0,
    output: expect.not.stringContaining(maria.accountId),
  });
});

test('a deposit after erasure is announced to the former owner, and listed for an operator', async () => {
  const maria = await person();
  await maria.post('/v1/me/deletion', { confirmation });
  await advanceToErasure(maria);
  const earlierMail = await mailTo(maria);

  await maria.receive({ amountMinor: 740_00 });
  await advance();
  expect(await mailTo(maria)).toEqual([...earlierMail, claimMail('$740.00')]);
  expect((await ops('money-owed')).output).toMatch(owedTo(maria, 740_00));
});
