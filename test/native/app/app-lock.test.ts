import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { phone } from '../support/phone';
import { signedIn } from '../support/steps';
import { appBecomes } from '../system/app-state';
import { biometricPrompt, changeEnrolment, keystore } from '../system/keystore';
import { showsIn } from '../system/screen-capture';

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

const isCovered = () => screen.UNSAFE_queryAllByProps({ 'aria-modal': true }).length > 0;

/** The app went to the background this long ago. */
function leave(secondsAgo) {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() - secondsAgo * 1_000);
  appBecomes('background');
  clock.mockRestore();
}

test('a quick switch to another app needs no unlocking, and Android keeps the balance out of Recents', async () => {
  await turnLockOn();
  expect(showsIn.appSwitcher).toBe(Platform.OS === 'ios');

  leave(50);
  expect(isCovered()).toBe(true);
  appBecomes('active');
  await phone.settle();
  expect([isCovered(), keystore.prompts]).toEqual([false, []]);
});

test.each([
  ['biometrics', 'strong'],
  ['only a passcode', 'passcode'],
])('on a phone with %s, returning after a minute prompts once', async (_, level) => {
  changeEnrolment(level);
  await turnLockOn();
  phone.doesNotSee(LOCKED);
  leave(61);
  expect(keystore.prompts).toEqual([]);

  appBecomes('active');
  await phone.sees(LOCKED);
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
