import { expect } from './support/journey';
import { test } from './support/production';
import { confirmWithPin, onboard, signInByCode, takePhotos } from './support/steps';

const email = 'nino@example.com';
const pin = '739154';
const mobile = '+34612345678';

test.beforeEach(async ({ page, phone, production: { grid, mailTo } }) => {
  test.slow();
  grid.conditions.wantsProofOfAddress = true;
  await page.goto('/');
  await signInByCode({ phone, outside: { get: async () => mailTo(email) } }, email);
});

/** Answers Grid's request for more, and is approved. Returns the user's id. */
async function proveAddress(phone, { grid }) {
  await phone.sees('We need a little more');
  await phone.tap('Continue');
  await phone.pick('Proof of address', 'Lease');
  await takePhotos(phone, { photos: ['Photo of the document'] });
  await phone.tap('Submit');
  await phone.type('PIN', pin);
  await phone.sees('Verification in progress');

  const userId = await phone.page.evaluate(() => localStorage.user);
  expect(grid.customerOf(userId).agreementConsents).toHaveLength(6);
  await grid.approveIdentity(userId);
  await phone.sees("You're approved");
  return userId;
}

async function receiveBySpei(phone, { grid }, userId) {
  await phone.tab('MXN');
  await phone.type('They will send (MXN)', '1,725');
  await phone.tap('Get a CLABE');
  await phone.sees(/Send exactly MX\$1,725\.00 by .* goes back to the payer/);
  await grid.payQuote(userId);
}

/** Sends $100 to a wallet whose number makes Grid's sandbox report a partial match. */
async function sendDespiteName(phone) {
  await phone.tab('Send');
  await phone.tap('Add recipient');
  await phone.tap(/^Philippines/);
  await phone.type('Mobile number', '0917 555 4103');
  await phone.type('Full name on the account', 'Luz Santos');
  await phone.pick("What it's for", 'Medical costs');
  await phone.tap('Save recipient');
  await phone.sees('It belongs to LUZ D. SANTOS, but it is saved as Luz Santos.');
  await phone.tap("It's the right person");
  await phone.type('You send (USD)', '100');
  await phone.tap('Review');
  await confirmWithPin(phone, pin);
  await phone.sees('Pending, for Luz Santos');
  await phone.page.waitForURL('**/transfers/*');
  return phone.page.url().split('/').at(-1);
}

async function spendByCard(phone, { lithic }) {
  await phone.page.goto('/card');
  await phone.control('checkbox', 'I accept the Cardholder Agreement.').click();
  await phone.tap('Order card');
  await phone.type('PIN', pin);
  await phone.sees('Monthly limit');
  const purchase = await lithic.swipe({ card: lithic.cards[0].token, amountCents: 30_00 });
  expect(purchase.answer).toBe('APPROVED');
  await lithic.clear(purchase.purchaseId);
}

async function closeTheBooks(
  phone,
  { grid, act, reconcileLater, mailTo },
  { userId, cents, shown },
) {
  await phone.page.goto('/');
  await phone.sees(shown);
  const [accountId] = /(?<=account=)[\w-]{36}/.exec(
    mailTo(email).find(({ subject }) => subject.startsWith('You received')).text,
  );
  expect(await act('settle', accountId)).toBe('Settled.');
  expect(grid.cashCents(userId)).toBe(cents);
  expect(await reconcileLater()).toEqual(['None.', 'None.']);
}

test('someone in the U.S. joins, is paid on each rail, sends and spends, and the books reconcile', async ({
  page,
  phone,
  production,
}) => {
  const { grid } = production;
  await onboard(phone, pin);
  const userId = await proveAddress(phone, production);

  await phone.tap('Go to Home');
  await phone.tap('Receive');
  for (const [tab, detail] of [
    ['U.S.', '400012345678'],
    ['EUR', 'SMPLESM0XXX'],
    ['USDC', 'Wallet address'],
  ]) {
    await phone.tab(tab);
    await phone.sees(detail);
  }
  for (const [rail, amountMinor] of Object.entries({
    ach: 500_00,
    wire: 200_00,
    sepa: 100_00,
    usdc: 50_000_000,
  }))
    await grid.payIn(userId, { rail, amountMinor });
  await receiveBySpei(phone, production, userId);
  await page.goto('/');
  await phone.sees('$958.00');

  const transferId = await sendDespiteName(phone);
  await spendByCard(phone, production);
  await page.goto(`/transfers/${transferId}`);
  await phone.sees('On its way to Luz Santos');
  await grid.completePayout(transferId);
  await phone.sees('Delivered to Luz Santos');

  await closeTheBooks(phone, production, { userId, cents: 826_01, shown: '$826.01' });
  expect(
    grid.transactionsOf(userId).filter((each) => each.receiptDeliveryConfirmedAt),
  ).toHaveLength(7);
});

test('someone in Spain does the same, with the codes and the declaration that the EU requires', async ({
  page,
  phone,
  production,
}) => {
  const { grid } = production;
  async function typeCode(prompt, address = mobile) {
    await phone.sees(prompt);
    await phone.type('6-digit code', grid.codesSentTo(address).at(-1));
  }
  async function releaseFromHome(words, outcome) {
    await page.goto('/');
    await phone.sees(words);
    await phone.tap('Enter the code');
    await typeCode('Enter your code');
    await phone.sees(outcome);
  }

  await onboard(phone, pin, async (step) => {
    if (step !== 'details') return;
    await phone.pick('Country', 'Spain');
    await phone.type('Mobile number', mobile);
    await phone.type('Tax ID (DNI / NIE)', 'X-1234567-L');
  });
  await typeCode('Confirm your email', email);
  await typeCode('Confirm your mobile number');
  const userId = await proveAddress(phone, production);

  await phone.tap('Go to Home');
  await phone.tap('Receive');
  await phone.tab('EUR');
  await phone.tap('Text me a code');
  await typeCode('has texted a code');
  await phone.sees('SMPLESM0XXX');
  await phone.tab('USDC');
  await phone.sees('Wallet address');

  for (const [rail, amountMinor] of Object.entries({ ach: 600_00, wire: 200_00, sepa: 100_00 }))
    await grid.payIn(userId, { rail, amountMinor });
  await releaseFromHome('€100.00 from Sample Payer is waiting', /^Received$/);

  await grid.payIn(userId, {
    rail: 'usdc',
    amountMinor: 50_000_000,
    sender: `0x${'c3'.repeat(20)}`,
  });
  await page.goto('/');
  await phone.tap(/^0xc3c3/);
  await phone.pick('It came from', 'An exchange, such as Coinbase');
  await phone.type('Name of the exchange', 'Kraken');
  await phone.tap('Continue');
  await phone.type('PIN', pin);
  await phone.sees(/^Pending$/);
  await releaseFromHome(/USDC.* is waiting for your code/, /^Received$/);

  await page.goto('/');
  const transferId = await sendDespiteName(phone);
  await spendByCard(phone, production);
  await page.goto(`/transfers/${transferId}`);
  await phone.sees('On its way to Luz Santos');
  await grid.completePayout(transferId);
  await expect(phone.text('Delivered to Luz Santos')).toBeVisible();

  await closeTheBooks(phone, production, { userId, cents: 826_01, shown: '$826.01' });
});
