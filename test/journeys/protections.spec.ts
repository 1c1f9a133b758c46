import { savedOnDevice } from '@family/dev';
import { person } from '../support/callers';
import { inTurn } from '../support/outcomes';
import { inbox } from '../support/signing-in';
import { expect, test } from './support/journey';

test('after a stranger has used up her codes, a long one lets her in', async ({
  outside,
  page,
  phone,
  world,
}) => {
  const { email } = await person(world.url, { balanceCents: 75_00 });
  await inTurn(5, () => outside.post('/v1/sign-in/codes', { email }));

  await page.goto('/');
  await phone.type('Email', email);
  for (const button of ['Continue', 'Email me a longer code']) await phone.tap(button);
  await phone.type('16-digit code', '1234');
  await phone.tap('Continue');
  await phone.sees('Type all 16 digits.');
  await phone.type(
    '16-digit code',
    (await inbox(world.url, email))
      .map(({ subject }) => subject)
      .join()
      .match(/( \d{4}){4}/)[0],
  );
  await phone.tap('Continue');
  await phone.sees(/^\$75\.00$/);
});

test('a held send says why, and can be cancelled', async ({ phone, world }) => {
  const { email } = await person(world.url, { balanceCents: 2_000_00 });
  await world.advance(2 * 86_400);
  const maria = await person(world.url, { email });
  await maria.send({ sourceCents: 1_900_00 });
  await world.advance(20);

  await phone.openAs(maria, '/notifications');
  await phone.tap(/We are checking your transfer to Nanay/);
  await phone.sees('We are checking that this is really you.');
  await phone.doesNotSee('The problem is on our side');
  await phone.tap('Cancel transfer');
  await phone.sees('$1,901.99, fee included, is back in your balance.');
});

test('what the app saves is encrypted', async ({ page, signedIn }) => {
  await signedIn();
  await expect.poll(() => savedOnDevice(page)).toContain('12 Sample Avenue');
  expect(await page.evaluate(() => atob(localStorage.cache))).not.toContain('Sample');
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test("the server's own pages still open", async ({ page, phone, signedIn }) => {
    const maria = await signedIn({ balanceCents: 50_00 });
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const { id } = await maria.send({ sourceCents: 10_00 });
    const { url } = await maria.post(`/v1/transfers/${id}/tracking-link`);
    const { body } = await maria.confirm(`/v1/cards/${maria.cardId}/page`, { purpose: 'details' });

    expect((await page.goto(body.path)).fromServiceWorker()).toBe(false);
    await page.goto(new URL(url).pathname);
    await phone.sees('₱564.00');
    await expect(page.locator('#root')).toHaveCount(0);
  });
});
