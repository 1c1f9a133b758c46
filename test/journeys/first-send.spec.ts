import { expect, test } from './support/journey';
import { onboard, signInByCode } from './support/steps';

test('a new address signs up, is paid, and sends ₱10,000 to a GCash wallet', async ({
  phone,
  page,
  outside,
  world,
}) => {
  test.slow();
  const complaints = [];
  page.on('console', (message) => message.type() === 'error' && complaints.push(message.text()));
  const check = () => phone.isAccessible();

  await page.goto('/');
  await signInByCode({ phone, outside }, 'Nino@Example.com ', check);
  await onboard(phone, '739154', check);
  await phone.sees("You're approved");
  await check();
  await phone.tap('Go to Home');

  await phone.sees('No activity yet');
  await check();
  await phone.tap('Add money');
  await phone.sees('Routing number');
  await check();
  await phone.tab('USDC');
  await phone.sees('Wallet address');
  await check();
  await phone.tap('Back');

  const { accountId, email } = (await outside.get('/dev/state')).person;
  expect(email).toBe('nino@example.com');
  await outside.post('/dev/deposits', {
    accountId,
    rail: 'ach',
    amountMinor: 500_00,
    sender: 'Payroll',
  });
  await phone.tap(/^Payroll/);
  await phone.sees('Amount in USD');
  await check();
  await phone.tap('Back');

  await phone.tap('Send');
  await phone.sees('Add someone you send money to.');
  await check();
  await phone.tap('Add recipient');
  await phone.tap(/^Philippines/);
  await phone.type('Mobile number', '0917 555 4567');
  await phone.type('Full name on the account', 'Luzviminda Santos');
  await phone.type('Nickname (optional)', 'Nanay');
  await check();
  await phone.tap('Save recipient');

  await phone.type('They get (PHP)', '10,000');
  await expect(phone.field('You send (USD)')).toHaveValue('177.30');
  await check();
  await phone.tap('Review');
  await phone.sees('Your first send to this account');
  await check();
  await phone.tap('Confirm and send');
  await phone.sees('Send ₱10,000.00 to Nanay for $179.29');
  await check();
  await phone.type('PIN', '739154');

  await phone.sees('Pending, for Nanay');
  await check();
  await world.advance(15);
  await phone.sees('Delivered to Nanay');
  await check();
  await phone.tap('Back');
  await phone.sees('$320.71');
  await check();
  await phone.tab('Activity');
  await phone.sees('Transfer fee');
  await check();

  expect((await outside.get('/dev/state')).payouts).toMatchObject([
    {
      state: 'completed',
      amountMinor: 10_000_00,
      paidTo: expect.stringMatching(/^Luzviminda Santos · GCash · 0917 555 4567 · \w{4}-\w{4}$/),
    },
  ]);
  expect(complaints).toEqual([]);
});
