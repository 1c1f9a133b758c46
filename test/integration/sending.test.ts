import { describe, expect, test } from 'vitest';
import { recipients } from '../partners/grid/samples';
import { gcash } from '../support/callers';
import { operatorOf } from '../support/operator';
import { outcome } from '../support/outcomes';
import { startSystem } from './system';

const system = await startSystem();
const { grid, personWith, advance, reconcile } = system;
const { look, act } = operatorOf(system);

const endingIn = (digits) => ({ ...gcash, mobile: `0917 555 4${digits}` });
const atBank = (recipient) => ({ ...recipient, payoutType: 'bank' });
const quoteAtGrid = (id) =>
  grid.requests.findLast(
    ({ route, body }) => route === 'POST /quotes' && body.platformTransactionId === id,
  ).body;
const accept = (who, { refusal: { recipientId, checkId } }) =>
  who.try('POST', `/v1/recipients/${recipientId}/accepted-name`, { checkId });

async function sent(amount, recipient?) {
  const maria = await personWith(6_000_00);
  const id = await maria.send(amount, recipient);
  await advance(11);
  return { maria, id, transfer: await maria.transfer(id) };
}

describe('the name check', () => {
  test.each([
    ['567', { nameCheck: 'match', refusal: null }],
    ['106', { nameCheck: 'none', refusal: null }],
    ['107', { nameCheck: 'none', refusal: null }],
    ['105', { nameCheck: 'none', refusal: { code: 'account_invalid' } }],
  ])('an account ending in %s asks nothing', async (digits, expected) => {
    expect(
      await (await personWith(50_00)).quote({ sourceCents: 20_00 }, endingIn(digits)),
    ).toMatchObject(expected);
  });

  test.each([
    ['103', 'close', 'LUZVIMINDA D. SANTOS'],
    ['102', 'different', null],
  ])(
    'with %s, nothing is sent until the sender accepts the name, once',
    async (digits, nameCheck, nameAtBank) => {
      const maria = await personWith(50_00);
      const quote = () => maria.quote({ sourceCents: 20_00 }, endingIn(digits));
      const first = await quote();
      expect(first).toMatchObject({ nameCheck, refusal: { code: 'name_unconfirmed', nameAtBank } });
      expect(outcome(await maria.confirm(first))).toBe('name_unconfirmed');

      await accept(maria, first);
      const { body } = await maria.confirm(await quote());
      await advance(11);
      expect(await maria.transfer(body.id)).toMatchObject({ state: 'processing' });
      expect(await quote()).toMatchObject({ refusal: null, nameAtBank });
    },
  );

  test('an acceptance does not carry over to another name', async () => {
    const maria = await personWith(50_00);
    const first = await maria.quote({ sourceCents: 20_00 }, endingIn('103'));
    const { accountId, recipientId } = first;
    await accept(maria, first);
    await maria.patch(`/v1/recipients/${recipientId}`, { name: 'Corazon Reyes' });
    expect(
      (await maria.post('/v1/quotes', { accountId, recipientId, sourceCents: 20_00 })).refusal,
    ).toMatchObject({ nameAtBank: 'CORAZON D. REYES' });
    expect(outcome(await accept(maria, first))).toBe('recipient_changed');
  });

  test('nothing is sent while the check is pending', async () => {
    const maria = await personWith(50_00);
    const send = async () =>
      outcome(await maria.confirm(await maria.quote({ sourceCents: 20_00 }, endingIn('104'))));
    expect(await send()).toBe('name_check_pending');
    grid.finishNameChecks(maria.userId, 'MATCHED');
    expect(await send()).toBe('ok');
  });
});

test.each([
  [recipients.iban, {}, 'sepa', 'SEPA_INSTANT'],
  [recipients.iban, { EUR: ['SEPA'] }, 'sepa_standard', 'SEPA'],
  [recipients.clabe, {}, 'spei', 'SPEI'],
  [recipients.bank, {}, 'instapay', undefined],
])(
  'the fastest rail that the account lists is both promised and chosen (%#)',
  async (recipient, listed, rail, paymentRail) => {
    Object.assign(grid.conditions.paymentRails, listed);
    const { id, transfer } = await sent({ sourceCents: 50_00 }, atBank(recipient));
    expect([transfer.state, transfer.rail, quoteAtGrid(id).destination.paymentRail]).toEqual([
      'processing',
      rail,
      paymentRail,
    ]);
  },
);

test("the recipient's purpose goes with the payout, and one that the corridor refuses cannot be saved", async () => {
  const { maria, id } = await sent({ sourceCents: 50_00 }, { ...gcash, purpose: 'medical' });
  expect(quoteAtGrid(id).purposeOfPayment).toBe('HEALTH_OR_MEDICAL');
  expect(
    (await maria.try('POST', '/v1/recipients', { ...gcash, purpose: 'donation' })).body.data.fields,
  ).toEqual({ purpose: 'not_a_choice' });
});

test.each([
  // Grid's fixed fee and its 2%, what is typed, the rate that we quote, and what Grid then takes.
  [1_00, { sourceCents: 100_00 }, '55.272000', 101_00],
  [3_99, { sourceCents: 10_00 }, '44.217600', 11_99],
  [3_99, { sourceCents: 5_000_00 }, '55.249891', 5_001_99],
  [3_99, { targetMinor: 552_72 }, '46.060000', 13_99],
])("the price that we quote covers Grid's fees (%#)", async (feeCents, amount, rate, costCents) => {
  Object.assign(grid.conditions, { feeCents, feeShare: 0.02 });
  const { maria, id, transfer } = await sent(amount);
  const atGrid = grid
    .transactionsOf(maria.userId)
    .find((each) => each.platformTransactionId === id);
  expect([transfer.state, transfer.rate, transfer.feeCents, atGrid.sentAmount.amount]).toEqual([
    'processing',
    rate,
    1_99,
    costCents,
  ]);
});

test("the maximum in pesos can be sent, though Grid's fixed fee makes the rate depend on the amount", async () => {
  Object.assign(grid.conditions, { feeCents: 3_00 });
  const maria = await personWith(88_65);
  const { id } = await maria.post('/v1/recipients', gcash);
  const maximum = await maria.get(`/v1/accounts/${maria.accountId}/maximum-send?recipientId=${id}`);
  // $86.66, less the $1.01 of Grid's fee that ours does not cover, at 56.40.
  expect(maximum).toMatchObject({ sourceCents: 86_66, targetMinor: 4_830_66 });
  expect((await maria.quote({ targetMinor: maximum.minTargetMinor })).refusal).toBeNull();
  await maria.send({ targetMinor: maximum.targetMinor });
  expect(await maria.balance()).toBe(0);
});

test.each([
  ['002', 'failed', 'not_started'],
  ['004', 'failed', 'other'],
  ['005', 'returned', 'other'],
  ['010', 'failed', 'declined'],
  ['011', 'failed', 'account_not_found'],
  ['012', 'failed', 'other'],
  ['013', 'failed', 'recipient_limit'],
])(
  "the sandbox's account ending in %s ends as %s, and is refunded",
  async (digits, state, failureReason) => {
    const { maria, transfer } = await sent({ sourceCents: 50_00 }, endingIn(digits));
    expect([transfer, await maria.balance()]).toMatchObject([{ state, failureReason }, 6_000_00]);
  },
);

describe('a refund', () => {
  test.each(['arrive', 'are lost'])(
    "credits the sender of a payout that Grid's staff cancel, if its webhooks %s",
    async (webhooks) => {
      const { maria, id } = await sent({ sourceCents: 50_00 });
      if (webhooks === 'are lost') grid.webhooks.postTo(undefined);
      await grid.cancelPayoutByHand(id);
      grid.webhooks.take();
      await advance(60);

      expect([await maria.transfer(id), await maria.balance()]).toMatchObject([
        { state: 'returned', deliveredAfterRefund: false },
        6_000_00,
      ]);
      expect((await reconcile()).map(({ cashAccount }) => cashAccount)).not.toContain(
        maria.accountId,
      );
    },
  );

  test('takes back a deposit that Grid returns to its payer', async () => {
    const maria = await personWith(10_00);
    await grid.refundDeposit(await maria.receive({ amountMinor: 40_00 }));
    expect(await maria.balance()).toBe(10_00);
  });
});

/** Her cash needs no settlement first, so the next quote at Grid is the payout's. */
async function sendDespite(route, status, code) {
  const maria = await personWith(100_00);
  await advance(86_400);
  await maria.send({ sourceCents: 5_00 });
  await advance(11);
  const id = await maria.send({ sourceCents: 5_00 });
  await act('settle', maria.accountId);
  for (const _ of status === 400 ? [1] : [1, 2]) grid.failNext(route, { status, code });
  await advance(11);
  return () => maria.transfer(id);
}

describe("Grid's errors", () => {
  test.each([
    [400, 'SENDER_NOT_ACCEPTED', 'declined'],
    [403, 'CUSTOMER_NOT_VERIFIED', 'sender_unverified'],
  ])('%i %s ends the transfer at once', async (status, code, failureReason) => {
    const read = await sendDespite('POST /quotes', status, code);
    expect(await read()).toMatchObject({ state: 'failed', failureReason });
  });

  test('a refusal to execute is not repeated, and the refund gives its reason once the quote has expired', async () => {
    const read = await sendDespite('POST /quotes/:id/execute', 400, 'SENDER_NOT_ACCEPTED');
    await advance(60);
    expect(await read()).toMatchObject({ state: 'pending' });
    await grid.expireQuotes();
    expect(await read()).toMatchObject({ state: 'failed', failureReason: 'declined' });
  });

  test('one that needs an operator is listed for them, and the transfer waits', async () => {
    const read = await sendDespite('POST /quotes', 403, 'FORBIDDEN');
    expect(await read()).toMatchObject({ state: 'pending' });
    expect(await look('partner-problems')).toContain(
      'Grid answered POST /quotes with 403 FORBIDDEN',
    );
    await advance(60);
    expect(await read()).toMatchObject({ state: 'processing' });
  });

  test('a transfer that Grid cannot take for three days is refunded', async () => {
    const { maria, id } = await sent({ sourceCents: 50_00 }, endingIn('015'));
    await advance(3_600);
    expect(await maria.transfer(id)).toMatchObject({
      state: 'pending',
      delayed: true,
      heldByUsUntil: expect.any(String),
    });
    await advance(3 * 86_400);
    expect(await maria.transfer(id)).toMatchObject({ state: 'failed', failureReason: 'our_fault' });
  });
});
