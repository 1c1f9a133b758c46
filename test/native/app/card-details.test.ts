import { waitFor } from '@testing-library/react-native';
import { phone } from '../support/phone';
import { signedInWithBiometrics } from '../support/steps';
import { appBecomes } from '../system/app-state';
import { biometricPrompt, keystore } from '../system/keystore';
import { showsIn } from '../system/screen-capture';

const PAGE = /^http.*\/card-page\/details\?language=en#[\w-]+$/;
const SHIELDED = { screenshots: false, appSwitcher: false };
const UNSHIELDED = { screenshots: true, appSwitcher: true };

async function askForDetails() {
  await signedInWithBiometrics();
  await phone.tab('Card');
  await phone.tap('Show details');
  await biometricPrompt.appears();
}

test("the card's details show after biometrics, and cannot be captured until hidden", async () => {
  await askForDetails();
  await phone.settle();
  phone.doesNotSee(PAGE);
  expect(showsIn).toEqual(UNSHIELDED);

  await biometricPrompt.accept();
  await phone.sees(PAGE);
  expect(keystore.prompts).toEqual([
    expect.stringMatching(/^Show the card's details\nCard ending in \d{4}$/),
  ]);
  expect(showsIn).toEqual(SHIELDED);

  await phone.tap('Hide details');
  phone.doesNotSee(PAGE);
  expect(showsIn).toEqual(UNSHIELDED);
});

test('the details hide while the app is left, and for good when the tab is', async () => {
  await askForDetails();
  await biometricPrompt.accept();
  await phone.sees(PAGE);
  appBecomes('background');
  await phone.settle();
  phone.doesNotSee(PAGE);
  expect(showsIn).toEqual(SHIELDED);

  appBecomes('active');
  await phone.sees(PAGE);

  await phone.tab('Home');
  await waitFor(() => expect(showsIn).toEqual(UNSHIELDED));
  await phone.tab('Card');
  await phone.control('button', 'Show details');
  phone.doesNotSee(PAGE);
});
