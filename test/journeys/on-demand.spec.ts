import { expect, test } from './support/journey';

test('Home works without the other screens, and they all come once the connection is back', async ({
  page,
  phone,
  signedIn,
}) => {
  await page.route('**/later-screens-*.js', (route) => route.abort());
  await signedIn({ balanceCents: 500_00 });
  await phone.sees('$500.00');
  await phone.tab('Send');
  await phone.tab('Family');
  await expect(phone.button('Try again').last()).toBeVisible();

  await page.unrouteAll();
  await phone.tab('Card');
  await phone.tab('Send');
  await expect(phone.button('Add recipient')).toBeVisible();
});

test('a purchase refetches the balance and Activity, and not plans or rewards', async ({
  page,
  phone,
  signedIn,
}) => {
  const opening = page
    .waitForEvent('websocket')
    .then((socket) => socket.waitForEvent('framereceived'));
  const maria = await signedIn({ balanceCents: 500_00 });
  await opening;
  await maria.buy(5_00);
  await phone.sees('$495.00');

  const asked = [];
  page.on('request', (request) => asked.push(decodeURIComponent(request.url())));
  await maria.buy(7_00);
  await phone.sees('$488.00');
  expect(asked.join()).toContain('/transactions');
  expect(asked.join()).not.toMatch(/\/(plans|rewards|terms)/);
});

test.describe('on a phone set to Mexico', () => {
  test.use({ locale: 'es-MX' });

  test('the app opens in English if Spanish cannot be downloaded', async ({
    page,
    phone,
    signedIn,
  }) => {
    await page.route('**/web/index-*.js', (route) => route.abort());
    await signedIn();
    await phone.sees('Available balance');
  });
});

test('a page that is older than the server reloads to change language', async ({ page, phone }) => {
  await page.goto('/');
  await phone.tap('English');
  await page.route('**/web/index-*.js', (route) => route.fulfill({ status: 404 }), { times: 1 });
  const reloaded = page.waitForEvent('load');
  await page.getByRole('dialog').getByText('Filipino').click();
  await reloaded;
  await phone.sees('Isang account para sa buong pamilya');
});
