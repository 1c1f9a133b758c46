import { randomUUID } from 'node:crypto';
import { countryOfDestination } from '@family/core';
import { bundledRateTable } from '@family/server';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { inTurn } from '../../support/outcomes';
import { everyMethod } from '../../support/recipients';
import { patiently } from '../time-limit';
import { gridAdapter, standIns } from './partners';
import { inSpain, newCustomer, newPayout, recipients } from './samples';

describe.each([
  ['the stand-ins', standIns],
  ['the Grid adapter', gridAdapter],
])('%s', (_name, start) => {
  let partner, bankRails, verification;
  beforeAll(async () => {
    partner = await start();
    ({ bankRails, verification } = partner);
  });
  afterEach(async () => {
    await partner.letTimeRunOut();
    await events();
    expect(partner.violations.splice(0)).toEqual([]);
  });
  afterAll(() => partner.close());

  const events = async () =>
    (await partner.takeWebhooks()).flatMap(
      (webhook) => bankRails.readEvent(bankRails.verifyWebhook(webhook).body) ?? [],
    );

  const unconfirmed = ({ customerId }) =>
    verification.findUnconfirmedContact(customerId, patiently());

  async function registered(changes?) {
    const customer = newCustomer(changes);
    return { ...customer, customerId: await bankRails.registerCustomer(customer, patiently()) };
  }

  async function confirm(person, contact) {
    await verification.sendContactCode(person.customerId, contact, patiently());
    const code = await partner.lastCodeTo(person[contact]);
    return verification.confirmContact(person.customerId, { contact, code }, patiently());
  }

  async function approved(changes?) {
    const person = await registered(changes);
    if (changes === inSpain)
      for (const contact of ['email', 'phone']) await confirm(person, contact);
    await verification.submit(person, patiently());
    await partner.approve(person);
    await events();
    return person;
  }

  async function prepared({ sender, recipient = recipients.wallet, cashCents = 100_00 } = {}) {
    const person = await approved(sender);
    await partner.payIn(person, { rail: 'ach', amountMinor: cashCents });
    await events();
    const payout = newPayout(person.customerId, recipient);
    const prepare = () => bankRails.preparePayout(payout, recipient, patiently());
    await prepare();
    return {
      ...payout,
      challenge: { movementId: payout.transferId, customerId: payout.customerId, step: null },
      prepare,
      create: () => bankRails.createPayout(payout, recipient, patiently()),
      get: () => bankRails.getPayout(payout.transferId, patiently()),
    };
  }

  const settle = ({ customerId }, cents, movementId = randomUUID()) =>
    bankRails.settle({ movementId, customerId, cents }, patiently());

  async function statementOf({ customerId }, cursor = null) {
    await partner.letTimeRunOut();
    return bankRails.readBankStatement(customerId, { cursor, now: partner.now() }, patiently);
  }

  test('registering someone again gives the same id', async () => {
    const person = await registered();
    expect(
      await bankRails.registerCustomer({ ...person, phone: '+12135550199' }, patiently()),
    ).toBe(person.customerId);
  });

  test.each([
    ['approve', null],
    ['rejectAsExpired', 'document_expired'],
  ])('a verdict (%s) names its attempt, and is newer than it', async (decide, rejection) => {
    const person = await registered();
    const { attemptId, revision, ...onTheSpot } = await verification.submit(person, patiently());
    expect(onTheSpot).toEqual({});
    await partner[decide](person);
    const [verdict] = await events();
    expect(verdict).toMatchObject({ type: 'identity.decided', attemptId, rejection });
    expect(verdict.revision).toBeGreaterThan(revision);
  });

  test('only in the EU must the email and then the phone be confirmed', async () => {
    expect(await unconfirmed(await registered())).toBeNull();

    const jose = await registered(inSpain);
    for (const contact of ['email', 'phone']) {
      expect(
        await verification.confirmContact(
          jose.customerId,
          { contact, code: '000000' },
          patiently(),
        ),
      ).toBe(false);
      expect(await unconfirmed(jose)).toBe(contact);
      expect(await confirm(jose, contact)).toBe(true);
    }
    expect(await unconfirmed(jose)).toBeNull();
  });

  test('an expired contact code is refused, also after a new code has been sent', async () => {
    const jose = await registered(inSpain);
    for (const contact of ['email', 'phone']) {
      const send = () => verification.sendContactCode(jose.customerId, contact, patiently());
      const give = (code) =>
        verification.confirmContact(jose.customerId, { contact, code }, patiently());
      await send();
      const expired = await partner.lastCodeTo(jose[contact]);
      await partner.letTimeRunOut();
      expect(await give(expired)).toBe(false);

      await send();
      expect(await give(expired)).toBe(false);
      expect(await unconfirmed(jose)).toBe(contact);
      expect(await give(await partner.lastCodeTo(jose[contact]))).toBe(true);
    }
    await partner.letTimeRunOut();
    expect(await unconfirmed(jose)).toBeNull();
  });

  test.each([
    ['ach_wire', ['accountNumber', 'routingNumber', 'accountType', 'bankName']],
    ['sepa', ['iban', 'bic', 'reference']],
    ['spei', ['clabe']],
    ['usdc', ['walletAddress', 'network']],
  ])('%s details have %j, and stay the same', async (rail, fields) => {
    const { customerId } = await approved();
    const details = await bankRails.issueDetails(rail, customerId, patiently());
    expect(fields.filter((field) => !details[field])).toEqual([]);
    expect(await bankRails.issueDetails(rail, customerId, patiently())).toEqual(details);
  });

  test.each([
    ['ach', 740_00, 'USD', 740_00],
    ['wire', 12_34, 'USD', 12_34],
    ['sepa', 100_00, 'EUR', 108_00],
    ['spei', 1_725_00, 'MXN', 100_00],
    ['usdc', 85_250_000, 'USDC', 85_25],
  ])(
    'a deposit by %s reaches the dollar account once, and its conversion is no deposit',
    async (rail, minor, currency, cents) => {
      const person = await approved();
      const { customerId } = person;
      if (rail === 'usdc') await bankRails.issueDetails(rail, customerId, patiently());
      await partner.payIn(person, { rail, amountMinor: minor, sender: 'Harbor Clinic' });
      const [landed] = await events();
      expect(landed).toMatchObject({
        type: 'deposit.landed',
        state: 'completed',
        customerId,
        rail,
      });
      expect(landed).toMatchObject({
        originalMinor: minor,
        originalCurrency: currency,
        sender: 'Harbor Clinic',
      });

      if (rail === 'sepa' || rail === 'spei') {
        const conversion = { movementId: randomUUID(), customerId, minor, currency };
        const converted = {
          state: 'completed',
          sentMinor: minor,
          receivedCents: cents,
          partnerTransactionId: expect.any(String),
        };
        expect(await inTurn(2, () => bankRails.convertDeposit(conversion, patiently()))).toEqual([
          converted,
          converted,
        ]);
      }
      expect(await events()).toEqual([]);
      expect(await bankRails.findPayment(landed.depositId, patiently())).toEqual(landed);
      expect(await statementOf(person)).toMatchObject({ lines: [{ cents }], closingCents: cents });
    },
  );

  test('a settlement moves cash once in either direction, and never more than the account holds', async () => {
    const person = await approved();
    const [paidIn, takenOut] = [randomUUID(), randomUUID()];
    const moved = {
      state: 'completed',
      sentMinor: 30_00,
      receivedCents: 30_00,
      partnerTransactionId: expect.any(String),
    };
    expect(await inTurn(2, () => settle(person, 30_00, paidIn))).toEqual([moved, moved]);
    const first = await statementOf(person);
    expect(first).toMatchObject({
      lines: [{ reference: paidIn, cents: 30_00 }],
      closingCents: 30_00,
    });

    expect(await settle(person, -30_01)).toMatchObject({ state: 'unfunded' });
    expect(await settle(person, 1_000_000_000_00)).toMatchObject({ state: 'unfunded' });
    expect(await settle(person, -30_00, takenOut)).toEqual(moved);
    expect(await statementOf(person, first.cursor)).toMatchObject({
      lines: [{ reference: takenOut, cents: -30_00 }],
      closingCents: 0,
    });
    expect(await events()).toEqual([]);
  });

  test('a payout that the cash does not cover is refused, and can start once it does', async () => {
    const payout = await prepared({ cashCents: 99_99 });
    expect(await payout.create()).toEqual({ state: 'unfunded' });
    expect(await payout.get()).toMatchObject({ state: 'unstarted' });

    await settle(payout, 1);
    expect(await payout.create()).toMatchObject({ state: 'pending' });
    expect((await statementOf(payout)).lines).toContainEqual({
      reference: payout.transferId,
      cents: -100_00,
    });
  });

  test('a webhook that was altered, or is unsigned, is forged', async () => {
    await partner.payIn(await approved(), { rail: 'ach', amountMinor: 100_00 });
    const [{ headers, body }] = await partner.takeWebhooks();
    const altered = Buffer.from(String(body).replace(':10000', ':90000'));
    for (const port of [bankRails, verification]) {
      expect(port.verifyWebhook({ headers, body: altered })).toBe('forged');
      expect(port.verifyWebhook({ headers: {}, body })).toBe('forged');
    }
  });

  test.each(Object.entries(bundledRateTable))(
    '%s has a rate of six places',
    async (currency, rate) => {
      const given = await partner.rates.getRate('USD', currency, patiently());
      expect(given).toMatch(/^\d+\.\d{6}$/);
      expect(Number(given) / Number(rate)).toBeCloseTo(1, 7);
    },
  );

  test('an unlisted bank is an obstacle', async () => {
    const recipient = { ...recipients.bank, bankCode: 'ZARUPHM1XXX' };
    expect(await bankRails.findObstacle(recipient, 100_00, patiently())).toEqual({
      code: 'institution_unlisted',
    });
  });

  test.each(everyMethod)(
    'a payout to a $method starts once, however often asked',
    async (sample) => {
      const recipient = { country: countryOfDestination(sample.recipient), ...sample.recipient };
      expect(await bankRails.findObstacle(recipient, 100_00, patiently())).toBeNull();
      const { transferId, prepare, create, get } = await prepared({ recipient });
      expect(await prepare()).toEqual({
        state: 'unstarted',
        costCents: 100_00,
        expiresAt: expect.any(Date),
        partnerTransactionId: expect.any(String),
      });
      expect(await events()).toEqual([]);

      expect([await create(), await create()]).toMatchObject([
        { state: 'pending' },
        { state: 'pending' },
      ]);
      await partner.completePayout(transferId);
      expect([await get(), await create()]).toMatchObject([
        { state: 'completed' },
        { state: 'completed' },
      ]);
      await partner.returnPayout(transferId);
      expect(await get()).toMatchObject({ state: 'returned' });
      expect(await events()).toMatchObject(
        ['pending', 'completed', 'returned'].map((state) => ({
          type: `payout.${state}`,
          transferId,
        })),
      );
    },
  );

  test('a payout that is not started in time fails, and can then never start', async () => {
    const { transferId, create } = await prepared();
    await partner.letTimeRunOut();
    expect(await create()).toMatchObject({ state: 'failed', reason: 'not_started' });
    expect(await events()).toMatchObject([
      { type: 'payout.failed', transferId, reason: 'not_started' },
    ]);
  });

  test('in the EU a payout waits until every texted code is given', async () => {
    const { challenge, create, get } = await prepared({ sender: inSpain });
    const answer = (sent, code) =>
      bankRails.answerChallenge(
        { ...challenge, ...sent },
        { code, ip: '203.0.113.7' },
        patiently(),
      );
    expect(await create()).toMatchObject({ state: 'challenged' });

    let outcome = await bankRails.resendChallenge(challenge, patiently());
    while (typeof outcome === 'object') {
      expect(await get()).toMatchObject({ state: 'challenged' });
      outcome = await answer(outcome, await partner.lastCodeTo(inSpain.phone));
    }
    expect(outcome).toBe('passed');
    expect(await get()).toMatchObject({ state: 'pending' });
  });

  test('an unanswered challenge fails its payout', async () => {
    const { challenge, create, get } = await prepared({ sender: inSpain });
    await create();
    await partner.letTimeRunOut();
    expect(await get()).toMatchObject({ state: 'failed', reason: 'not_authorized' });
    expect(await bankRails.resendChallenge(challenge, patiently())).toBe('over');
  });
});
