import { caller, gcash } from '../support/callers';
import { expect, test } from './support/journey';
import {
  acceptAgreements,
  choosePin,
  confirmWithPin,
  fillDetails,
  partnerCode,
  signInByCode,
  startSend,
  takePhotos,
} from './support/steps';

const email = 'jose@example.com';
const mobile = '+34612345678';
const pin = '739154';

test('someone in the EU confirms both contacts, and gives a texted code to send', async ({
  page,
  phone,
  outside,
  world,
}) => {
  const typeCodeSentTo = async (address) =>
    phone.type('6-digit code', await partnerCode(outside, address));

  async function typeWhileAway(address) {
    await page.route(/\/(contacts|answers)$/, (call) => call.abort(), { times: 1 });
    await typeCodeSentTo(address);
    await phone.tap('Try again');
  }

  await page.goto('/');
  await signInByCode({ phone, outside }, email);
  await fillDetails(phone);
  await phone.pick('Country', 'Spain');
  await phone.type('Mobile number', '612 34 56 78');
  await phone.tap('Continue');
  await acceptAgreements(phone);
  await phone.pick('Kind of ID', 'Passport');
  await phone.type('ID number', 'P1234567');
  await takePhotos(phone);
  await phone.tap('Continue');
  await choosePin(phone, pin);
  await phone.tap('Submit');

  await phone.sees(`It sent a code to ${email}.`);
  await phone.isAccessible();
  await typeWhileAway(email);
  await phone.sees('texted a code to +34 612 34 56 78.');
  await typeCodeSentTo(email);
  await phone.sees('That code is wrong');
  await typeCodeSentTo(mobile);
  await phone.sees("You're approved");

  const jose = caller(world.url, await page.evaluate(() => localStorage.token));
  const [{ id: accountId }] = (await jose.get('/v1/me')).accounts;
  await jose.post('/v1/recipients', gcash);
  await outside.post('/dev/deposits', { accountId, rail: 'sepa', amountMinor: 100_00 });
  await phone.tap('Go to Home');
  await startSend(phone, '50');
  await phone.tap('Review');
  await confirmWithPin(phone, pin);
  await phone.sees('Pending, for Nanay');
  await world.advance(10);
  await phone.sees('Enter your code');

  await page.goto('/');
  await phone.sees('₱2,820.00 for Luzviminda Santos is waiting for your code.');
  await phone.tap('Enter the code');
  await phone.sees('Enter your code');
  await phone.isAccessible();
  await phone.tap('Send a new code');
  await phone.sees('New code sent');
  await typeWhileAway(mobile);
  await expect(phone.text('Delivered to Nanay')).toBeVisible();

  await test.step('closing asks for a code too, and keeping the account says where the money is', async () => {
    const [{ id: recipientId }] = (await jose.get('/v1/recipients')).items;
    const { id: quoteId } = await jose.post('/v1/me/deletion/quotes', { recipientId });
    await jose.post('/v1/me/deletion', { quoteId, confirmation: { pin } });
    await world.advance(10);
    await page.goto('/settings/deletion');
    await phone.sees('for Luzviminda Santos is waiting for your code.');
    await phone.tap('Keep my account');
    await phone.sees('its payout had already started');
  });
});
