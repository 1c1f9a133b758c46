import { savedOnDevice } from '@family/dev';
import { gcash, member, person } from '../support/callers';
import { narrowTerms } from '../support/invitations';
import { test as base, expect } from './support/journey';
import { startSend } from './support/steps';

const test = base.extend({
  /** Ate has $7,000 of her own, and is on Maria's account of $500, which her Home is showing. */
  async people({ world, phone }, provide) {
    const maria = await person(world.url, { balanceCents: 500_00 });
    const ate = await person(world.url, { balanceCents: 7_000_00 });
    const terms = { email: ate.email, canSend: true, visibility: 'everything' };
    const { memberId } = await member(world.url, maria, terms);
    await ate.post('/v1/recipients', gcash);
    await phone.openAs(ate, `/?account=${maria.accountId}`);
    await phone.sees(/^\$500\.00$/);
    await provide({ maria, ate: { ...ate, memberId } });
  },
});

test('Review names the account that pays, and never moves to another', async ({
  phone,
  people: { maria, ate },
}) => {
  await startSend(phone, '70');
  await phone.tap('Review');
  await phone.sees('Nanay gets');
  await phone.sees("Maria Santos Reyes's account");

  await maria.confirm(`/v1/members/${ate.memberId}/remove`);
  await phone.sees('You are no longer on this account.');
  await phone.page.reload();
  await phone.sees('nothing was taken from any other account');
  await expect(phone.button('Confirm and send')).toHaveCount(0);
});

test("closing empties her own account, although the family's is showing", async ({
  phone,
  people: { maria, ate },
}) => {
  for (const button of ['Settings', /^Request data deletion/, 'Withdraw $7,000.00', /^Nanay/])
    await phone.tap(button);
  await phone.sees('waits 48 hours');
  await phone.tap('Send it and delete my data');
  await phone.sees('Delete everything?');
  await phone.tap('Send it and delete my data');
  await phone.type('PIN', ate.pin);
  await phone.sees('A transfer to be delivered');
  expect([await maria.balance(), await ate.balance()]).toEqual([500_00, 0]);

  await phone.tap('Keep my account');
  await expect.poll(ate.balance).toBe(7_000_00);
  await phone.sees('order a new card and invite your family again');
  await expect(phone.button(/^Withdraw/)).toHaveCount(0);
  await phone.doesNotSee('already started');
});

test('once she may see less, nothing that she saw before is on screen or saved', async ({
  page,
  phone,
  people: { maria, ate },
}) => {
  const saved = () => savedOnDevice(page);
  await maria.buy(18_00, { merchant: 'Vintage Wines' });
  await phone.tab('Activity');
  await phone.tap('Member');
  await phone.tap('Maria Santos Reyes');
  await phone.sees('Vintage Wines');
  await expect.poll(saved).toContain('Vintage Wines');
  await phone.tap('Statements');
  await phone.sees('So far');

  await narrowTerms(maria, ate, { visibility: 'allowance' });
  await phone.sees("hasn't allowed this for you");
  await phone.tap('Go to Home');
  await phone.tab('Activity');
  await phone.sees('What you spend will show here');
  await expect(page.getByText('Vintage Wines')).toHaveCount(0);
  await expect.poll(saved).not.toContain('Vintage Wines');
});

test('her invitation link, opened again, leads Home to that account', async ({
  page,
  phone,
  people: { ate },
}) => {
  await phone.openAs(ate, `/invitations/${ate.memberId}`);
  await phone.sees(/^\$500\.00$/);
  await expect(page.getByRole('tablist', { includeHidden: true })).toHaveCount(1);
});
