import { readFile } from 'node:fs/promises';
import { ownBank, provedBank } from '../support/banks';
import { gcash, person } from '../support/callers';
import { usBank } from '../support/recipients';
import { expect, test } from './support/journey';
import { resetPin, typeNewPin } from './support/steps';

async function latestCode(outside, email) {
  const mail = await outside.get(`/dev/mail?to=${email}`);
  return /code is (\d{6})/.exec(mail.map(({ subject }) => subject).join())[1];
}

test('acceptance check 10: $10,000 held for a day accrues 821,917 micros, and Home shows it', async ({
  phone,
  world,
}) => {
  const { clock } = world.outside;
  await clock.moveBy(Date.parse('2030-03-10T12:00:00Z') - clock.now().getTime());
  await phone.openAs(await person(world.url, { balanceCents: 10_000_00 }));
  await world.advance(86_400);
  const accruals = await world.services.db
    .selectFrom('rewardAccruals')
    .select(['date', 'accruedMicros'])
    .execute();
  expect(accruals).toEqual([{ date: '2030-03-10', accruedMicros: 821_917 }]);

  await phone.page.reload();
  await phone.tap('$0.82 earned this month · 3%');
  await world.advance(25 * 86_400);
  await expect(phone.page.getByRole('listitem').last()).toHaveText('March 2030$18.08');
  await phone.isAccessible();
});

test('the inbox marks what is new, and a tap opens the thing itself', async ({
  phone,
  signedIn,
}) => {
  const maria = await signedIn();
  await maria.receive({ rail: 'wire', amountMinor: 75_00, sender: 'Pacific Staffing' });
  await phone.tap('Notifications, some new');
  await phone.sees('You received $75.00');
  await phone.isAccessible();
  await phone.tap(/^You received \$75\.00/);
  await phone.sees('Pacific Staffing · Wire');
  await phone.tap('Back');
  await phone.tap('Back');
  await expect(phone.button('Notifications')).toBeVisible();

  await phone.tap('Settings');
  await phone.tap('Notifications');
  await phone.sees('So are your statements and the receipt for each transfer');
  await phone.control('switch', 'Money arriving').last().click();
  await expect(phone.control('switch', 'Money arriving').last()).not.toBeChecked();
  await phone.isAccessible();
});

test('the email and the PIN are changed, and another device is signed out', async ({
  phone,
  secondPhone,
  signedIn,
  world,
  outside,
}) => {
  const maria = await signedIn();
  await secondPhone.openAs(await person(world.url, { email: maria.email }));
  await phone.tap('Settings');
  await phone.tap(/^Profile/);
  await phone.tap('Change email');
  await phone.type('New email', 'Maria.New@example.com');
  await phone.tap('Continue');
  await phone.sees('We sent a code');
  await phone.type('6-digit code', await latestCode(outside, 'maria.new@example.com'));
  await phone.type('PIN', maria.pin);
  await phone.sees(/^maria\.new@example\.com$/);
  await phone.tap('Back');

  await phone.tap('Security');
  await phone.tap('Change PIN');
  await typeNewPin(phone, '905172');
  await phone.type('PIN', maria.pin);
  await phone.sees('PIN changed');
  await phone.isAccessible();
  await phone.tap('Sign out');
  await phone.type('PIN', '905172');
  await expect(secondPhone.text('Your session has ended.')).toBeVisible();
});

test('a forgotten PIN is reset, and a device that knew the old one can undo that', async ({
  phone,
  secondPhone: other,
  signedIn,
  world,
  outside,
}) => {
  const maria = await signedIn();
  await other.openAs(await person(world.url, { email: maria.email }));
  await other.tab('Card');
  await other.tap('Show details');
  await other.tap('Forgot your PIN?');
  await resetPin(other, { readCode: () => latestCode(outside, maria.email), newPin: '905172' });

  await other.tap('Show details');
  await other.type('PIN', '905172');
  await other.sees('this has to wait until');
  await phone.tap("That wasn't me: undo it");
  await phone.sees('Enter your old PIN');
  await phone.type('PIN', maria.pin);
  await expect(other.text('Your session has ended.')).toBeVisible();
});

test('an owner with $0.50 downloads their data, withdraws it all and leaves', async ({
  page,
  phone,
  signedIn,
  world,
}) => {
  const maria = await signedIn({ balanceCents: 50 });
  await maria.post('/v1/recipients', gcash);
  await phone.tap('Settings');
  await phone.tap(/^Request data deletion/);
  await phone.sees('Withdraw first');
  await phone.isAccessible();

  const downloading = page.waitForEvent('download');
  await phone.tap('Download my data');
  await phone.type('PIN', maria.pin);
  const data = JSON.parse(await readFile(await (await downloading).path(), 'utf8'));
  expect(data).toMatchObject({
    profile: { email: maria.email },
    transactions: [{ amountCents: 50 }],
  });

  await phone.tap('Withdraw $0.50');
  await phone.tap(/^Nanay/);
  await phone.sees('Total to Recipient');
  await phone.tap('Back');
  await phone.tap(/^Nanay/);
  await phone.tap('Send it and delete my data');
  await phone.sees('Delete everything?');
  await phone.tap('Send it and delete my data');
  await phone.sees('Send ₱28.20 to Nanay for $0.50');
  await phone.type('PIN', maria.pin);
  await phone.sees('A transfer to be delivered');
  await phone.isAccessible();
  await world.advance(300);
  await phone.sees('One account for your whole family');
});

test("closing offers the owner's own linked bank", async ({ phone, signedIn, world }) => {
  const maria = await signedIn({ balanceCents: 40_00 });
  await provedBank(world, maria);
  await phone.page.goto('/settings/deletion');
  await phone.tap(/^Withdraw /);
  await phone.tap(new RegExp(ownBank.accountNumber.slice(-4)));
  await expect(phone.button('Send it and delete my data')).toBeEnabled();
});

test('a closing payout in dollars that changes is given as two plain amounts', async ({
  phone,
  signedIn,
}) => {
  const maria = await signedIn({ balanceCents: 80_00 });
  const recipient = await maria.post('/v1/recipients', usBank);
  await phone.page.goto(`/settings/closing-review?recipientId=${recipient.id}`);
  await phone.tap('Send it and delete my data');
  await maria.receive({ rail: 'ach', amountMinor: 20_00 });
  await phone.tap('Send it and delete my data');
  await phone.type('PIN', maria.pin);
  await phone.sees('It was $80.00. It is now $100.00.');
});

test('closing says beforehand that a held payment will delay it, and leads there', async ({
  phone,
  signedIn,
}) => {
  const maria = await signedIn();
  await maria.receive({ rail: 'usdc', amountMinor: 70_000_000, state: 'held' });
  await phone.page.goto('/settings/deletion');
  await phone.sees('Before the account can close, we have to wait for:');
  await phone.tap('Activity');
  await expect(phone.control('heading', 'Activity')).toBeVisible();
  await expect(phone.button(/held — contact support/)).toBeVisible();
});
