import { savedOnDevice } from '@family/dev';
import { person } from '../support/callers';
import { activePlastic, atm, orderPlastic } from '../support/cards';
import { expect, test } from './support/journey';
import { setCardPin } from './support/steps';

test('acceptance check 9: $60 on top of $150 is declined by a $200 limit', async ({
  phone,
  signedIn,
  world,
  outside,
}) => {
  const { accountId } = await person(world.url, { balanceCents: 1_000_00 });
  const { cardId } = await signedIn({ memberOf: { accountId, monthlyLimitCents: 200_00 } });
  await outside.post('/dev/purchases', { cardId, amountCents: 150_00, merchant: 'Corner Market' });
  await phone.sees('₱2,820');

  const answer = await outside.post('/dev/purchases', {
    cardId,
    amountCents: 60_00,
    merchant: 'Town Pharmacy',
  });
  expect(answer).toMatchObject({ approved: false, reason: 'limit' });
  await expect(phone.button(/^Town Pharmacy Declined · limit/)).toBeVisible();
  await phone.sees('Family balance: $850.00');
});

test('acceptance check 11: a frozen card declines, and shows as frozen', async ({
  phone,
  signedIn,
  outside,
}) => {
  const { cardId, pin } = await signedIn({ balanceCents: 100_00 });
  const swipe = () =>
    outside.post('/dev/purchases', { cardId, amountCents: 5_00, merchant: 'Bakery' });
  await phone.tab('Card');
  await phone.control('switch', 'Freeze card').click();
  await expect(phone.control('img', /^Card ending in \d{4} Frozen$/)).toBeVisible();
  expect(await swipe()).toMatchObject({ approved: false, reason: 'frozen' });

  await phone.control('switch', 'Freeze card').click();
  await phone.type('PIN', pin);
  await expect(phone.control('switch', 'Freeze card')).not.toBeChecked();
  expect(await swipe()).toMatchObject({ approved: true });
});

test("the card's details never pass through our API, are never saved, and hide after 30 seconds", async ({
  page,
  phone,
  signedIn,
}) => {
  await page.clock.install();
  const { pin } = await signedIn();
  await phone.tab('Card');
  const replies = [];
  page.on('response', (reply) => reply.url().includes('/v1/cards/') && replies.push(reply.text()));
  await phone.tap('Show details');
  await phone.type('PIN', pin);
  const shown = phone.issuersPage.getByText(/^9999( \d{4}){3}$/);
  const number = new RegExp((await shown.textContent()).replaceAll(' ', ' ?'));
  expect(await Promise.all(replies)).toEqual([expect.not.stringMatching(number)]);

  await page.clock.fastForward(20_000);
  await expect(shown).toBeVisible();
  expect(await savedOnDevice(page)).not.toMatch(/9999 ?\d{4}|card-page/);
  await page.clock.fastForward(10_000);
  await expect(page.locator('iframe')).toHaveCount(0);
});

test('a card gets a PIN, explains the wallet by hand, and is replaced when lost', async ({
  phone,
  signedIn,
  world,
}) => {
  const { pin } = await signedIn();
  const atTheIssuer = () =>
    world.outside.store
      .selectFrom('outside.cards')
      .select(['state', 'pin'])
      .orderBy('state')
      .execute();
  await phone.tab('Card');
  await setCardPin(phone, { pin, cardPin: '0473' });

  await phone.tap('Add to phone wallet');
  await phone.sees('Open Apple Wallet or Google Wallet');
  await phone.tap('Close');

  await phone.tap('Replace');
  await phone.tap('Replace the card');
  await phone.type('PIN', pin);
  await expect.poll(atTheIssuer).toEqual([
    { state: 'active', pin: null },
    { state: 'cancelled', pin: '0473' },
  ]);
});

test('with two cards, the PIN page names the plastic one', async ({ phone, signedIn, world }) => {
  const maria = await signedIn({ balanceCents: 200_00 });
  await activePlastic(world, maria);
  const { last4 } = (await maria.spending()).plastic;
  await phone.page.goto('/card');
  await phone.tap('Set PIN');
  await phone.type('PIN', maria.pin);
  await expect(phone.issuersPage.getByLabel('Card PIN')).toBeVisible();
  await phone.sees(`Plastic card ending in ${last4}`);
});

test('a hold for cash is explained', async ({ phone, signedIn, world }) => {
  const maria = await signedIn({ balanceCents: 200_00 });
  await activePlastic(world, maria);
  await maria.buy(60_00, { ...atm, cardId: (await maria.spending()).plastic.id });
  await phone.page.goto('/activity');
  await phone.tap(/^BDO ATM/);
  await phone.sees("This amount is held until the machine's bank collects it.");
});

test('a second plastic order is refused until the first is cancelled', async ({
  phone,
  signedIn,
  world,
}) => {
  const maria = await signedIn({ balanceCents: 50_00 });
  await orderPlastic(maria);
  await world.advance(3_700);
  await phone.page.goto('/plastic/order');
  await phone.tap('Order it for $5.00');
  await phone.type('PIN', maria.pin);
  await phone.sees('You already have a plastic card, or one is on its way.');

  await phone.page.goto('/plastic');
  await phone.sees(/Batangas.*Philippines/);
  await phone.tap('Cancel this card');
  await phone.sees('Cancel this plastic card?');
  await phone.tap('Cancel this card');
  await phone.sees('You have no plastic card');
});
