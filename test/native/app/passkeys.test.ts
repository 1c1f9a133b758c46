import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { phone } from '../support/phone';
import { signedIn } from '../support/steps';
import { isAModalPresented } from '../system/modal';

const native = { isSupported: () => true, create: jest.fn(), get: jest.fn() };
globalThis.expo.modules.ReactNativePasskeys = native;

test("the system's passkey prompt opens after the PIN sheet has gone, and closing it is no failure", async () => {
  const { email, pin } = await signedIn();
  let wasSheetOpen;
  native.create.mockImplementation(async () => {
    wasSheetOpen = isAModalPresented();
    throw new Error(
      Platform.OS === 'ios' ? 'User cancelled the passkey interaction' : 'UserCancelled',
    );
  });
  for (const button of ['Settings', 'Security', /^Add a passkey/]) await phone.tap(button);
  await phone.type('PIN', pin);

  await waitFor(() => expect(wasSheetOpen).toBe(false));
  expect(native.create.mock.lastCall).toMatchObject([
    {
      user: { name: email },
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    },
  ]);
  await phone.settle();
  phone.doesNotSee("didn't work");
});
