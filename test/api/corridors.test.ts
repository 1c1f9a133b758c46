import { destinationKey, payoutCurrencies, payoutTypesOf } from '@family/core';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { gcash } from '../support/callers';
import { pagesOf, receiptOf } from '../support/documents';
import { invite } from '../support/invitations';
import { outcome } from '../support/outcomes';
import { makePlan, sendPlan } from '../support/plans';
import { bbva, everyMethod, upi, usBank, usdcWallet, vietcombank } from '../support/recipients';

// A Thursday. Monday the 22nd is a holiday in Colombia.
const { world, url, anyone, person, member } = await startApi('2027-03-18T16:00:00Z');

test('the samples cover every payout method in the table', () => {
  const methods = payoutCurrencies.flatMap((currency) =>
    payoutTypesOf(currency).map((type) => `${currency} ${type}`),
  );
  expect(everyMethod.map(({ method }) => method).toSorted()).toEqual(methods.toSorted());
});

test.each(everyMethod)('$100 reaches a $method', async ({ recipient, targetMinor, rail }) => {
  const maria = await person({ balanceCents: 500_00 });
  const { id } = await maria.send({ sourceCents: 100_00 }, recipient);
  await world.advance(15);

  const feeCents = recipient.currency === 'USD' ? 0 : 1_99;
  expect(await maria.get(`/v1/transfers/${id}`)).toMatchObject({
    state: 'completed',
    recipient,
    targetMinor,
    rail,
    feeCents,
  });
  expect(await maria.balance()).toBe(400_00 - feeCents);
  // The rest of the family sees the bank, and none of the numbers.
  const seen = await (await member(maria, { visibility: 'everything' })).get(`/v1/transfers/${id}`);
  expect(destinationKey(seen.recipient)).toBe(
    recipient.bankCode ?? recipient.walletProvider ?? recipient.network ?? '',
  );
  expect(await maria.quote({ targetMinor }, recipient)).toMatchObject({
    sourceCents: 100_00,
    warnings: ['repeat_send'],
  });
});

test.each([
  [
    { ...usBank, routingNumber: '021000022', accountType: undefined },
    { routingNumber: 'routing_invalid', accountType: 'required' },
  ],
  [{ ...usdcWallet, network: 'solana' }, { walletAddress: 'wallet_other_network' }],
  [{ ...usdcWallet, payoutType: 'bank' }, { payoutType: 'wallets_only' }],
  [{ ...usdcWallet, country: 'KP' }, { country: 'country_unsupported' }],
  [{ ...upi, purpose: 'medical' }, { purpose: 'not_a_choice' }],
])('a recipient that cannot be paid is refused by field (%#)', async (recipient, fields) => {
  const { body } = await (await person()).try('POST', '/v1/recipients', recipient);
  expect(body.data.fields).toEqual(fields);
});

const by = (name) => everyMethod.find(({ method }) => method === name).recipient;

test("a slow rail's date counts that country's holidays", async () => {
  const maria = await person({ balanceCents: 500_00 });
  const dayFor = async (recipient) =>
    (await maria.send({ sourceCents: 20_00 }, recipient)).dateAvailable;

  expect(await dayFor({ ...usBank, routingNumber: '990000026' })).toBe('2027-03-19');
  expect(await dayFor(by('GTQ bank'))).toBe('2027-03-22');
  expect(await dayFor(by('COP bank'))).toBe('2027-03-23');
});

test("a corridor's own limits hold, and the maximum uses its fee", async () => {
  const maria = await person({ balanceCents: 3_000_00 });
  const refusalOf = async (amount) => (await maria.quote(amount, upi)).refusal;
  expect(await refusalOf({ sourceCents: 2_39 })).toEqual({
    code: 'amount_too_small',
    minCents: 2_40,
  });
  expect(await refusalOf({ targetMinor: 199_99 })).toMatchObject({ code: 'amount_too_small' });
  expect([
    await refusalOf({ targetMinor: 200_00 }),
    await refusalOf({ targetMinor: 200_000_00 }),
  ]).toEqual([null, null]);
  expect(await refusalOf({ targetMinor: 200_000_01 })).toEqual({
    code: 'amount_too_large',
    maxCents: 2_395_20,
  });

  async function maximumTo(recipient) {
    const { id } = await maria.post('/v1/recipients', recipient);
    return (await maria.get(`/v1/accounts/${maria.accountId}/maximum-send?recipientId=${id}`))
      .sourceCents;
  }
  expect([await maximumTo(usBank), await maximumTo(gcash), await maximumTo(upi)]).toEqual([
    3_000_00, 2_998_01, 2_395_20,
  ]);
});

test("there is no maximum when what is left is below the currency's minimum", async () => {
  // After the fee, $3.01 is left. That is Q23.33, and the least is Q50.
  const inGuatemala = everyMethod.find(({ method }) => method === 'GTQ bank').recipient;
  const maria = await person({ balanceCents: 5_00 });
  const maximumTo = async (recipient) => {
    const { id } = await maria.post('/v1/recipients', recipient);
    return maria.get(`/v1/accounts/${maria.accountId}/maximum-send?recipientId=${id}`);
  };
  expect([await maximumTo(gcash), await maximumTo(inGuatemala)]).toEqual([
    { sourceCents: 3_01, targetMinor: 169_76, minTargetMinor: 56_40 },
    { sourceCents: null },
  ]);
});

test('a search for an amount knows which currencies have decimals', async () => {
  const maria = await person({ balanceCents: 500_00 });
  await maria.send({ targetMinor: 2_500_000 }, vietcombank);
  const found = async (search) => (await maria.activity(`?search=${search}`)).length;
  expect([await found('2.500.000'), await found('25,000')]).toEqual([1, 0]);
});

test('a plan charges each send its own fee', async () => {
  const maria = await person({ balanceCents: 201_99 });
  const sends = [];
  for (const recipient of [gcash, usBank])
    sends.push({
      recipientId: (await maria.post('/v1/recipients', recipient)).id,
      sourceCents: 100_00,
    });
  expect(outcome(await sendPlan(maria, await makePlan(maria, { sends })))).toBe('ok');
  expect(await maria.balance()).toBe(0);
});

test('a closing payout can go to a U.S. bank', async () => {
  const maria = await person({ balanceCents: 80_00 });
  const { id: recipientId } = await maria.post('/v1/recipients', usBank);
  const quote = await maria.post('/v1/me/deletion/quotes', { recipientId });
  expect(quote).toMatchObject({ targetMinor: 80_00, feeCents: 0, refusal: null });
  expect(outcome(await maria.confirm('/v1/me/deletion', { quoteId: quote.id }))).toBe('ok');
});

test('a message goes with the money, is remembered, and is hidden from the rest of the family', async () => {
  const maria = await person({ balanceCents: 500_00 });
  const send = async (message) =>
    maria.try('POST', '/v1/transfers', {
      ...maria.order(await maria.quote({ sourceCents: 10_00 }, bbva)),
      message,
    });

  expect((await send('x'.repeat(41))).body.data.fields).toEqual({ message: 'message_too_long' });
  const { body: first } = await send('Renta de José');
  const later = [await send(undefined), await send(''), await send(undefined)];
  expect([first, ...later.map(({ body }) => body)].map(({ message }) => message)).toEqual([
    'Renta de Jose',
    'Renta de Jose',
    null,
    null,
  ]);
  expect(await maria.balance()).toBe(452_04);

  await world.advance(15);
  const { paidTo } = await world.outside.store
    .selectFrom('outside.payouts')
    .select('paidTo')
    .where('transferId', '=', first.id)
    .executeTakeFirstOrThrow();
  expect(paidTo).toMatch(/Renta de Jose$/);
  const unnamed = world.outside.store
    .selectFrom('outside.payouts')
    .select('paidTo')
    .where('transferId', '=', later[1].body.id);
  expect((await unnamed.executeTakeFirstOrThrow()).paidTo).toMatch(/Maria Santos Reyes$/);
  const { bankReference } = await maria.get(`/v1/transfers/${first.id}`);
  expect((await pagesOf(await receiptOf(url, maria, first))).flat()).toEqual(
    expect.arrayContaining([
      'Reference for them Renta de Jose',
      `Tracking key (clave de rastreo) ${bankReference}`,
    ]),
  );
  const kuya = await member(maria, { visibility: 'everything' });
  expect(await kuya.get(`/v1/transfers/${first.id}`)).toMatchObject({ message: null });
});

test('a receipt for dollars has no rate, and none of the wording for transfers abroad', async () => {
  const maria = await person({ balanceCents: 500_00 });
  const text = (
    await pagesOf(await receiptOf(url, maria, await maria.send({ sourceCents: 50_00 }, usBank)))
  )
    .flat()
    .join(' ');
  expect(text).toContain('Routing number 021000021 Account number 771204586 Account type Checking');
  expect(text).not.toMatch(/Exchange Rate|30 minutes|foreign taxes/);
});

test("a member's limit can be stated in their own currency", async () => {
  const maria = await person();
  const { body } = await invite(maria, {
    country: 'IN',
    monthlyLimit: { minor: 16_700_00, currency: 'INR' },
  });
  expect(body.spending).toMatchObject({ monthlyLimitCents: 200_00 });
});

test("anyone can see today's price, and the banks to pick from", async () => {
  expect(await anyone.get('/v1/price?currency=COP&sourceCents=20000')).toEqual({
    sourceCents: 200_00,
    targetCurrency: 'COP',
    targetMinor: 820_000_00,
    rate: '4100.000000',
    feeCents: 1_99,
    minCents: 2_44,
  });
  expect(outcome(await anyone.try('GET', '/v1/price?currency=COP'))).toBe('invalid_input');
  expect((await anyone.get('/v1/institutions?currency=GTQ')).items).toContainEqual({
    code: 'BRRLGTGC',
    name: 'Banco de Desarrollo Rural',
    shortName: 'Banrural',
    payoutType: 'bank',
  });
});

test('a corridor that is switched off is not offered, priced or quoted, and a fee can be set for another', async () => {
  const maria = await person({ balanceCents: 500_00 });
  const { id: recipientId } = await maria.post('/v1/recipients', upi);
  Object.assign(world.services.settings, { corridorsOff: ['INR'], corridorFeesCents: { MXN: 99 } });

  const replies = [
    await maria.try('POST', '/v1/quotes', {
      accountId: maria.accountId,
      recipientId,
      sourceCents: 10_00,
    }),
    await maria.try('POST', '/v1/recipients', { ...upi, upiId: 'other@ybl' }),
    await anyone.try('GET', '/v1/price?currency=INR&sourceCents=100'),
  ];
  expect(replies.map(outcome)).toEqual(['corridor_off', 'corridor_off', 'corridor_off']);
  expect((await anyone.get('/v1/terms')).corridors.map(({ currency }) => currency)).not.toContain(
    'INR',
  );
  expect((await maria.quote({ sourceCents: 10_00 }, bbva)).feeCents).toBe(99);
});
