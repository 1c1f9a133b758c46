import { savedOnDevice } from '@family/dev';
import { gcash } from '../support/callers';
import { expect, test } from './support/journey';

const cacheIsSaved = (page) => expect.poll(() => savedOnDevice(page)).toContain('Sample Payer');

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance check 12: a cold start offline shows the cached balance, and Send is disabled', async ({
    page,
    context,
    phone,
    signedIn,
  }) => {
    const maria = await signedIn({ balanceCents: 500_00 });
    await cacheIsSaved(page);
    await page.waitForFunction(() => navigator.serviceWorker.controller);

    await context.setOffline(true);
    await page.reload();
    await phone.sees(/^\$500\.00$/);
    await phone.sees('Sample Payer');
    await phone.sees(/You're offline\. Last updated \d+:\d\d/);
    await expect(phone.button('Send')).toBeDisabled();
    await phone.isAccessible();

    await phone.tab('Activity');
    await phone.sees('Sample Payer');
    await phone.tab('Card');
    await phone.sees("You're offline.");
    await expect(phone.button('Show details')).toBeDisabled();
    await expect(phone.control('switch', 'Freeze card')).toBeDisabled();

    await phone.tab('Home');
    await phone.tap(/^Sample Payer/);
    await phone.sees('Amount in USD');
    for (const button of ['Back', 'Settings', 'Fee schedule']) await phone.tap(button);
    await phone.sees('Monthly fee');
    for (const button of ['Back', 'Disclosures']) await phone.tap(button);
    await phone.sees('What we collect');
    for (const button of ['Back', 'Back']) await phone.tap(button);
    await maria.receive({ rail: 'ach', amountMinor: 25_00 });
    await context.setOffline(false);
    await phone.sees(/^\$525\.00$/);
    await expect(phone.button('Send')).toBeEnabled();
  });
});

test('a server that never answers shows the cache, and then says so', async ({
  page,
  phone,
  signedIn,
}) => {
  await page.clock.install();
  await signedIn({ balanceCents: 500_00 });
  await cacheIsSaved(page);
  await page.route(/\/(v1|health)/, () => {});
  await page.routeWebSocket(/live/, () => {});
  await page.reload();
  await phone.sees(/^\$500\.00$/);

  await phone.tab('Send');
  await page.clock.fastForward(13_000);
  await expect(phone.text("We can't reach the server.")).toBeVisible();
});

test('sending works while the radio wrongly says offline', async ({ page, phone, signedIn }) => {
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  const maria = await signedIn({ balanceCents: 500_00 });
  const { id } = await maria.post('/v1/recipients', gcash);
  await page.goto(`/send/${id}/review?sourceCents=4000`);
  await page.evaluate(() => dispatchEvent(new Event('offline')));
  await phone.tap('Confirm and send');
  await phone.type('PIN', maria.pin);
  await expect(phone.text('Pending, for Nanay')).toBeVisible();
});
