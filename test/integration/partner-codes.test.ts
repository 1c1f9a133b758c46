import { expect, test, beforeEach } from 'vitest';
import { inSpain } from '../partners/grid/samples';
import { outcome } from '../support/outcomes';
import { startSystem } from './system';

const { grid, advance, applicant, person, mailTo } = await startSystem();

const WRONG_CODE = '000000';

const lastCodeTo = (address) => grid.codesSentTo(address).at(-1);
const lastText = () => lastCodeTo(inSpain.phone);
const answer = (who, id, code) => who.try('POST', `/v1/challenges/${id}/answers`, { code });

/** An EU customer who had $108, and whose send of $50 now waits for a code. */
async function challengedSend() {
  const jose = await person(inSpain);
  await jose.logIn();
  await jose.receive({ rail: 'sepa', amountMinor: 100_00 });
  await advance();

  const [deposit] = (await jose.me()).challenges;
  await answer(jose, deposit.id, lastText());
  await advance();

  const id = await jose.send({ sourceCents: 50_00 });
  await advance(10);
  expect((await jose.me()).challenges).toMatchObject([{ id, about: 'transfer' }]);
  return { jose, id };
}

beforeEach(() => {
  grid.conditions.challengesPayouts = true;
});

test('wrong and expired contact codes are refused, and resent codes lead to an approved account', async () => {
  const jose = await applicant(inSpain);
  expect(outcome(await jose.submit())).toBe('contact_unconfirmed');

  for (const [contact, address, next] of [
    ['email', jose.email, 'phone'],
    ['phone', inSpain.phone, null],
  ]) {
    const give = (code) => jose.try('POST', '/v1/identity/contacts', { contact, code });
    expect(outcome(await give(WRONG_CODE))).toBe('code_wrong');
    grid.expireCodes();
    expect(outcome(await give(lastCodeTo(address)))).toBe('code_wrong');

    expect(await jose.post('/v1/identity/contact-codes')).toEqual({ contact });
    expect((await give(lastCodeTo(address))).body).toEqual({ contact: next });
  }

  await jose.submit();
  await grid.approveIdentity(jose.userId);
  expect(await jose.me()).toMatchObject({ kycState: 'approved' });
});

test('a payout waits through a wrong and an expired code, and goes with a resent code', async () => {
  const { jose, id } = await challengedSend();
  expect(await mailTo(jose)).toContainEqual({
    subject: 'Your money is waiting for a code',
    text: expect.stringContaining(`/challenges/${id}`),
  });

  expect(outcome(await answer(jose, id, WRONG_CODE))).toBe('code_wrong');
  grid.expireCodes();
  expect(outcome(await answer(jose, id, lastText()))).toBe('code_wrong');
  expect(await jose.transfer(id)).toMatchObject({ state: 'pending' });

  await jose.post(`/v1/challenges/${id}/codes`);
  expect((await answer(jose, id, lastText())).body).toEqual({ passed: true });
  await advance();
  expect(await jose.transfer(id)).toMatchObject({ state: 'processing' });
  await grid.completePayout(id);
  expect(await jose.transfer(id)).toMatchObject({ state: 'completed' });
  expect(await jose.balance()).toBe(56_01);
});

test('once the challenge itself has expired, no code is resent, and the payout is refunded without a webhook', async () => {
  const { jose, id } = await challengedSend();
  const texts = grid.codesSentTo(inSpain.phone);
  grid.webhooks.postTo(undefined);
  await grid.expireQuotes();

  expect(outcome(await answer(jose, id, lastText()))).toBe('code_wrong');
  expect(outcome(await jose.try('POST', `/v1/challenges/${id}/codes`))).toBe('challenge_over');
  expect(grid.codesSentTo(inSpain.phone)).toEqual(texts);

  await advance();
  expect(await jose.transfer(id)).toMatchObject({
    state: 'failed',
    failureReason: 'not_authorized',
  });
  expect(await jose.balance()).toBe(108_00);
  expect((await jose.me()).challenges).toEqual([]);
});
