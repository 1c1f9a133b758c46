import { inspect } from 'node:util';
import { gridPartner } from '@family/server';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { patiently } from '../time-limit';
import { startFakeGrid } from './fake-grid';
import { BLURRED_PHOTO } from './fake/verifications';
import { newCustomer, newPayout, recipients } from './samples';

let grid, bankRails, verification, rates, maria;

beforeEach(async () => {
  grid = await startFakeGrid();
  ({ bankRails, verification, rates } = gridPartner(grid.settings));
  maria = newCustomer();
  maria.customerId = await bankRails.registerCustomer(maria, patiently());
  await grid.approveIdentity(maria.userId);
  await grid.payIn(maria.userId, { amountMinor: 500_00 });
});
afterEach(async () => {
  await grid.close();
  expect(grid.violations).toEqual([]);
});

const sentTo = (route) =>
  grid.requests.filter((each) => each.route === route).map(({ body }) => body);

async function pay(payout, signal = patiently()) {
  const status = await bankRails.preparePayout(payout, recipients.wallet, signal);
  return status.state === 'unstarted'
    ? bankRails.createPayout(payout, recipients.wallet, signal)
    : status;
}

test('a customer is registered with their SSN in the format that Grid requires', () => {
  expect(sentTo('POST /customers').at(-1)).toMatchObject({
    fullName: 'Maria Santos Reyes',
    idType: 'SSN',
    identifier: '123-45-6789',
  });
});

test('a retry replaces every picture, on whichever page it is listed', async () => {
  grid.conditions.largestPage = 1;
  const applicant = newCustomer();
  const customerId = await bankRails.registerCustomer(applicant, patiently());
  const check = {
    ...applicant,
    customerId,
    documentType: 'national_id',
    backPhoto: maria.frontPhoto,
  };
  await verification.submit(check, patiently());
  await verification.submit(check, patiently());
  expect(
    new Set(sentTo('PUT /documents/:id').map(({ side, documentType }) => side ?? documentType)),
  ).toEqual(new Set(['FRONT', 'BACK', 'SELFIE']));
});

test('a picture that Grid turns away is a rejection on the spot', async () => {
  const applicant = newCustomer();
  const customerId = await bankRails.registerCustomer(applicant, patiently());
  const attempt = await verification.submit(
    { ...applicant, customerId, frontPhoto: BLURRED_PHOTO },
    patiently(),
  );
  expect(attempt.rejection).toBe('document_unreadable');
});

test('details are found on a later page, and on the right network', async () => {
  grid.conditions.largestPage = 1;
  expect(await bankRails.issueDetails('usdc', maria.customerId, patiently())).toEqual({
    walletAddress: `0x${'b2'.repeat(20)}`,
    network: 'Base',
    forwardingAccountId: expect.stringMatching(/^InternalAccount:/),
  });
});

test("a payout comes from the customer's own account, with the received amount locked", async () => {
  await pay(newPayout(maria.customerId));
  await pay(newPayout(maria.customerId));
  const [first, second] = sentTo('POST /quotes');
  expect([grid.cashCents(maria.userId), grid.cashCents()]).toEqual([300_00, 0]);
  expect(first).toMatchObject({
    destination: second.destination,
    lockedCurrencySide: 'RECEIVING',
    lockedCurrencyAmount: 5_640_00,
  });
  expect(sentTo('POST /customers/external-accounts')[0].accountInfo).toMatchObject({
    bankName: 'GCash',
    accountNumber: '09175554567',
  });
});

const payoutRoutes = [
  'GET /transactions',
  'POST /customers/external-accounts',
  'POST /quotes',
  'POST /quotes/:id/execute',
];
const onEachRoute = (faults) =>
  payoutRoutes.flatMap((route) => faults.map((fault) => [fault, route]));

test.each(onEachRoute([429, 500, 503]))(
  'a %i from %s is no answer, and the retry pays once',
  async (fault, route) => {
    const payout = newPayout(maria.customerId);
    grid.failNext(route, fault);
    await expect(pay(payout)).rejects.toThrow(`with ${fault}`);
    expect(await pay(payout)).toMatchObject({ state: 'pending' });
    expect(grid.cashCents(maria.userId)).toBe(400_00);
  },
);

test.each(onEachRoute(['hang', 'hang_after']))(
  'a %s at %s ends with its signal, and the retry pays once',
  async (fault, route) => {
    const payout = newPayout(maria.customerId);
    const timeLimit = new AbortController();
    grid.failNext(route, fault);
    const outcome = pay(payout, timeLimit.signal).catch((error) => error.name);
    await expect.poll(() => sentTo(route), { timeout: 30_000 }).toHaveLength(1);
    timeLimit.abort();
    expect(await outcome).toBe('AbortError');

    expect(await pay(payout)).toMatchObject({ state: 'pending' });
    expect(grid.cashCents(maria.userId)).toBe(400_00);
  },
);

test('a payout goes once even if Grid lists no quote until it is executed', async () => {
  grid.conditions.listsUnexecuted = false;
  expect(await pay(newPayout(maria.customerId))).toMatchObject({ state: 'pending' });
  expect(grid.cashCents(maria.userId)).toBe(400_00);
});

test.each([
  ['an unaccepted name', { ...recipients.wallet, mobile: '+639175554103' }, 'name_mismatch'],
  ['an unlisted bank', { ...recipients.bank, bankCode: 'ZARUPHM1XXX' }, 'other'],
])('a payout to %s fails before it is quoted', async (_what, recipient, reason) => {
  expect(
    await bankRails.preparePayout(newPayout(maria.customerId), recipient, patiently()),
  ).toEqual({ state: 'failed', reason });
  expect(sentTo('POST /quotes')).toEqual([]);
});

test('an outage is no failure, and its error repeats nothing that Grid said of the person', async () => {
  grid.conditions.corridorStatus = 'OUTAGE';
  const error = await pay(newPayout(maria.customerId)).catch((thrown) => thrown);
  expect(error.message).toBe('Grid answered POST /quotes with 403 CORRIDOR_UNDER_OUTAGE');
  expect(inspect(error, { showHidden: true, depth: null })).not.toMatch(/Santos|sample-secret/);
});

test.each([
  [{}, { bankCode: 'BOPIPHMMXXX' }, null],
  [{ banks: ['BPI'] }, { bankCode: 'BOPIPHMMXXX' }, null],
  [{ banks: ['BDO Network Bank'] }, {}, { code: 'institution_unlisted' }],
  [{ banks: ['BDO (Cash Card)', 'BDO (Savings)'] }, {}, { code: 'institution_unlisted' }],
  [{}, { accountNumber: '1234567' }, { code: 'account_number_unpayable' }],
  [{ corridorStatus: 'MAINTENANCE' }, {}, { code: 'corridor_paused' }],
  [{ maxSendingAmount: 99_99 }, {}, { code: 'amount_too_large', maxCents: 99_99 }],
])(
  'given %j, the obstacle to paying a bank with %j is %j',
  async (conditions, changes, obstacle) => {
    Object.assign(grid.conditions, conditions);
    expect(
      await bankRails.findObstacle({ ...recipients.bank, ...changes }, 100_00, patiently()),
    ).toEqual(obstacle);
  },
);

test('a setting can say what Grid calls an institution', async () => {
  grid.conditions.banks = ['G-Xchange, Inc.'];
  ({ bankRails } = gridPartner({ ...grid.settings, bankNames: { gcash: 'G-Xchange, Inc.' } }));
  expect(await pay(newPayout(maria.customerId))).toMatchObject({ state: 'pending' });
});

test('a rate is remembered, and a failure to get one is not', async () => {
  grid.failNext('GET /exchange-rates', 500);
  await expect(rates.getRate('USD', 'EUR', patiently())).rejects.toThrow('500');
  await rates.getRate('USD', 'EUR', patiently());
  expect(await bankRails.getCorridor('EUR', patiently())).toMatchObject({ minMinor: 20_00 });
  expect(sentTo('GET /exchange-rates')).toHaveLength(2);
});
