import { gcash, person } from '../support/callers';
import { expect, test } from './support/journey';
import { signInByCode } from './support/steps';

test('she adds a passkey, signs in with it, and sends without her PIN', async ({
  baseURL,
  context,
  page,
  phone,
  world,
}) => {
  // A passkey needs a host name.
  const appUrl = baseURL.replace('127.0.0.1', 'localhost');
  world.services.settings.appUrl = appUrl;
  const devtools = await context.newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  const { authenticatorId } = await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  const maria = await person(world.url, { balanceCents: 100_00 });
  const { id } = await maria.post('/v1/recipients', gcash);

  await page.goto(appUrl);
  await signInByCode({ phone, outside: maria }, maria.email);
  for (const button of ['Settings', 'Security', /^Add a passkey/]) await phone.tap(button);
  await phone.type('PIN', maria.pin);
  await phone.sees(/^Added /);
  await phone.isAccessible();

  for (const button of ['Back', 'Sign out', 'Sign in with a passkey']) await phone.tap(button);
  await phone.sees(/^\$100\.00$/);

  await page.goto(`${appUrl}/send/${id}`);
  await phone.type('They get (PHP)', '564');
  for (const button of ['Review', 'Confirm and send']) await phone.tap(button);
  await devtools.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified: false });
  await Promise.all([page.waitForResponse(/passkey-challenges/), phone.tap('Use a passkey')]);
  await expect(phone.button('Use a passkey')).not.toHaveAttribute('aria-busy', 'true');
  expect(await maria.balance()).toBe(100_00);

  await devtools.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified: true });
  // The quote has expired, so the send takes a second proof.
  await world.outside.clock.moveBy(31_000);
  await phone.tap('Use a passkey');
  await expect.poll(maria.balance).toBe(88_01);
});
