import { gcash } from '../support/callers';
import { expect, test } from './support/journey';
import { confirmWithPin, onboard, signInByCode, startSend } from './support/steps';

test('acceptance check 1: sending is blocked while verification is pending', async ({
  page,
  phone,
  outside,
  world,
}) => {
  await world.behave({ identity: 'wait' });
  await page.goto('/');
  await signInByCode({ phone, outside }, 'new@example.com');
  await onboard(phone, '739154');
  await phone.tap('Go to Home');
  await phone.sees('Verification in progress.');
  await phone.doesNotSee('Available balance');

  await phone.tab('Send');
  await expect(phone.control('heading', 'Send')).toBeVisible();
  await phone.sees('Verification in progress.');
  await expect(phone.button('Add recipient')).toHaveCount(0);
});

test('acceptance check 2: an empty Home leads to Receive', async ({ phone, signedIn }) => {
  await signedIn();
  await phone.sees('$0.00');
  await phone.sees('No activity yet — add money to get started');
  await phone.tap('Add money');
  await expect(phone.control('heading', 'Receive')).toBeVisible();
});

test('acceptance check 3: the MXN tab shows an 18-digit CLABE, and copies it', async ({
  page,
  phone,
  signedIn,
}) => {
  await signedIn();
  await phone.tap('Receive');
  await phone.tab('MXN');
  const shown = await phone.text(/^\d{3} \d{3} \d{11} \d$/).innerText();

  await phone.tap('Copy CLABE');
  await phone.sees('CLABE copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(shown.replaceAll(' ', ''));
});

test('acceptance check 4: €100 by SEPA appears as $108.00', async ({ phone, signedIn }) => {
  const maria = await signedIn({ balanceCents: 50_00 });
  await phone.sees('Recent activity');

  await maria.receive({ rail: 'sepa', amountMinor: 100_00, sender: 'Clínica del Mar' });
  await expect(phone.button(/^Clínica del Mar SEPA.*\+\$108\.00 €100\.00$/)).toBeVisible();
  await phone.sees('$158.00');
  expect((await maria.activity())[0]).toMatchObject({ type: 'receive', amountCents: 108_00 });
});

test('acceptance check 5: an IBAN with a wrong checksum cannot be saved', async ({
  phone,
  signedIn,
}) => {
  const maria = await signedIn();
  await phone.tab('Send');
  await phone.tap('Add recipient');
  await phone.tap(/^Spain/);
  await phone.type('IBAN', 'ES88 9999 0001 4100 0000 7310');
  await phone.type('Full name on the account', 'Jose Santos');
  await phone.tap('Save recipient');

  await phone.sees('Invalid IBAN.');
  expect((await maria.get('/v1/recipients')).items).toEqual([]);
});

test('acceptance check 6: $499 of $500 cannot be confirmed, because of the fee', async ({
  page,
  phone,
  signedIn,
}) => {
  const maria = await signedIn({ balanceCents: 500_00 });
  const { id } = await maria.post('/v1/recipients', gcash);
  await startSend(phone, '499');
  await phone.sees('Insufficient balance (fee $1.99).');
  await phone.sees('₱28,143.60');
  await expect(phone.button('Review')).toBeDisabled();

  await page.goto(`/send/${id}/review?sourceCents=49900`);
  await phone.sees('Insufficient balance (fee $1.99).');
  await expect(phone.button('Confirm and send')).toBeDisabled();
});

test('acceptance check 7: after 31 seconds a new quote is fetched before the transfer', async ({
  page,
  phone,
  signedIn,
  world,
}) => {
  const maria = await signedIn({ balanceCents: 500_00 });
  await maria.post('/v1/recipients', gcash);
  const quoting = page.waitForResponse((reply) =>
    reply.request().postData()?.includes('"sourceCents":4000'),
  );
  await startSend(phone, '40');
  const onScreen = await (await quoting).json();
  await phone.tap('Review');

  await world.advance(31);
  await confirmWithPin(phone, maria.pin);
  await phone.sees('Pending, for Nanay');

  const sends = await maria.activity('?type=send');
  expect(sends).toHaveLength(1);
  expect((await maria.get(`/v1/transfers/${sends[0].refId}`)).quoteId).not.toBe(onScreen.id);
});

test('acceptance check 8: Cancel ends a pending transfer and restores the balance', async ({
  phone,
  signedIn,
}) => {
  const maria = await signedIn({ balanceCents: 500_00 });
  await maria.post('/v1/recipients', gcash);
  await startSend(phone, '40');
  await phone.tap('Review');
  await confirmWithPin(phone, maria.pin);
  await phone.tap('Cancel transfer');

  await phone.sees('Cancelled, and not sent to Nanay');
  await phone.tap('Back');
  await expect(phone.button(/^Transfer reversal.*\+\$41\.99$/)).toBeVisible();
  await phone.sees(/^\$500\.00$/);
});
