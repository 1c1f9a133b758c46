import { person } from '../support/callers';
import { expect, test } from './support/journey';
import { onboard, signInByCode } from './support/steps';
import { history } from './tours/history';

test('from an invitation, through a decline and its rescue, to an approved purchase', async ({
  phone: maria,
  secondPhone: nanay,
  signedIn,
  outside,
}) => {
  test.slow();
  const { pin } = await signedIn({ balanceCents: 1_000_00 });
  await maria.tab('Family');
  await maria.tap('Invite someone');
  await maria.type('Their email', 'Nanay@Example.com');
  await maria.type('Nickname (optional)', 'Nanay');
  await maria.pick('Where they live', 'Philippines');
  await maria.type('Monthly limit (PHP)', '2,820');
  await maria.control('switch', 'Simple view').click();
  await maria.isAccessible();
  await maria.tap('Send invitation');
  await maria.type('PIN', pin);
  await maria.sees('2 of 5 members');

  const inbox = () => outside.get('/dev/mail?to=nanay@example.com');
  await expect.poll(inbox).toHaveLength(1);
  await nanay.page.goto(/\/invitations\/\S+/.exec((await inbox())[0].text)[0]);
  await signInByCode({ phone: nanay, outside }, 'nanay@example.com');
  await nanay.sees('Maria Santos Reyes invited you');
  await nanay.isAccessible();
  await nanay.tap('Accept');
  await maria.sees('Yet to verify');

  await onboard(nanay, '739154');
  await nanay.sees("You are on Maria Santos Reyes's account.");
  await nanay.tap('Go to Home');
  await nanay.tap('My card');
  await nanay.isAccessible();
  await nanay.control('checkbox', 'I accept the Cardholder Agreement.').click();
  await nanay.tap('Order card');
  await nanay.type('PIN', '739154');
  await expect(maria.button(/^Nanay.* ₱2,820\.00 left of ₱2,820\.00$/)).toBeVisible();
  await nanay.isAccessible();
  await nanay.tap('Back to Home');
  await nanay.sees(/^₱2,820$/);

  // The card is made in the background.
  await outside.post('/dev/clock', { advanceSeconds: 1 });
  const { cardId } = (await outside.get('/dev/state')).person;
  const swipe = () =>
    outside.post('/dev/purchases', {
      cardId,
      amountCents: 60_00,
      currency: 'PHP',
      merchant: 'Town Pharmacy',
    });
  expect(await swipe()).toMatchObject({ approved: false, reason: 'limit' });
  await maria.sees('₱3,384.00 at Town Pharmacy is $10.00 over their limit.');
  await maria.isAccessible();
  await maria.tab('Home');
  await maria.tap('Add $10.00 this month');
  await maria.type('PIN', pin);

  await nanay.sees('Try your card again at Town Pharmacy.');
  await nanay.isAccessible();
  expect(await swipe()).toMatchObject({ approved: true });
  await nanay.sees(/^₱0$/);
  await expect(maria.button(/^Town Pharmacy Nanay's card · Pending/)).toBeVisible();
  await maria.sees(/^\$940\.00$/);
  await maria.isAccessible();
});

test.describe('with a member', () => {
  let owner, member;
  test.beforeEach(async ({ signedIn, secondPhone, world }) => {
    owner = await signedIn({ balanceCents: 1_000_00 });
    member = await person(world.url, {
      memberOf: { accountId: owner.accountId, monthlyLimitCents: 50_00, nickname: 'Nanay' },
    });
    await secondPhone.openAs(member);
  });

  test('she asks for more, and hears no, and then yes', async ({
    phone: maria,
    secondPhone: nanay,
  }) => {
    async function ask() {
      await nanay.tap('Ask for more');
      await nanay.type('How much more (PHP)', '1,128');
      await nanay.type('What is it for?', 'Medicine');
      await nanay.isAccessible();
      await nanay.tap('Send request');
      await maria.sees('Nanay asks for ₱1,128.00 more');
    }
    await ask();
    await maria.tap('Decline');
    await nanay.sees("can't add ₱1,128.00 just now");

    await ask();
    await maria.tap('Add $20.00 this month');
    await maria.type('PIN', owner.pin);
    await expect(nanay.text(/^₱3,948$/)).toBeVisible();
    await nanay.isAccessible();
  });

  test('the owner freezes her card, hides the balance and removes her, each at once', async ({
    phone: maria,
    secondPhone: nanay,
  }) => {
    await nanay.sees('Family balance: $1,000.00');
    await nanay.tab('Card');
    await maria.tab('Family');
    await maria.tap(/^Nanay/);
    await maria.control('switch', 'Freeze card').click();
    await nanay.sees('only they can unfreeze it');
    await expect(nanay.control('switch', 'Freeze card')).toBeDisabled();

    await nanay.tab('Home');
    await maria.tap('Limit and permissions');
    await maria.pick('What they see', 'Only their allowance and activity');
    await maria.isAccessible();
    await maria.tap('Save');
    await nanay.doesNotSee('Family balance');

    await nanay.tap('Ask for more');
    await maria.tap('Limit and permissions');
    await maria.tap('Remove from account');
    await maria.tap('Remove from account');
    await maria.type('PIN', owner.pin);
    await maria.sees('1 of 5 members');
    await nanay.sees("You aren't on any account");
  });

  test('Receive offers her an account of her own, and then she can switch', async ({
    secondPhone: nanay,
  }) => {
    await nanay.tap('Receive');
    await nanay.tap('Open my own account');
    await nanay.sees('Routing number');
    await nanay.tap('Back');
    await nanay.sees('No activity yet');

    await nanay.tap('Switch account: My account');
    await nanay.tap("Maria Santos Reyes's account");
    await expect(nanay.text(/^₱2,820$/)).toBeVisible();
  });

  test('Activity says who spent, and filters by member', async ({ phone: maria, outside }) => {
    await outside.post('/dev/purchases', {
      cardId: member.cardId,
      amountCents: 5_00,
      merchant: 'Corner Market',
    });
    await outside.post('/dev/purchases', {
      cardId: owner.cardId,
      amountCents: 7_00,
      merchant: 'Echo Market',
    });
    await maria.tab('Activity');
    await maria.sees('Echo Market');
    await maria.tap('Member');
    await maria.tap('Nanay');
    await expect(maria.button(/Market/)).toHaveText([/Corner MarketNanay's card/]);
  });
});

test("the browser's Back asks before a typed invitation is lost", async ({
  page,
  phone,
  signedIn,
}) => {
  await signedIn();
  await phone.tab('Family');
  await phone.tap(/Invite/);
  await phone.type('Their email', 'kuya@example.com');

  // Playwright's own would wait for a navigation that never happens.
  const goBack = () => page.evaluate(() => history.back());

  await goBack();
  await phone.tap('Keep editing');
  await expect(phone.field('Their email')).toHaveValue('kuya@example.com');

  await goBack();
  await phone.tap('Discard changes');
  await phone.sees('1 of 5 members');
  await expect(page).toHaveURL('/family');
});
