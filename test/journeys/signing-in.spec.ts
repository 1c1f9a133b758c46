import { savedOnDevice } from '@family/dev';
import { person } from '../support/callers';
import { latestCode } from '../support/signing-in';
import { expect, test } from './support/journey';
import { signInByCode } from './support/steps';

test('an unreachable server gets a retry message, and the address stays typed', async ({
  page,
  context,
  phone,
}) => {
  await page.goto('/');
  await phone.type('Email', 'lola@example');
  await phone.tap('Continue');
  await phone.sees('Enter an email address');

  await phone.type('Email', 'lola@example.com');
  await context.setOffline(true);
  await phone.tap('Continue');
  await phone.sees("We can't reach the server");
  await context.setOffline(false);
  await phone.tap('Try again');
  await expect(phone.text('We sent a code to lola@example.com')).toBeVisible();
});

test('an expired session returns to Sign in, and a known address goes on to Home', async ({
  phone,
  signedIn,
  world,
  outside,
}) => {
  // Too little to earn a cent in the month away.
  const maria = await signedIn({ balanceCents: 75 });
  await phone.sees('Recent activity');
  await world.advance(31 * 86_400);
  await phone.page.reload();
  await phone.tap('Sign in by email instead');
  await phone.sees('Your session has ended.');

  await signInByCode({ phone, outside }, maria.email.toUpperCase());
  await expect(phone.text(/^\$0\.75$/)).toBeVisible();
});

test('signing out ends the session and wipes what the device had saved', async ({
  page,
  phone,
  signedIn,
}) => {
  const maria = await signedIn({ balanceCents: 75_00 });
  const saved = () => savedOnDevice(page);
  await expect.poll(saved).toContain('7500');

  await phone.tap('Settings');
  await phone.isAccessible();
  await phone.tap('Sign out');
  await phone.sees('One account for your whole family');
  await expect.poll(saved).toBe('{}');
  expect((await maria.try('GET', '/v1/me')).status).toBe(401);
});

test('the code screen outlives a restart, and keeps a right code while the server is away', async ({
  page,
  context,
  phone,
  world,
}) => {
  await page.goto('/');
  await phone.type('Email', 'lola@example.com');
  await phone.tap('Continue');
  await phone.sees('We sent a code');
  await page.goto('/');
  await phone.sees('We sent a code to lola@example.com');

  await context.setOffline(true);
  await phone.type('6-digit code', await latestCode(world.url, 'lola@example.com'));
  await phone.sees("We can't reach the server");
  await context.setOffline(false);
  await phone.tap('Try again');
  await expect(phone.control('heading', 'About you')).toBeVisible();
});

test('the fifth wrong code says that a new one is needed', async ({ page, phone, world }) => {
  await page.goto('/');
  await phone.type('Email', 'lola@example.com');
  await phone.tap('Continue');
  await phone.sees('We sent a code');
  const wrong =
    (await latestCode(world.url, 'lola@example.com')) === '000000' ? '111111' : '000000';

  for (let attempt = 1; attempt < 5; attempt += 1) {
    await Promise.all([page.waitForResponse('**/v1/sessions'), phone.type('6-digit code', wrong)]);
    await phone.sees('That code is wrong');
  }
  await phone.type('6-digit code', wrong);
  await expect(phone.text('no longer works. Ask for a new one.')).toBeVisible();
});

test("a mail's link, opened while signed out, leads there after signing in", async ({
  page,
  phone,
  world,
  outside,
}) => {
  const maria = await person(world.url);
  await maria.receive({ rail: 'wire', amountMinor: 75_00, sender: 'Pacific Staffing' });
  const [{ id }] = await maria.activity();

  await page.goto(`/transactions/${id}?account=${maria.accountId}`);
  await signInByCode({ phone, outside }, maria.email);
  await expect(phone.text('Pacific Staffing · Wire')).toBeVisible();
});

test('signing out in one tab signs out the other, even offline, and the server hears later', async ({
  context,
  phone,
  signedIn,
}) => {
  const maria = await signedIn({ balanceCents: 75_00 });
  const otherTab = await context.newPage();
  await otherTab.goto('/');
  await otherTab.getByText('Available balance').waitFor();
  await phone.tap('Settings');

  await context.setOffline(true);
  await phone.tap('Sign out');
  await expect(otherTab.getByText('One account for your whole family')).toBeVisible();
  await context.setOffline(false);
  await expect.poll(async () => (await maria.try('GET', '/v1/me')).status).toBe(401);
});

test('after a reload on the code screen, a mistyped address can still be changed', async ({
  page,
  phone,
}) => {
  await page.goto('/');
  await phone.type('Email', 'maria@exmaple.com');
  await phone.tap('Continue');
  await phone.sees('maria@exmaple.com');
  await page.reload();
  await phone.tap('Use another email address');
  await phone.type('Email', 'maria@example.com');
  await phone.tap('Continue');
  await phone.sees('We sent a code to maria@example.com');
});
