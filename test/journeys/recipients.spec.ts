import { savedOnDevice } from '@family/dev';
import { gcash } from '../support/callers';
import { expect, test } from './support/journey';

test('bank recipients in three currencies are saved as pasted, and found by search', async ({
  phone,
  signedIn,
}) => {
  const maria = await signedIn();
  async function add(name, fillDestination) {
    await phone.tap('Add recipient');
    await fillDestination();
    await phone.type('Full name on the account', name);
    await phone.tap('Save recipient');
    await phone.tap('Change');
  }
  await phone.tab('Send');
  await add('Nin\u0303o Pen\u0303a', async () => {
    await phone.tap(/^Philippines/);
    await phone.control('radio', 'Bank').click();
    await phone.pick('Bank', 'BPI');
    await phone.type('Account number', '0000-5520-8');
    await phone.sees('usually have a different length');
    await phone.type('Account number', '0000-5520-86');
  });
  await add('Lupe', async () => {
    await phone.tap(/^Mexico/);
    await phone.type('CLABE', '012');
    await phone.sees('Bank: BBVA Mexico');
    await phone.type('CLABE', '012-180-00000004821-3');
  });
  await add("Jose O'Neil", async () => {
    await phone.type('Search countries', 'spa');
    await phone.tap(/^Spain/);
    await phone.type('IBAN', 'IBAN: es89 9999 0001 4100 0000 7310');
    await expect(phone.button('Send to: Spain')).toBeVisible();
  });

  expect((await maria.get('/v1/recipients')).items).toMatchObject([
    {
      name: 'Niño Peña',
      bankCode: 'BOPIPHMMXXX',
      accountNumber: '0000552086',
      walletProvider: null,
    },
    { clabe: '012180000000048213', country: 'MX' },
    { iban: 'ES8999990001410000007310', country: 'ES' },
  ]);
  await phone.type('Search recipients', 'PENA');
  await expect(phone.button(/^Edit /)).toHaveAccessibleName('Edit Niño Peña');
  await phone.type('Search recipients', 'o’neil');
  await expect(phone.button(/^Edit /)).toHaveAccessibleName("Edit Jose O'Neil");
});

test('a new nickname needs no PIN, a new number does, and deleting asks first', async ({
  phone,
  signedIn,
}) => {
  const maria = await signedIn();
  await maria.post('/v1/recipients', gcash);
  await phone.tab('Send');
  await phone.tap('Edit Nanay');
  await phone.type('Nickname (optional)', 'Mama');
  await phone.tap('Save recipient');

  await phone.tap('Edit Mama');
  await phone.type('Mobile number', '+63 (0) 905 555 0199');
  await phone.tap('Save recipient');
  await phone.type('PIN', maria.pin);
  await phone.sees('GCash · •••• 0199');

  await phone.tap('Edit Mama');
  await phone.tap('Delete recipient');
  await phone.sees('Delete Mama?');
  await phone.tap('Delete recipient');
  await expect(phone.text('Add someone you send money to.')).toBeVisible();
});

test('a number that is already saved is named, and a draft can be cleared', async ({
  phone,
  signedIn,
}) => {
  await (await signedIn()).post('/v1/recipients', gcash);
  await phone.tab('Send');
  await phone.sees('Nanay');
  await phone.tap('Add recipient');
  await phone.tap(/^Philippines/);
  await phone.type('Mobile number', '+63 917 555 4567');
  await phone.sees('You already have this account as Nanay.');

  await phone.tap('Clear');
  await phone.tap(/^Philippines/);
  await expect(phone.field('Mobile number')).toHaveValue('');
});

test('someone new joins the plan, whose loss is mentioned when they are deleted', async ({
  page,
  phone,
  signedIn,
}) => {
  const { pin } = await signedIn();
  await page.goto('/plans');
  for (const button of ['New plan', 'Add someone', /^Someone new/, /^Philippines/])
    await phone.tap(button);
  await phone.type('Mobile number', gcash.mobile);
  await phone.type('Full name on the account', 'Luz Santos');
  await phone.tap('Save recipient');
  await phone.type('Amount for Luz Santos (PHP)', '1,000');
  await phone.tap('Save plan');
  await phone.type('PIN', pin);
  await phone.sees('Plan saved');

  await page.goto('/send');
  await phone.tap('Edit Luz Santos');
  await phone.tap('Delete recipient');
  await phone.sees('is in one or more of your plans');
  await phone.tap('Delete recipient');
  await phone.sees('Add someone you send money to.');
  await expect(phone.button(/^Plans/)).toBeVisible();
});

test('a whole chat message fills the form, from the clipboard or in a field', async ({
  page,
  context,
  phone,
  signedIn,
}) => {
  await signedIn();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/recipients/new');
  await phone.tap(/^Philippines/);
  await phone.type('Mobile number', 'BDO 0012 3456 7890 Maria Cruz');
  await expect(phone.button('Bank: BDO')).toBeVisible();
  await expect(phone.field('Account number')).toHaveValue('001234567890');
  await expect(phone.field('Full name on the account')).toHaveValue('Maria Cruz');

  await page.evaluate(() => navigator.clipboard.writeText('Mi CLABE es 012180000000048213'));
  await phone.tap('Paste their message');
  await expect(phone.button('Send to: Mexico')).toBeVisible();
  await expect.poll(() => savedOnDevice(page)).toContain('012180000000048213');
  await page.reload();
  await expect(phone.field('CLABE')).toHaveValue('012180000000048213');
});
