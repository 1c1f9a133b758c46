import { phone } from '../support/phone';
import { reviewSend, signedIn, signedInWithBiometrics } from '../support/steps';
import { biometricPrompt, changeEnrolment, keystore } from '../system/keystore';

const SWITCH = 'Face or fingerprint';
const SEND_PROMPT = 'Send ₱10,000.00 to Nanay for $179.29';

async function reviewWithBiometricsOn() {
  const who = await signedInWithBiometrics();
  await reviewSend();
  return who;
}

test('once biometrics are turned on with the PIN, a send needs no PIN', async () => {
  await reviewWithBiometricsOn();
  await phone.tap('Confirm and send');
  await biometricPrompt.accept();
  await phone.sees('Pending, for Nanay');
  await phone.goBack();
  await phone.sees('$320.71');
  expect(keystore.prompts).toEqual([SEND_PROMPT]);
});

test('Review stays behind the prompt, which comes once though it makes an iPhone inactive', async () => {
  await reviewWithBiometricsOn();
  const confirm = await phone.control('button', 'Confirm and send');
  await phone.tap('Confirm and send');
  await biometricPrompt.appears();
  await phone.control('button', 'Confirm and send', { busy: true });
  expect(confirm).toBeOnTheScreen();
  phone.doesNotSee('Enter your PIN');

  await biometricPrompt.accept();
  await phone.sees('Pending, for Nanay');
  expect(keystore.prompts).toEqual([SEND_PROMPT]);
});

test('a prompt that is turned down falls back to the PIN', async () => {
  const { pin } = await reviewWithBiometricsOn();
  await phone.tap('Confirm and send');
  await biometricPrompt.turnDown();
  await phone.type('PIN', pin);
  await phone.sees('Pending, for Nanay');
  expect(keystore.prompts).toEqual([SEND_PROMPT]);
});

test('biometrics since removed from the phone fall back to the PIN, with no prompt', async () => {
  const { pin } = await reviewWithBiometricsOn();
  changeEnrolment('passcode');
  await phone.tap('Confirm and send');
  await phone.type('PIN', pin);
  await phone.sees('Pending, for Nanay');
  expect(keystore.prompts).toEqual([]);
});

test('a phone without biometrics cannot turn them on, and says why', async () => {
  changeEnrolment('passcode');
  await signedIn();
  await phone.tap('Settings');
  await phone.tap('Security');
  await phone.settle();
  await phone.sees('Not available on this device');
  expect(await phone.control('switch', SWITCH)).toBeDisabled();
});
