import { randomUUID } from 'node:crypto';
import { member, person } from '../../support/callers';
import { apiUrl } from '../support/outside';
import { phone } from '../support/phone';
import { openAs, reviewSend, signedIn, signInByCode } from '../support/steps';

const QUESTION = 'Leave without saving?';

async function tapThrough(...names) {
  for (const name of names) await phone.tap(name);
}

/** Opens a form twice. Untouched, it lets go. Typed in, it asks, and heeds either answer. */
async function expectGuarded(taps, label, text) {
  await tapThrough(...taps);
  await phone.field(label);
  await phone.goBack();
  phone.doesNotSee(QUESTION);

  await tapThrough(...taps);
  await phone.type(label, text);
  await phone.goBack();
  await phone.sees(QUESTION);
  await phone.tap('Keep editing');
  expect(await phone.field(label)).toHaveDisplayValue(text);

  await phone.goBack();
  await phone.tap('Discard changes');
  return phone.control('button', taps[0]);
}

const withKuya = (owner) => member(apiUrl, owner, { monthlyLimitCents: 50_00, nickname: 'Kuya' });

test("an invitation, a member's page and a request for more ask before typing is lost", async () => {
  const maria = await person(apiUrl, { balanceCents: 500_00 });
  const kuya = await withKuya(maria);
  await openAs(maria);
  await phone.tab('Family');
  await expectGuarded(['Invite someone'], 'Their email', 'lola@example.com');
  await phone.tap(/^Kuya/);
  expect(await expectGuarded(['Limit and permissions'], /^Nickname/, 'Bunso')).toBeEnabled();
  phone.doesNotSee('Bunso');

  await openAs(kuya);
  await expectGuarded(['Ask for more'], 'What is it for?', 'Medicine');
});

test('a PIN reset asks before typing is lost', async () => {
  await signedIn();
  await tapThrough('Settings', 'Security');
  const way = ['Forgot your PIN?', 'Email me a code'];
  expect(await expectGuarded(way, 'ID number', 'P1234567')).toBeEnabled();
});

test.each([
  ['Help', 'Contact support', 'How can we help?', 'Where is my money?'],
  [/^Profile/, 'Change email', 'New email', 'new@example.com'],
])(
  'under %s, what was typed for %s is still there on return',
  async (section, form, label, typed) => {
    await signedIn();
    await tapThrough('Settings', section, form);
    await phone.type(label, typed);
    await phone.goBack();
    await phone.tap(form);
    expect(await phone.field(label)).toHaveDisplayValue(typed);
  },
);

test('a changed recipient asks before it is left, but not once it is saved or deleted', async () => {
  await signedIn();
  await phone.tab('Send');
  await expectGuarded(['Edit Nanay'], /^Nickname/, 'Inay');

  await phone.tap('Edit Nanay');
  await phone.type(/^Nickname/, 'Inay');
  await tapThrough('Save recipient', 'Edit Inay');
  await phone.type(/^Nickname/, 'Mama');
  await tapThrough('Delete recipient', 'Delete recipient');
  expect(await phone.sees('Add someone you send money to.')).toHaveLength(1);
});

test('a field that is emptied again has nothing to lose', async () => {
  await signedIn();
  await phone.tab('Family');
  await phone.tap('Invite someone');
  await phone.type('Their email', 'l');
  await phone.type('Their email', '');
  await phone.goBack();
  expect(await phone.sees('1 of 5 members')).toHaveLength(1);
});

test('a plan asks before it is left, but not once it is saved', async () => {
  const { pin } = await signedIn();
  await phone.tab('Send');
  await tapThrough(/^Plans/, 'New plan', 'Add someone', /^Nanay/);
  await phone.type('Amount for Nanay (PHP)', '1,000');
  await phone.goBack();
  await tapThrough('Keep editing', 'Save plan');
  await phone.type('PIN', pin);
  // The PIN sheet shows the same words, so wait for the list of plans first.
  await phone.control('button', 'New plan');
  expect(await phone.sees('₱1,000.00 to Nanay')).toHaveLength(1);
});

test('a note on Review asks before it is lost, and does not hold up the send', async () => {
  const { pin } = await signedIn();
  await reviewSend();
  await phone.type('Note (optional)', 'January rent');
  await phone.goBack();
  await tapThrough('Keep editing', 'Confirm and send');
  await phone.type('PIN', pin);
  await phone.sees('Pending, for Nanay');
  await phone.sees('January rent');

  await phone.goBack();
  expect(await phone.findTab('Home')).toBeSelected();
});

test('signing out with a half-filled form asks first', async () => {
  await phone.open();
  await signInByCode(`${randomUUID()}@example.com`);
  await phone.type('First and middle names', 'Niño');
  await phone.tap('Sign out');
  await phone.sees('Sign out and lose what you typed?');
  await phone.tap('Sign out');
  expect(await phone.field('Email')).toBeOnTheScreen();
});
