import { member, person } from '../support/callers';
import { planFields, plansOf, savePlan } from '../support/plans';
import { expect, test } from './support/journey';

test('a rejection after approval is explained on Family, and on Home with the money', async ({
  phone,
  signedIn,
  world,
  outside,
}) => {
  const maria = await signedIn({ balanceCents: 500_00 });
  const nanay = await member(world.url, maria);
  await phone.tab('Family');
  await outside.post('/dev/identity', { userId: nanay.userId, rejection: 'other' });
  await phone.sees('Not verified');

  await phone.tab('Home');
  await outside.post('/dev/identity', { userId: maria.userId, rejection: 'other' });
  await phone.sees('Your balance of $500.00 is still yours');
  await expect(phone.button('Contact support')).toBeVisible();
});

test.describe('on a stopped clock', () => {
  test.use({ stoppedAt: new Date() });

  test("a member is not offered the owner's details for her pay, or Cancel on his transfer", async ({
    phone,
    world,
  }) => {
    const owner = await person(world.url, { balanceCents: 500_00 });
    await owner.send({ sourceCents: 40_00 });
    await phone.openAs(await member(world.url, owner, { visibility: 'everything', canSend: true }));

    await phone.tap('Receive');
    await phone.sees("don't use them for your own pay");
    await phone.doesNotSee('your employer');
    await phone.tap('Back');
    await phone.tap(/\$40\.00/);
    await phone.sees('Pending, for');
    await expect(phone.button('Cancel transfer')).toHaveCount(0);
  });
});

test('a purchase offers Something else, until it is too old to report', async ({
  phone,
  signedIn,
  world,
}) => {
  const { email, buy } = await signedIn({ balanceCents: 50_00 });
  await buy(50_00);
  for (const button of [/^Corner Market/, 'Report a problem', /^What went wrong/])
    await phone.tap(button);
  await phone.sees('Something else');

  const report = phone.page.url();
  await world.outside.clock.moveBy(121 * 86_400_000);
  await phone.openAs(await person(world.url, { email }), report);
  await expect(phone.text('This is too old to report here')).toBeVisible();
});

test('at large text, a long balance and a wallet address each keep to one line', async ({
  phone,
  signedIn,
}) => {
  const maria = await signedIn({ balanceCents: 1_234_560_00 });
  const sender = '0x52908400098527886E0F7030069857D2E4169EE7';
  await maria.receive({ rail: 'usdc', amountMinor: 7_000_000, sender });
  await phone.setTextSize('200%');

  const lineCount = (words) =>
    phone
      .text(words)
      .evaluate((text) =>
        Math.round(text.clientHeight / parseFloat(getComputedStyle(text).lineHeight)),
      );
  await expect.poll(() => lineCount('0x5290…9EE7')).toBe(1);
  await expect.poll(() => lineCount(/^\$1,234,567\.00$/)).toBe(1);
});

test("a plan's form, edited before another device's change arrived, does not undo that change", async ({
  phone,
  signedIn,
}) => {
  const maria = await signedIn();
  const fields = await planFields(maria);
  await savePlan(maria, fields);
  await phone.page.goto(`/plans/${fields.id}`);
  await phone.tap('Edit plan');
  await phone.type('Amount for Nanay (PHP)', '9,000');
  await savePlan(maria, { ...fields, repeat: 'monthly', sends: fields.sends.slice(0, 1) });
  await expect(phone.button('When: Every month')).toBeVisible();

  await phone.tap('Save plan');
  await phone.type('PIN', maria.pin);
  await phone.sees('just changed on another device');
  await phone.doesNotSee('Guadalupe');
  expect((await plansOf(maria))[0].sends).toHaveLength(1);

  await test.step('and at large text, the toast that follows is clear of the main button', async () => {
    await phone.setTextSize('200%');
    await phone.tap('Save plan');
    await phone.type('PIN', maria.pin);
    const button = await phone.button(/^(Review and send|Send it now)$/).boundingBox();
    const toastBottom = () =>
      phone
        .text('Plan saved')
        .boundingBox()
        .then(({ y, height }) => y + height);
    await expect.poll(toastBottom).toBeLessThan(button.y);
  });
});
