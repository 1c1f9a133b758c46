import { phone } from '../support/phone';
import { signedIn } from '../support/steps';
import { appBecomes } from '../system/app-state';
import { biometricPrompt, changeEnrolment, keystore } from '../system/keystore';

const SWITCH = 'Lock the app';
const LOCKED = 'Family Account is locked';

async function openSecurity() {
  await signedIn();
  await phone.tap('Settings');
  await phone.tap('Security');
}

async function turnLockOn() {
  await openSecurity();
  await phone.press('switch', SWITCH);
  await biometricPrompt.accept();
  await phone.control('switch', SWITCH, { checked: true });
  keystore.prompts = [];
}

test.each([
  ['biometrics', 'strong'],
  ['only a passcode', 'passcode'],
])('on a phone with %s, leaving locks the app and returning prompts once', async (_, level) => {
  changeEnrolment(level);
  await turnLockOn();
  phone.doesNotSee(LOCKED);
  appBecomes('background');
  await phone.sees(LOCKED);
  expect(keystore.prompts).toEqual([]);

  appBecomes('active');
  await biometricPrompt.accept();
  await phone.settle();
  phone.doesNotSee(LOCKED);
  await phone.sees('Signed-in devices');
  expect(keystore.prompts).toEqual(['Unlock']);
});

test('the app starts locked, and a prompt that is turned down waits to be asked for', async () => {
  await turnLockOn();
  await phone.open();
  await biometricPrompt.turnDown();
  await phone.settle();
  await phone.sees(LOCKED);
  expect(keystore.prompts).toEqual(['Unlock']);

  await phone.tap('Unlock');
  await biometricPrompt.accept();
  await phone.sees(/^\$500\.00$/);
  phone.doesNotSee(LOCKED);
});

test('the lock stays off unless its prompt is passed', async () => {
  await openSecurity();
  await phone.press('switch', SWITCH);
  await biometricPrompt.turnDown();
  appBecomes('background');
  appBecomes('active');
  await phone.settle();
  phone.doesNotSee(LOCKED);
  expect(await phone.control('switch', SWITCH)).not.toBeChecked();
  expect(keystore.prompts).toEqual(['Unlock']);
});

test('a phone with no lock of its own is offered none', async () => {
  changeEnrolment('none');
  await openSecurity();
  expect(await phone.control('switch', 'Face or fingerprint')).toBeDisabled();
  await phone.settle();
  phone.doesNotSee(SWITCH);
});
