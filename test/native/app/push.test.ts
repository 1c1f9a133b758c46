import { waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { outside } from '../support/outside';
import { phone } from '../support/phone';
import { signedIn } from '../support/steps';
import { appBecomes } from '../system/app-state';
import { notifications, receiveInForeground, tapPush } from '../system/notifications';

const TURN_ON = 'Turn on notifications';
const TRANSACTION = 'Amount in USD';

async function pushOfADeposit(who) {
  await phone.settle();
  await outside.pay(who, 75_00);
  return outside.pushTo(notifications.token, /\$75\.00/);
}

test('permission is asked for only on request, and then pushes reach this phone', async () => {
  const who = await signedIn();
  await phone.tap(/^Notifications/);
  await phone.sees(TURN_ON);
  expect(notifications.permission).toBe('undetermined');

  await phone.tap(TURN_ON);
  expect(await pushOfADeposit(who)).toMatchObject({ title: 'You received $75.00' });
  phone.doesNotSee(TURN_ON);
});

test('a phone that refused opens settings, and registers on return once allowed there', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings');
  notifications.permission = 'denied';
  const who = await signedIn();
  await phone.tap(/^Notifications/);
  await phone.tap(TURN_ON);
  await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1));

  appBecomes('background');
  notifications.permission = 'granted';
  appBecomes('active');
  expect(await pushOfADeposit(who)).toMatchObject({ title: 'You received $75.00' });
  phone.doesNotSee(TURN_ON);
});

test('a tapped push opens its transaction', async () => {
  notifications.permission = 'granted';
  const push = await pushOfADeposit(await signedIn());
  appBecomes('background');
  await tapPush(push);
  appBecomes('active');
  expect(await phone.sees(TRANSACTION)).toHaveLength(1);
  await phone.sees('+$75.00');
});

test('a push that starts the app opens its transaction over Home, that once', async () => {
  notifications.permission = 'granted';
  const push = await pushOfADeposit(await signedIn());
  await phone.close();
  await tapPush(push);
  await phone.open();
  expect(await phone.sees(TRANSACTION)).toHaveLength(1);
  await phone.sees('+$75.00');
  await phone.goBack();
  await phone.sees(/^\$575\.00$/);

  await phone.open();
  await phone.sees(/^\$575\.00$/);
  await phone.settle();
  phone.doesNotSee(TRANSACTION);
});

test('a push shows while the app is open, and leaves the tray at sign-out', async () => {
  notifications.permission = 'granted';
  await signedIn();
  await phone.settle();
  await receiveInForeground('You received $75.00');
  expect(notifications.tray).toEqual(['You received $75.00']);
  expect([...new Set(notifications.channels)]).toEqual(
    Platform.OS === 'android'
      ? ['money', 'transfers', 'purchases', 'family', 'identity', 'security']
      : [],
  );

  await phone.tap('Settings');
  await phone.tap('Sign out');
  await waitFor(() => expect(notifications.tray).toEqual([]));
});
