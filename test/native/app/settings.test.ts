import { waitFor } from '@testing-library/react-native';
import { phone } from '../support/phone';
import { signedIn } from '../support/steps';
import { shareSheet } from '../system/share-sheet';

async function openSettings() {
  const who = await signedIn();
  await phone.tap('Settings');
  return who;
}

test('each page of Settings opens', async () => {
  await openSettings();
  for (const [taps, words] of [
    [[/^Profile/], 'Your name is as on your ID'],
    [[/^Profile/, 'Change email'], "We'll send a code there"],
    [['Security'], 'This device'],
    [['Security', 'Forgot your PIN?'], 'Email me a code'],
    [['Notifications'], 'Money arriving'],
    [['Fee schedule'], '$1.99'],
    [['Disclosures'], 'We are not a bank'],
    [[/^Request data deletion/, 'Withdraw $500.00'], 'Nanay'],
  ]) {
    for (const name of taps) await phone.tap(name);
    expect(await phone.sees(words)).not.toHaveLength(0);
    for (const _ of taps) await phone.goBack();
  }
});

test('the data download is handed to the share sheet as a file', async () => {
  const { email, pin } = await openSettings();
  await phone.tap(/^Request data deletion/);
  await phone.tap('Download my data');
  await phone.type('PIN', pin);
  await waitFor(() => expect(shareSheet).toHaveBeenCalledTimes(1));

  const [{ text, ...file }] = shareSheet.mock.lastCall;
  expect(file).toEqual({ name: 'my-data.json', mimeType: 'application/json' });
  expect(JSON.parse(text)).toMatchObject({
    profile: { email },
    transactions: [{ amountCents: 500_00 }],
  });
});

test('the closing payout is confirmed with the PIN, and deletion waits for it', async () => {
  const { pin } = await openSettings();
  await phone.tap(/^Request data deletion/);
  await phone.tap('Withdraw $500.00');
  await phone.tap(/^Nanay/);
  await phone.tap('Send it and delete my data');
  await phone.sees('Delete everything?');
  await phone.tap('Send it and delete my data');
  await phone.sees('Send ₱28,200.00 to Nanay for $500.00');
  await phone.type('PIN', pin);
  expect(await phone.sees('A transfer to be delivered')).toHaveLength(1);
});
