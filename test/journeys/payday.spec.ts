import { gcash } from '../support/callers';
import { usBank } from '../support/recipients';
import { expect, test } from './support/journey';

test('a payday that was set up once is done while the app is closed', async ({
  page,
  phone,
  signedIn,
}) => {
  const maria = await signedIn();
  await maria.post('/v1/recipients', gcash);
  await maria.post('/v1/recipients', { ...usBank, nickname: 'Landlord', purpose: 'bills' });
  await phone.tab('Send');
  for (const button of [/^Plans/, 'New plan', 'Add someone', /^Nanay/]) await phone.tap(button);
  await phone.type('Amount for Nanay (PHP)', '10,000');
  for (const button of ['Add someone', /^Landlord/]) await phone.tap(button);
  await phone.type('Amount for Landlord (USD)', '900');
  await phone.tap('Add a jar');
  await phone.type('New jar', 'Tuition');
  await phone.tap('Save jar');
  await phone.type('Amount for Tuition (USD)', '100');
  await phone.pick('When', 'Whenever pay arrives');
  await phone.control('switch', 'Send automatically').click();
  await phone.sees('Today it comes to $1,179.29');
  await expect(phone.field('The most it may take each time (USD)')).toHaveValue('1,238.26');
  await expect(phone.field('Pay is a deposit above (USD)')).toHaveValue('');
  await phone.type('Pay is a deposit above (USD)', '2,000');
  await phone.tap('Authorize and save');
  await phone.sees('each time that a deposit above $2,000.00 arrives');
  await phone.sees('for up to $1,238.26 each time');
  await expect(page.getByRole('dialog')).toContainText('You authorize Sample Provider, Inc.');
  await phone.type('PIN', maria.pin);
  await phone.sees('Plan saved');

  await page.goto('about:blank');
  await maria.receive({ rail: 'ach', amountMinor: 2_140_00, sender: 'Harbor Clinic Payroll' });
  await expect.poll(maria.balance).toBe(960_71);

  await page.goto('/');
  for (const words of [
    /^\$960\.71$/,
    '$100.00 in jars',
    '−$177.30',
    '−$900.00',
    'Next pay · Automatic',
  ])
    await phone.sees(words);
  await phone.doesNotSee('Send your plan?');
});
