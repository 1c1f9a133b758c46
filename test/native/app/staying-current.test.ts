import { waitFor } from '@testing-library/react-native';
import { outside } from '../support/outside';
import { phone } from '../support/phone';
import { signedIn } from '../support/steps';
import { appBecomes } from '../system/app-state';
import { holdReplies, network } from '../system/network';

async function homeWithSilentSocket() {
  network.deliversSocketMessages = false;
  const who = await signedIn();
  await phone.settle();
  return who;
}

test('a deposit reaches Home by the socket', async () => {
  const who = await signedIn();
  await phone.settle();
  await outside.pay(who, 25_00);
  expect(await phone.sees('$525.00')).toHaveLength(1);
});

test('pulling Home down shows a deposit that the socket could not deliver', async () => {
  const who = await homeWithSilentSocket();
  await outside.pay(who, 25_00);
  await phone.settle();
  phone.doesNotSee('$525.00');

  const releaseReplies = holdReplies();
  await phone.pullToRefresh();
  expect(phone.isRefreshing()).toBe(true);
  releaseReplies();
  await phone.sees('$525.00');
  await waitFor(() => expect(phone.isRefreshing()).toBe(false));
});

test('Home catches up on return from the background, with no word from the socket', async () => {
  const who = await homeWithSilentSocket();
  appBecomes('background');
  await outside.pay(who, 25_00);
  await phone.settle();
  phone.doesNotSee('$525.00');

  appBecomes('active');
  expect(await phone.sees('$525.00')).toHaveLength(1);
});
