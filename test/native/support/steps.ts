import { Platform } from 'react-native';
import { saveSession } from '../../../mobile/src/api/saved-session';
import { fillDetails } from '../../journeys/support/steps';
import { gcash, person } from '../../support/callers';
import { biometricPrompt, keystore } from '../system/keystore';
import { apiUrl, outside } from './outside';
import { phone } from './phone';

export async function openAs(who) {
  await phone.close();
  await saveSession(phone.device, who);
  await phone.open();
}

/** Opens Home as an approved person who has $500 and has saved Nanay. */
export async function signedIn() {
  const who = await person(apiUrl);
  await outside.pay(who, 500_00);
  await who.post('/v1/recipients', gcash);
  await openAs(who);
  await phone.sees(/^\$500\.00$/);
  await phone.sees('Payroll');
  return who;
}

export async function signedInWithBiometrics() {
  const who = await signedIn();
  await phone.tap('Settings');
  await phone.tap('Security');
  await phone.press('switch', 'Face or fingerprint');
  await phone.type('PIN', who.pin);
  if (Platform.OS === 'android') await biometricPrompt.accept();
  await phone.control('switch', 'Face or fingerprint', { checked: true });
  keystore.prompts = [];
  await phone.goBack();
  await phone.goBack();
  return who;
}

export async function signInByCode(email) {
  await phone.type('Email', email);
  await phone.tap('Continue');
  await phone.sees(`We sent a code to ${email}`);
  const mail = await outside.get(`/dev/mail?to=${encodeURIComponent(email)}`);
  const [, code] = /code is (\d{6})/.exec(mail.map(({ subject }) => subject).join('\n'));
  await phone.type('6-digit code', code);
}

export async function reachDocumentStep() {
  await fillDetails(phone);
  await phone.tap('Continue');
  await phone.sees('Monthly fee');
  await phone.tap('Continue');
  await phone.press('checkbox', /^I consent to receive/);
  await phone.press('checkbox', /^I accept the fees/);
  await phone.tap('Continue');
  await phone.pick('Kind of ID', 'Passport');
  await phone.type('ID number', 'P1234567');
}

/** From any tab to Review, for ₱10,000 to Nanay. */
export async function reviewSend() {
  await phone.tab('Send');
  await phone.tap(/^Nanay/);
  await phone.type('They get (PHP)', '10,000');
  await phone.sees('$179.29');
  await phone.tap('Review');
  await phone.sees('Nanay gets');
}
