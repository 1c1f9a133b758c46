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
  await phone.sees("We can't reach the server.");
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
  const saved = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(saved).toContain('7500');

  await phone.tap('Settings');
  await phone.isAccessible();
  await phone.tap('Sign out');
  await phone.sees('One account for your whole family');
  await expect.poll(saved).toBe('{}');
  expect((await maria.try('GET', '/v1/me')).status).toBe(401);
});
