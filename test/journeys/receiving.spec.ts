import { addMoney, provedBank } from '../support/banks';
import { expect, test } from './support/journey';

test('details that failed to issue can be asked for again, and shared', async ({
  page,
  phone,
  signedIn,
  world,
}) => {
  await world.behave({ details: 'fail' });
  await signedIn();
  await phone.tap('Receive');
  await phone.tab('EUR');
  await phone.sees("We couldn't get these details ready");

  await world.behave({ details: 'work' });
  await phone.tap('Try again');
  await phone.tap('Share details');
  await phone.sees('Details copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /IBAN: DE\d{20}\nReference: FAM\w+\nBIC: \w+\nAccount holder: Maria Santos Reyes/,
  );
});

test('USDC joins the balance once confirmed, and a held deposit does not', async ({
  phone,
  signedIn,
  world,
}) => {
  const maria = await signedIn();
  await phone.sees('No activity yet');
  await maria.receive({ rail: 'usdc', amountMinor: 70_000_000, state: 'held' });
  await maria.receive({ rail: 'usdc', amountMinor: 12_349_999, state: 'pending' });
  await phone.sees('USDC · Pending');
  await phone.sees(/^\$0\.00$/);

  await world.advance(10);
  await phone.sees(/^\$12\.34$/);
  await phone.sees('12.349999 USDC');
  await phone.tap(/held — contact support/);
  await phone.tap('Contact support');
  await phone.sees('A payment is held');
  await phone.tap('Send to support');
  await phone.sees('We got your message');
});

test('a reversed deposit that leaves the balance negative is explained', async ({
  phone,
  signedIn,
}) => {
  const maria = await signedIn();
  const { depositId } = await maria.receive({ rail: 'ach', amountMinor: 100_00 });
  await maria.send({ sourceCents: 40_00 });
  await maria.post('/dev/deposits/change', { depositId, state: 'reversed' });

  await phone.sees(/^−\$41\.99$/);
  await phone.sees('Your balance is below zero');
  await expect(phone.button('Add money')).toBeVisible();
});

test('a bank debit that its owner cancels is called cancelled everywhere', async ({
  phone,
  signedIn,
  world,
}) => {
  const maria = await signedIn();
  await addMoney(maria, await provedBank(world, maria), 50_00);
  await phone.tap(/Bank debit · Pending/);
  await phone.tap('Cancel it');
  await phone.sees('Bank debit · Cancelled');
  await phone.doesNotSee(/Reversed|Not received|Name this payer/);
  await phone.tap('Back');
  await expect(phone.button(/Bank debit · Cancelled/)).toBeVisible();
});
