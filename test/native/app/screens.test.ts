import { waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { outside } from '../support/outside';
import { phone } from '../support/phone';
import { reviewSend, signedIn } from '../support/steps';
import { shareSheet } from '../system/share-sheet';

test.each([
  ['U.S.', 'Routing number', '990000013'],
  ['EUR', 'BIC', 'SMPLDEB0XXX'],
  ['MXN', 'Bank', 'Banco de Muestra'],
  ['USDC', 'Network', 'Base'],
])(
  'Receive issues the %s details, and hands them to the share sheet',
  async (tab, label, value) => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    await signedIn();
    await phone.tap('Receive');
    await phone.tab(tab);
    await phone.settle();
    await outside.runDue();
    await phone.sees(value);

    await phone.tap('Share details');
    expect(share.mock.calls).toEqual([
      [{ message: expect.stringContaining(`${label}: ${value}`) }],
    ]);
  },
);

test('a new recipient is saved, and the amount is asked for in their currency', async () => {
  await signedIn();
  await phone.tab('Send');
  await phone.tap('Add recipient');
  await phone.tap(/^Philippines/);
  await phone.type('Mobile number', '0917 555 1234');
  await phone.type('Full name on the account', 'Ramon Santos');
  await phone.tap('Save recipient');
  await phone.type('They get (PHP)', '10,000');
  await phone.sees('GCash · •••• 1234');
  await phone.sees('$179.29');
  expect(await phone.field('You send (USD)')).toHaveDisplayValue('177.30');
});

test('a recipient opens for editing, and is deleted after a question', async () => {
  await signedIn();
  await phone.tab('Send');
  await phone.tap('Edit Nanay');
  expect(await phone.field('Full name on the account')).toHaveDisplayValue('Luzviminda Santos');

  await phone.tap('Delete recipient');
  await phone.sees('Delete Nanay?');
  await phone.tap('Delete recipient');
  await phone.sees('Add someone you send money to.');
});

test('₱10,000 is sent with the PIN, and the balance falls by $179.29', async () => {
  const { pin } = await signedIn();
  await reviewSend();
  await phone.tap('Confirm and send');
  await phone.type('PIN', pin);
  await phone.sees('Pending, for Nanay');
  expect(await phone.control('button', 'Cancel transfer')).toBeEnabled();

  await phone.goBack();
  await phone.sees('$320.71');
});

test('a pending transfer hands its receipt to the share sheet', async () => {
  const { pin } = await signedIn();
  await reviewSend();
  await phone.tap('Confirm and send');
  await phone.type('PIN', pin);
  await phone.tap('Receipt');
  await waitFor(() => expect(shareSheet).toHaveBeenCalledTimes(1));

  expect(shareSheet).toHaveBeenCalledWith({
    name: expect.stringMatching(/^receipt-.+\.pdf$/),
    mimeType: 'application/pdf',
    text: expect.stringMatching(/^%PDF-/),
  });
  await phone.sees('Pending, for Nanay');
});

test('Activity lists a deposit, which opens its transaction', async () => {
  await signedIn();
  await phone.tab('Activity');
  await phone.layOutList();
  expect(await phone.control('button', /^Payroll/)).toHaveTextContent(/\+\$500\.00/);

  await phone.tap(/^Payroll/);
  await phone.sees('Amount in USD');
});

test("the open tab is selected, in a role that the phone's screen reader announces", async () => {
  await signedIn();
  expect(await phone.findTab('Home')).toBeSelected();
  expect(await phone.findTab('Send')).not.toBeSelected();

  await phone.tap('Receive');
  expect(await phone.findTab('U.S.')).toBeSelected();
  expect(await phone.findTab('EUR')).not.toBeSelected();
});

test('Rewards and the inbox open from Home, and a notification opens its transaction', async () => {
  await signedIn();
  await phone.tap(/earned this month/);
  await phone.sees(/accrue daily/);
  await phone.goBack();

  await phone.tap('Notifications, some new');
  await phone.tap(/^You received \$500\.00/);
  expect(await phone.sees('Amount in USD')).toHaveLength(1);
});

test('Settings signs out, and the next start asks to sign in', async () => {
  const { email } = await signedIn();
  await phone.tap('Settings');
  await phone.sees(email);
  await phone.tap('Sign out');
  await phone.sees('One account for your whole family');

  await phone.open();
  expect(await phone.field('Email')).toBeOnTheScreen();
});
