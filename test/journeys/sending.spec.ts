import { gcash } from '../support/callers';
import { makePlan } from '../support/plans';
import { expect, test as base } from './support/journey';
import { confirmWithPin, startSend } from './support/steps';

const test = base.extend({
  /** She has $500, and has typed $40 for Nanay. */
  maria: [
    async ({ signedIn, phone }, provide) => {
      const maria = await signedIn({ balanceCents: 500_00 });
      await maria.post('/v1/recipients', gcash);
      await startSend(phone, '40');
      await expect(phone.button('Review')).toBeEnabled();
      await provide(maria);
    },
    { auto: true },
  ],
});

test('amounts are read as people type them, and a doubt is named', async ({ phone, maria }) => {
  await phone.type('You send (USD)', '12,50');
  await expect(phone.field('They get (PHP)')).toHaveValue('705.00');
  await phone.type('They get (PHP)', '₱1 200.75');
  await expect(phone.field('You send (USD)')).toHaveValue('21.29');

  await phone.type('You send (USD)', '1.200');
  await phone.sees('Is that thousands or decimals?');
  await phone.type('You send (USD)', '€20');
  await phone.sees('That sign is for a different currency');
  await phone.type('You send (USD)', '0.99');
  await phone.sees('The least you can send is $1.00.');
  await expect(phone.button('Review')).toBeDisabled();

  await phone.tap('Send the maximum');
  await expect(phone.field('You send (USD)')).toHaveValue('498.01');
  await phone.tap('Review');
  await confirmWithPin(phone, maria.pin);
  await phone.sees('Pending, for Nanay');
  expect(await maria.balance()).toBe(0);
});

test('money that arrives lifts a refusal', async ({ phone, maria }) => {
  await phone.type('You send (USD)', '1,000');
  await phone.sees('Insufficient balance');
  await phone.sees('Arrives the same or next business day');
  await maria.receive({ rail: 'wire', amountMinor: 600_00 });
  await expect(phone.button('Review')).toBeEnabled();
});

test('with rates down nothing can be sent, until they are back', async ({ phone, world }) => {
  await world.behave({ rates: 'fail' });
  await phone.type('You send (USD)', '41');
  await phone.sees('Rates unavailable, try again');
  await expect(phone.button('Review')).toBeDisabled();

  await world.behave({ rates: 'work' });
  await phone.tap('Try again');
  await expect(phone.button('Review')).toBeEnabled();
});

test('a quote on screen renews itself when its time is up', async ({ page, phone, world }) => {
  await page.clock.install({ time: '2001-01-01' });
  await page.reload();
  await phone.type('You send (USD)', '40');
  await expect(phone.button('Review')).toBeEnabled();
  await phone.sees(/Rate held for (30|2\d) s/);

  await world.behave({ rates: 'moved' });
  await page.clock.fastForward(31_000);
  await expect(phone.field('They get (PHP)')).toHaveValue('2,238.00');
});

test('a rate that changed at confirmation is shown, and asked about again', async ({
  phone,
  world,
  maria,
}) => {
  await phone.tap('Review');
  await world.behave({ rates: 'moved' });
  await world.advance(31);
  await confirmWithPin(phone, maria.pin);

  await phone.sees('It was ₱2,256.00 for $41.99. It is now ₱2,238.00 for $41.99.');
  expect(await maria.balance()).toBe(500_00);
  await confirmWithPin(phone, maria.pin);
  await phone.sees('Pending, for Nanay');
  expect(await maria.activity('?type=send')).toMatchObject([{ originalMinor: 2_238_00 }]);
});

test('with rates down after the PIN, Review keeps the send until they are back', async ({
  phone,
  world,
  maria,
}) => {
  await phone.tap('Review');
  await expect(phone.button('Confirm and send')).toBeEnabled();
  await world.behave({ rates: 'fail' });
  await world.advance(31);
  await confirmWithPin(phone, maria.pin);
  await phone.sees('Rates unavailable, try again');
  await phone.sees('Nanay gets');

  await world.behave({ rates: 'work' });
  await phone.tap('Try again');
  await expect(phone.button('Confirm and send')).toBeEnabled();
  await phone.doesNotSee('Not sent');
});

test('two taps 80 ms apart, and a wrong PIN first, make one transfer', async ({
  page,
  phone,
  maria,
}) => {
  await phone.tap('Review');
  await expect(phone.button('Confirm and send')).toBeEnabled();
  const { x, y } = await phone.button('Confirm and send').boundingBox();
  await page.mouse.dblclick(x + 100, y + 20, { delay: 40 });

  await phone.type('PIN', '000001');
  await phone.sees('Wrong PIN. Tries left: 4.');
  await phone.type('PIN', maria.pin);
  await phone.sees('Pending, for Nanay');
  expect(await maria.balance()).toBe(458_01);
});

test('a lost reply ends on the one transfer that was made', async ({ page, phone, maria }) => {
  await page.route('**/v1/transfers', (route) => route.fetch().then(() => route.abort()));
  await phone.tap('Review');
  await confirmWithPin(phone, maria.pin);

  await phone.sees('Your transfer did go through.');
  await expect(phone.control('heading', 'Transfer')).toBeVisible();
  expect(await maria.balance()).toBe(458_01);
});

test('an unknown outcome outlives a restart, and is settled before the next send', async ({
  page,
  phone,
  maria,
}) => {
  await page.route('**/v1/transfers', (route) => route.fetch().then(() => route.abort()));
  await page.route(/\/v1\/(transfers\/|batch)/, (route) => route.abort());
  await phone.tap('Review');
  await confirmWithPin(phone, maria.pin);
  await phone.sees('finding out whether this was sent');
  await expect(phone.button('Confirm and send')).toBeDisabled();

  await page.goto('/health');
  await page.unrouteAll();
  await page.goto('/send');
  await phone.sees('Your transfer did go through.');
  expect(await maria.balance()).toBe(458_01);
});

test('a request that never arrived is safe to confirm again', async ({ page, phone, maria }) => {
  await page.route('**/v1/transfers', (route) => route.abort(), { times: 1 });
  await phone.tap('Review');
  await confirmWithPin(phone, maria.pin);
  await phone.sees("It's safe to confirm again.");

  await confirmWithPin(phone, maria.pin);
  await phone.sees('Pending, for Nanay');
  expect(await maria.balance()).toBe(458_01);
});

test.describe('once confirmed', () => {
  test.beforeEach(async ({ phone, maria }) => {
    await phone.tap('Review');
    await confirmWithPin(phone, maria.pin);
    await phone.sees('Pending, for Nanay');
  });

  test('a failed payout says why, and that the money is back', async ({ phone, world, maria }) => {
    await world.behave({ payouts: 'refuse' });
    await world.advance(15);
    await phone.sees("couldn't find that account");
    await phone.sees('$41.99, fee included, is back in your balance.');
    await expect(phone.button(/Correct the details|Send again$/)).toHaveText('Correct the details');
    expect(await maria.balance()).toBe(500_00);
  });

  test('a stalled payout says what is happening, and offers help', async ({ phone, world }) => {
    await world.behave({ payouts: 'stall' });
    await world.advance(3 * 86_400);
    await phone.sees('This is taking longer than it should.');
    await phone.doesNotSee('Date Available');
    await expect(phone.button(/Get help|Send again$/)).toHaveText('Get help');
  });

  test('a delivered payout can come back days later', async ({ phone, world, maria }) => {
    await world.advance(3 * 86_400);
    await phone.sees('Delivered to Nanay');
    const [{ refId }] = await maria.activity();
    await maria.post('/dev/payouts/return', { transferId: refId });
    await phone.sees('Came back from Nanay');
    expect(await maria.balance()).toBe(500_00);
  });

  test("Cancel after a timeout waits for the partner's word", async ({ phone, world, maria }) => {
    await world.behave({ payouts: 'hang_before' });
    await world.advance(11);
    await phone.tap('Cancel transfer');
    await phone.sees('We had already passed this on.');
    await expect(phone.button('Cancelling…')).toBeDisabled();
    expect(await maria.balance()).toBe(458_01);

    await world.advance(180);
    await phone.sees('Cancelled, and not sent to Nanay');
    expect(await maria.balance()).toBe(500_00);
  });
});

test('a link to a Review that was cut short opens the step before it', async ({
  page,
  signedIn,
}) => {
  const maria = await signedIn({ balanceCents: 500_00 });
  const plan = await makePlan(maria);
  const [{ recipientId: id }] = plan.sends;
  for (const [link, before] of [
    [`/send/${id}/review`, `/send/${id}`],
    [`/send/${id}/review?sourceCents=`, `/send/${id}`],
    [`/plans/${plan.id}/review`, `/plans/${plan.id}`],
    ['/settings/closing-review', '/settings/deletion'],
  ]) {
    await page.goto(link);
    await expect(page).toHaveURL(before);
  }
});
