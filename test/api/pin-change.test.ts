import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { inTurn, outcome } from '../support/outcomes';
import { changePin, enrolBiometrics, NEW_PIN, tryPin } from '../support/security';
import { signIn } from '../support/signing-in';

const { url, person } = await startApi();

test('a new PIN replaces the old on every device at once, with no hold', async () => {
  const maria = await person();
  const laptop = await signIn(url, maria.email);
  await changePin(maria);
  for (const device of [maria, laptop]) {
    expect(await tryPin(device, maria.pin)).toBe('pin_wrong');
    expect(await tryPin(device, NEW_PIN)).toBe('ok');
  }
});

test.each(['111111', '123456', '48291'])(
  '%s is refused as a new PIN, and the old one stays',
  async (weak) => {
    const maria = await person();
    expect(outcome(await changePin(maria, weak))).toBe('invalid_input');
    expect(await tryPin(maria, maria.pin)).toBe('ok');
  },
);

test('a change ends biometrics on the other devices, and keeps them on this one', async () => {
  const maria = await person();
  const tablet = await signIn(url, maria.email);
  const [here, there] = [await enrolBiometrics(maria), await enrolBiometrics(tablet, maria.pin)];
  await changePin(maria);

  expect(outcome(await maria.try('POST', '/v1/me/export', { confirmation: here }))).toBe('ok');
  expect(outcome(await tablet.try('POST', '/v1/me/export', { confirmation: there }))).toBe(
    'biometrics_unknown',
  );
});

test('a device locked out of the old PIN is not locked out of the new one', async () => {
  const maria = await person();
  const tablet = await signIn(url, maria.email);
  await tryPin(tablet, maria.pin);
  await inTurn(5, () => tryPin(tablet, '135790'));
  await changePin(maria);
  expect(await inTurn(2, () => tryPin(tablet, NEW_PIN))).toEqual(['ok', 'ok']);
});
