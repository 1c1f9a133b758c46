import { addMoney, codeAtBank, provedBank } from '../support/banks';
import { usBank, usdcWallet } from '../support/recipients';
import { expect, test } from './support/journey';
import { phoneOf } from './support/phone';
import { confirmWithPin } from './support/steps';

const DAY = 86_400;

test.use({ stoppedAt: new Date(), permissions: ['clipboard-read', 'clipboard-write', 'camera'] });

test('she proves her bank, adds $500, waits out the hold, and withdraws $200', async ({
  page,
  phone,
  world,
  signedIn,
}) => {
  const maria = await signedIn();
  for (const button of ['Add or withdraw', /^Add money from my bank/, 'Link a bank'])
    await phone.tap(button);
  await phone.type('Name of the bank', 'Chase');
  await phone.type('Routing number', '021 000 021');
  await phone.type('Account number', '0001-2345-6789');
  await phone.pick('Account type', 'Checking');
  await phone.tap('Continue');
  await phone.type('PIN', maria.pin);
  await phone.sees('Look for $1.00 at your bank');
  await world.runDue();
  await phone.type('The six digits', await codeAtBank(maria));
  await phone.tap('Confirm my bank');
  await phone.sees('Ready to use');

  await phone.tap('Add money');
  await phone.type('You add (USD)', '1,500');
  await phone.sees(
    'The most you can add now is $1,000.00. The limit is $1,000.00 in any 24 hours.',
  );
  await phone.type('You add (USD)', '500');
  await phone.sees('to debit $500.00 once, by ACH, from my account Chase •••• 6789');
  await phone.tap('Agree and add');
  await phone.type('PIN', maria.pin);
  await phone.sees('This should join your balance by');
  expect(await maria.balance()).toBe(0);
  await world.advance(300);
  await world.advance(5 * DAY);
  await expect(phone.button('Receipt')).toBeVisible();

  await page.goto('/');
  for (const button of ['Add or withdraw', /^Withdraw/, /^Chase/]) await phone.tap(button);
  await phone.type('You send (USD)', '200');
  await phone.tap('Review');
  await phone.sees('Arrives in seconds');
  await phone.doesNotSee(/Exchange Rate|Rate held|30 minutes/);
  await confirmWithPin(phone, maria.pin);
  await phone.sees('Pending, for Chase');
  expect(
    (await maria.activity())
      .filter(({ type }) => type !== 'reward')
      .map(({ amountCents }) => amountCents),
  ).toEqual([-200_00, 500_00]);
});

test('a debit that her bank takes back is explained, and stops further ones', async ({
  page,
  phone,
  world,
  signedIn,
}) => {
  const maria = await signedIn();
  const { body: debit } = await addMoney(maria, await provedBank(world, maria), 500_00);
  const change = (to) =>
    maria.post('/dev/deposits/change', { depositId: `debit:${debit.id}`, ...to });
  await world.advance(300);
  await change({ state: 'completed' });
  await maria.send({ sourceCents: 200_00 }, usBank);
  await change({ state: 'reversed', returnReason: 'unauthorized' });

  await phone.sees('Nothing can be spent until you add more than $200.00');
  await phone.tap(/^Chase/);
  await phone.sees("Your bank took this back, and says that you didn't authorize it.");
  await page.goto('/bank/add');
  await phone.sees('Adding money from a bank is stopped');
});

test('USDC goes to an address that was scanned, after a mistyped one is refused', async ({
  page,
  phone,
  world,
  signedIn,
}) => {
  const { walletAddress } = usdcWallet;
  // Chromium on Linux has no reader of its own, so the page is given one that always sees this code.
  await page.addInitScript((rawValue) => {
    const found = {
      format: 'qr_code',
      rawValue,
      boundingBox: { x: 0, y: 0, width: 1, height: 1 },
      cornerPoints: [],
    };
    globalThis.BarcodeDetector = class {
      detect = async () => [found];
    };
  }, `ethereum:${walletAddress}@137`);
  const maria = await signedIn({ balanceCents: 500_00 });
  await page.goto('/recipients/new');
  await phone.tap(/^Crypto wallet/);
  await phone.type('Wallet address', walletAddress.replace('aA', 'aa'));
  await phone.type('Full name on the account', 'Priya Sharma');
  await phone.pick('Where they live', 'Mexico');
  await phone.tap('Save recipient');
  await phone.sees('One character of this address is wrong.');

  await phone.tap('Scan a QR code');
  await expect(phone.button('Network: Polygon')).toBeVisible();
  await phone.tap('Save recipient');
  await phone.type('They get (USDC)', '100.123456');
  await phone.tap('Review');
  await phone.sees("This can't be undone. Check the address, and that it takes USDC on Polygon.");
  await confirmWithPin(phone, maria.pin);
  await phone.sees('Pending, for Priya Sharma');
  await world.advance(15);
  await phone.sees('Transaction hash');
  expect(await maria.balance()).toBe(397_89);
});

test("a newcomer sees today's price before signing in", async ({ page, phone }) => {
  await page.goto('/');
  await phone.tap("Today's price");
  await phone.type('You send (USD)', '200');
  await expect(phone.field('They get (PHP)')).toHaveValue('11,280.00');
  await phone.pick('Currency', 'Indian rupees');
  await phone.type('They get (INR)', '1,00,000');
  await phone.sees('$1,199.59');
  await phone.tap('Back');
  await expect(phone.field('Email')).toBeVisible();
});

test('a send in dong is followed through its tracking link, with scripts off', async ({
  page,
  browser,
  phone,
  world,
  signedIn,
}) => {
  const maria = await signedIn({ balanceCents: 500_00 });
  await page.goto('/recipients/new');
  await phone.tap(/^Vietnam/);
  await phone.type('Account number', 'Vietcombank 0071001234567 Nguyễn Thị Hương');
  await phone.tap('Save recipient');
  await phone.type('They get (VND)', '2.500.000');
  await expect(phone.field('You send (USD)')).toHaveValue('98.43');
  await phone.tap('Review');
  await phone.type('Reference for them (optional)', 'Học phí');
  await confirmWithPin(phone, maria.pin);
  await phone.sees('Hoc phi');
  await phone.tap(/^Share a tracking link/);
  await phone.sees('Link copied');

  const link =
    world.url + new URL(await page.evaluate(() => navigator.clipboard.readText())).pathname;
  const hers = phoneOf(await (await browser.newContext({ javaScriptEnabled: false })).newPage());
  await hers.page.goto(link);
  await hers.sees('Maria đã gửi cho bạn ₫2.500.000');
  await hers.control('link', 'English').click();
  await hers.sees('Maria sent you ₫2,500,000');
  await world.advance(15);
  await hers.control('link', 'Check again').click();
  await hers.sees('Delivered');

  await phone.tap('Switch the link off');
  await phone.sees('The link no longer works');
  await page.goto(new URL(link).pathname);
  await phone.sees('Ask the sender for a new one.');
  await phone.isAccessible();
});
