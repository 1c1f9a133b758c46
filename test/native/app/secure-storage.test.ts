import AsyncStorage from '@react-native-async-storage/async-storage';
import { phone } from '../support/phone';
import { signedIn, signInByCode } from '../support/steps';
import { keystore } from '../system/keystore';

const BALANCE = /^\$500\.00$/;

test('when secure storage throws, Sign in opens and works', async () => {
  const { email } = await signedIn();
  keystore.broken = true;

  await phone.open();
  await signInByCode(email);
  expect(await phone.sees(BALANCE)).toHaveLength(1);
});

test('a token that outlives a reinstall signs nobody in, and the next session is kept', async () => {
  const { email, token } = await signedIn();
  await phone.close();
  await AsyncStorage.clear();
  expect(await phone.device.secrets.getItem('token')).toBe(token);

  await phone.open();
  await signInByCode(email);
  await phone.sees(BALANCE);

  await phone.open();
  await phone.sees(BALANCE);
});
