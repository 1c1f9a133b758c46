import { member, person } from '../../support/callers';
import { apiUrl } from '../support/outside';
import { phone } from '../support/phone';
import { openAs, signedIn } from '../support/steps';

async function family() {
  const maria = await person(apiUrl, { balanceCents: 500_00 });
  const nanay = await member(apiUrl, maria, { monthlyLimitCents: 50_00, nickname: 'Nanay' });
  return { maria, nanay };
}

test('an owner invites someone, who accepts and orders a card', async () => {
  const nanay = await person(apiUrl);
  const { pin } = await signedIn();
  await phone.tab('Family');
  await phone.tap('Invite someone');
  await phone.type('Their email', nanay.email);
  await phone.pick('Where they live', 'Philippines');
  await phone.type('Monthly limit (PHP)', '2,820');
  await phone.tap('Send invitation');
  await phone.type('PIN', pin);
  await phone.sees('2 of 5 members');

  await openAs(nanay);
  await phone.tap('See the invitation');
  await phone.tap('Accept');
  await phone.tab('Card');
  await phone.tap('Order card');
  await phone.type('PIN', nanay.pin);
  expect(await phone.sees(/^(Making your card…|Show details)$/)).toHaveLength(1);
});

test('a member asks for more in the simple view, and the owner grants it', async () => {
  const { maria, nanay } = await family();
  await openAs(nanay);
  await phone.tap('Settings');
  await phone.press('switch', 'Simple view');
  await phone.control('switch', 'Simple view', { checked: true });
  await phone.goBack();
  await phone.control('button', 'My card');
  await phone.tap('Ask for more');
  await phone.type('How much more (PHP)', '1,128');
  await phone.type('What is it for?', 'Medicine');
  await phone.tap('Send request');
  await phone.sees('for ₱1,128.00 more');

  await openAs(maria);
  await phone.tap('Add $20.00 this month');
  await phone.type('PIN', maria.pin);
  expect(await phone.sees('$20.00 added for this month')).toHaveLength(1);
});

test("an owner opens a member's page, and freezes their card", async () => {
  await openAs((await family()).maria);
  await phone.tab('Family');
  await phone.tap(/^Nanay/);
  await phone.press('switch', 'Freeze card');
  await phone.control('switch', 'Freeze card', { checked: true });
  await phone.goBack();
  expect(await phone.control('button', /^Nanay/)).toHaveTextContent(/Card frozen/);
});
