import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { gcash } from '../support/callers';
import { outcome, secondsOn } from '../support/outcomes';
import { bbva, bdo, spanishBank } from '../support/recipients';

const { world, person } = await startApi();

const confirm = (who, quote) => who.try('POST', '/v1/transfers', who.order(quote));
const ruralBank = { ...bdo, bankCode: 'AGBUPHM1XXX' };

test.each([
  [{ sourceCents: 100_00 }, { targetMinor: 5_640_00, rate: '56.400000', rail: 'instapay' }, gcash],
  [{ targetMinor: 50_000_00 }, { sourceCents: 886_52, rail: 'instapay' }, bdo],
  [{ targetMinor: 50_000_01 }, { sourceCents: 886_52, rail: 'pesonet' }, bdo],
  [{ targetMinor: 10_000_00 }, { sourceCents: 177_30, rail: 'pesonet' }, ruralBank],
  [{ sourceCents: 1_06 }, { targetMinor: 18_28, rate: '17.250000', rail: 'spei' }, bbva],
  [{ targetMinor: 100_00 }, { sourceCents: 108_00, rate: '0.925926', rail: 'sepa' }, spanishBank],
])('%j is quoted as %j', async (typed, derived, recipient) => {
  const maria = await person({ balanceCents: 1_000_00 });
  expect(await maria.quote(typed, recipient)).toMatchObject({
    ...typed,
    ...derived,
    targetCurrency: recipient.currency,
    feeCents: 1_99,
    refusal: null,
  });
});

test.each([
  [{}, 'one_amount'],
  [{ sourceCents: 5_00, targetMinor: 282_00 }, 'one_amount'],
  [{ sourceCents: -5_00 }, 'negative'],
  [{ sourceCents: 500.5 }, 'too_many_decimals'],
  [{ sourceCents: '1 00' }, 'not_a_number'],
  [{ sourceCents: 1e21 }, 'too_large'],
])('the amount %j is refused as %s', async (amount, problem) => {
  const maria = await person();
  await expect(maria.quote(amount)).rejects.toThrow(`"fields":{"sourceCents":"${problem}"}`);
});

test('a quote is good for 30 seconds and no longer', async () => {
  const maria = await person({ balanceCents: 50_00 });
  const [first, second] = [
    await maria.quote({ sourceCents: 10_00 }),
    await maria.quote({ sourceCents: 10_00 }),
  ];
  expect(first.expiresAt).toBe(secondsOn(world, 30));
  await world.advance(30);
  expect(outcome(await confirm(maria, first))).toBe('ok');
  await world.advance(0.001);
  expect(outcome(await confirm(maria, second))).toBe('quote_expired');
  expect(await maria.balance()).toBe(38_01);
});

test('a quote keeps its rate when the market moves, and pays once', async () => {
  const maria = await person({ balanceCents: 50_00 });
  const quote = await maria.quote({ sourceCents: 10_00 });
  await world.behave({ rates: 'moved' });
  expect((await confirm(maria, quote)).body.targetMinor).toBe(564_00);
  expect(outcome(await confirm(maria, quote))).toBe('quote_used');
  expect((await maria.quote({ sourceCents: 10_00 })).targetMinor).toBe(559_50);
});

test.each(['PUT', 'DELETE'])('a quote is void after a %s of its recipient', async (method) => {
  const maria = await person({ balanceCents: 50_00 });
  const quote = await maria.quote({ sourceCents: 10_00 });
  const moved = { ...gcash, walletProvider: 'maya', confirmation: { pin: maria.pin } };
  await maria.try(method, `/v1/recipients/${quote.recipientId}`, moved);
  expect(outcome(await confirm(maria, quote))).toBe('recipient_changed');
});

test.each([
  [{ sourceCents: 499_00 }, { code: 'insufficient_balance', feeCents: 1_99 }],
  [{ sourceCents: 99 }, { code: 'amount_too_small', minCents: 1_00 }],
  [{ targetMinor: 1 }, { code: 'amount_too_small', minCents: 1_00 }],
  [{ sourceCents: 5_000_01 }, { code: 'amount_too_large', maxCents: 5_000_00 }],
  [{ sourceCents: 999_999_999_99 }, { code: 'amount_too_large', maxCents: 5_000_00 }],
])(
  '%j is quoted with the reason it cannot be paid, and refused for it',
  async (amount, refusal) => {
    const maria = await person({ balanceCents: 500_00 });
    const quote = await maria.quote(amount);
    expect(quote.refusal).toEqual(refusal);
    expect((await confirm(maria, quote)).body.data).toEqual(refusal);
    expect(await maria.balance()).toBe(500_00);
  },
);

test('the maximum turns $500 into $498.01, and leaves nothing', async () => {
  const maria = await person({ balanceCents: 500_00 });
  const maximum = await maria.get(`/v1/accounts/${maria.accountId}/maximum-send`);
  expect(maximum).toEqual({ sourceCents: 498_01 });
  await maria.send(maximum);
  expect(await maria.balance()).toBe(0);
});

test('the daily cap says what is left and when more frees up, and a cancelled send frees it', async () => {
  const maria = await person({ balanceCents: 30_000_00 });
  const refusalOf = async (sourceCents) => (await maria.quote({ sourceCents })).refusal;
  const freesAt = secondsOn(world, 86_400);
  await maria.send({ sourceCents: 5_000_00 });
  await world.advance(60);
  await maria.send({ sourceCents: 4_000_00 });
  const { id } = await maria.send({ sourceCents: 600_00 });
  expect(await refusalOf(400_01)).toEqual({ code: 'daily_cap', leftCents: 400_00, freesAt });

  await maria.post(`/v1/transfers/${id}/cancel`);
  await world.advance(86_339);
  expect(await refusalOf(5_000_00)).toEqual({ code: 'daily_cap', leftCents: 1_000_00, freesAt });
  await world.advance(1);
  expect(await refusalOf(5_000_00)).toBeNull();
});

test('a first send is pointed out, and so is the same amount within a day', async () => {
  const maria = await person({ balanceCents: 500_00 });
  const warnings = async (sourceCents, to?) => (await maria.quote({ sourceCents }, to)).warnings;
  expect(await warnings(20_00)).toEqual(['first_send']);
  await maria.send({ sourceCents: 20_00 });

  expect(await warnings(20_00, { ...gcash, nickname: 'Saved again' })).toEqual(['repeat_send']);
  expect(await warnings(21_00)).toEqual([]);
  expect(await warnings(20_00, bdo)).toEqual(['first_send']);
  await world.advance(86_400);
  expect(await warnings(20_00)).toEqual([]);
});

test("a wallet's ₱100,000 is counted by the month in Manila", async () => {
  const { clock } = world.outside;
  await clock.moveBy(Date.parse('2027-03-31T15:59:59Z') - clock.now().getTime());
  const maria = await person({ balanceCents: 5_000_00 });
  await maria.send({ targetMinor: 90_000_00 });

  expect((await maria.quote({ targetMinor: 10_000_00 })).warnings).toEqual([]);
  expect((await maria.quote({ targetMinor: 10_000_01 })).warnings).toEqual(['wallet_ceiling']);
  await world.advance(1);
  expect((await maria.quote({ targetMinor: 10_000_01 })).warnings).toEqual([]);
});

test.each(['fail', 'hang'])('when rates %s there is no quote', async (rates) => {
  const maria = await person();
  await world.behave({ rates });
  await expect(maria.quote({ sourceCents: 10_00 })).rejects.toThrow('"code":"rates_unavailable"');
});
