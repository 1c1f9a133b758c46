import { gcash, member, person } from '../support/callers';
import { HOSPITAL, link } from '../support/deputies';
import { pesos, setTerms } from '../support/invitations';
import { operatorOf } from '../support/operator';
import { expect, test } from './support/journey';
import { phoneOf } from './support/phone';

async function family(url) {
  const maria = await person(url, { balanceCents: 4_000_00 });
  const nanay = await member(url, maria, { simpleView: true });
  await setTerms(maria, nanay, { monthlyLimit: pesos(5_000_00) });
  return { maria, nanay };
}

test('the deputy covers a hospital bill, her medicine still passes, and the owner sees who did what', async ({
  browser,
  phone: marias,
  secondPhone: nanays,
  world,
}) => {
  const { maria, nanay } = await family(world.url);
  const jose = await member(world.url, maria, { nickname: 'Jose', monthlyLimitCents: 2_000_00 });
  const joses = phoneOf(await browser.newPage());

  await test.step('Maria names Jose, and goes on shift', async () => {
    await marias.openAs(maria, '/family');
    for (const button of [/^Jose/, 'Limit and permissions']) await marias.tap(button);
    await marias.control('switch', 'Deputy').click();
    await marias.tap('Save');
    await marias.type('PIN', maria.pin);
    await marias.sees(/^Deputy · /);
    await marias.page.goto('about:blank');
  });

  await Promise.all([nanays.openAs(nanay), joses.openAs(jose)]);
  expect(await nanay.buyInPesos(80_000_00, HOSPITAL)).toMatchObject({ reason: 'limit' });
  for (const name of ['Call Maria', 'Call Jose']) await expect(nanays.button(name)).toBeVisible();

  await joses.tap('Cover the bill');
  await joses.sees('once, up to $1,446.81');
  await joses.type('PIN', jose.pin);
  await nanays.sees('Jose is covering the ₱80,000.00 at Lipa Hospital');
  expect(await nanay.buyInPesos(80_000_00, HOSPITAL)).toMatchObject({ approved: true });
  expect(await nanay.buyInPesos(850_00, 'Town Pharmacy')).toMatchObject({ approved: true });
  await nanays.sees(/^₱4,150$/);
  await joses.page.close();

  await marias.openAs(maria, '/notifications');
  await marias.tap(/^Jose covered a bill of \$1,418\.44/);
  await marias.sees(/^From Jose · .* · Paid$/);
  await marias.sees('₱4,150.00');
});

test('she moves money to her GCash in pesos, and a month later her PIN lets her back in', async ({
  page,
  phone,
  world,
}) => {
  const { maria, nanay } = await family(world.url);
  await link(maria, nanay, (await maria.post('/v1/recipients', gcash)).id, true);
  await phone.openAs(nanay);
  await phone.tap('Move to my GCash');
  await phone.type('How much (PHP)', '5,000');
  await phone.sees('The most you can move now is ₱4,887.62.');
  await phone.tap('Use that amount');
  await phone.sees(/^₱4,999\.86$/);
  await phone.type('How much (PHP)', '20');
  await phone.sees('The least you can move is ₱56.40.');
  await phone.type('How much (PHP)', '1,000');
  await phone.sees('₱1,112.24');
  await phone.tap('Move it');
  await expect(page.getByRole('dialog')).toContainText(/₱1,000\.00.*₱1,112\.24/s);
  await phone.doesNotSee('$');
  await phone.type('PIN', nanay.pin);
  await phone.sees(/^₱3,887$/);
  await phone.sees('Last money moved');
  await expect(phone.button(/GCash.*₱1,000\.00/s)).toBeVisible();

  await world.outside.clock.moveBy(40 * 86_400_000);
  await page.reload();
  await phone.sees('Welcome back');
  await page.reload();
  await phone.type('PIN', nanay.pin);
  await phone.sees(/^₱5,000$/);
});

test('the owner lets her move money to her GCash, and gives the PIN once', async ({
  phone,
  world,
}) => {
  const { maria, nanay } = await family(world.url);
  await phone.openAs(maria);
  await phone.page.goto(`/members/${nanay.memberId}`);
  await phone.tap(/^Their bank or wallet/);
  await phone.sees("First save Nanay's bank account or wallet as a recipient.");

  await maria.post('/v1/recipients', gcash);
  await phone.page.reload();
  await phone.pick('Which recipient is Nanay?', 'Nanay · GCash · •••• 4567');
  await phone.control('switch', /^Can move money there/).click();
  await phone.tap('Save');
  await phone.sees('Let Nanay move their allowance to Nanay · GCash');
  await phone.type('PIN', maria.pin);
  await expect(phone.button(/^Their bank or wallet.*4567.*Can move money there/s)).toBeVisible();

  await phone.openAs(nanay);
  await phone.sees('Move to my GCash');
});

test('a move that the hidden balance cannot cover names no maximum, and says what to do', async ({
  phone,
  world,
}) => {
  const maria = await person(world.url, { balanceCents: 50_00 });
  const nanay = await member(world.url, maria, {
    simpleView: true,
    visibility: 'allowance',
    monthlyLimitCents: 200_00,
  });
  await link(maria, nanay, (await maria.post('/v1/recipients', gcash)).id, true);
  await phone.openAs(nanay, '/move');
  await phone.sees("The family's balance is low");
  await phone.type('How much (PHP)', '20,000');
  await phone.sees('more than you can spend now');
  await phone.type('How much (PHP)', '5,000');
  await phone.tap('Move it');
  await phone.type('PIN', nanay.pin);
  await phone.sees(/can't cover this just now\. Try less, or ask Maria/);
  await phone.doesNotSee('$');
});

test.describe('on a stopped clock', () => {
  test.use({ stoppedAt: new Date() });

  test('after her move fails, she is told to ask the owner, and is offered no edit', async ({
    phone,
    outside,
    world,
  }) => {
    const { maria, nanay } = await family(world.url);
    const { id: recipientId } = await maria.post('/v1/recipients', gcash);
    await link(maria, nanay, recipientId, true);
    await world.behave({ payouts: 'refuse' });
    await phone.openAs(nanay, '/move');
    await phone.type('How much (PHP)', '1,000');
    await phone.tap('Move it');
    await phone.type('PIN', nanay.pin);
    await phone.sees('It is on its way');
    await outside.post('/dev/clock', { advanceSeconds: 60 });

    const { refId } = (await nanay.activity()).find(({ type }) => type === 'send');
    await phone.page.goto(`/transfers/${refId}`);
    await phone.sees("Your bank or wallet didn't accept it.");
    await phone.sees('₱1,112.24, fee included, has come back.');
    await phone.page.goto('/move');
    await phone.sees('If these details are wrong, ask Maria');
    await expect(phone.button('Correct the details')).toHaveCount(0);

    await link(maria, nanay, recipientId, false);
    await phone.sees("You can't move money here now.");
  });
});

test('the answer about a forgotten PIN leads to its reset', async ({ phone, signedIn }) => {
  await signedIn();
  await phone.page.goto('/help');
  await phone.tap('I forgot my PIN');
  await phone.tap("Reset the app's PIN");
  await phone.sees("We'll email you a code");
});

test('the answer about a lost card leads to the card', async ({ phone, signedIn }) => {
  await signedIn();
  await phone.page.goto('/help');
  await phone.tap('I lost my card or my phone');
  await phone.tap('My card');
  await expect(phone.control('switch', 'Freeze card')).toBeVisible();
});

test('urgent help reaches the operators, and common questions open offline', async ({
  context,
  phone,
  signedIn,
  world,
}) => {
  await signedIn();
  await phone.page.goto('/help');
  await phone.tap(/^I need help now/);
  await phone.type('Tell us more (optional)', 'I am at the hospital');
  await phone.tap('Send to support');
  await phone.sees('Our team has been alerted');
  await phone.sees('+1 415 555 0100');
  expect(await operatorOf(world).look('urgent-cases')).toContain('I am at the hospital');

  await phone.tap('Back');
  await context.setOffline(true);
  await phone.tap('My card was declined');
  await phone.sees('No money was taken');
});
