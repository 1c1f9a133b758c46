import { describe, expect, test } from 'vitest';
import { activePlastic, atm, orderPlastic } from '../support/cards';
import { narrowTerms } from '../support/invitations';
import { inTurn } from '../support/outcomes';
import { cardIssuers } from './card-issuers';

describe.each(Object.entries(cardIssuers))('%s', async (_name, start) => {
  const { world, person, family, swipe, change, decideDispute } = await start();

  /** `approved`, or the reason that the cardholder is given. */
  async function verdictFor(who, till) {
    const { approved } = await swipe(who, till);
    return approved ? 'approved' : (await who.activity())[0].declineReason;
  }

  test('a plastic card works from its activation until it is lost, and the virtual card throughout', async () => {
    const maria = await person({ balanceCents: 100_00 });
    const { id: cardId } = (await orderPlastic(maria)).body;
    await world.runDue();
    expect(await verdictFor(maria, { cardId, amountCents: 1_00 })).toBe('not_activated');
    expect(await verdictFor(maria, { amountCents: 1_00 })).toBe('approved');

    expect(await activePlastic(world, maria)).toBe(cardId);
    expect(await verdictFor(maria, { cardId, amountCents: 1_00 })).toBe('approved');

    await maria.post(`/v1/cards/${cardId}/lost`);
    expect(await verdictFor(maria, { cardId, amountCents: 1_00 })).toBe('cancelled');
    await world.runDue();
    expect(await verdictFor(maria, { cardId, amountCents: 2_00 })).toBe('cancelled');
    expect(await verdictFor(maria, { amountCents: 1_00 })).toBe('approved');
    expect(await maria.balance()).toBe(92_00);
  });

  test('cash counts toward the limit with its surcharge, up to $500 in 24 hours', async () => {
    const { maria, nanay } = await family({ monthlyLimitCents: 900_00 });
    await maria.receive({ rail: 'ach', amountMinor: 500_00 });
    const draw = (amountCents) => verdictFor(nanay, { ...atm, amountCents, surchargeCents: 4_43 });
    expect(await draw(304_43)).toBe('approved');
    const [{ id }] = await nanay.activity();
    expect(await nanay.get(`/v1/transactions/${id}`)).toMatchObject({
      amountCents: -304_43,
      surchargeCents: 4_43,
      category: 'cash',
    });
    expect((await nanay.spending()).spentCents).toBe(304_43);

    expect(await draw(195_58)).toBe('cash_limit');
    expect(await draw(195_57)).toBe('approved');
    expect(await verdictFor(nanay, { amountCents: 10_00 })).toBe('approved');
    await world.advance(86_399);
    expect(await draw(24_43)).toBe('cash_limit');
    await world.advance(1);
    expect(await draw(24_43)).toBe('approved');
  });

  test.each([
    ['balance', 200_00, 170_00],
    ['balance', 900_00, 470_00],
    ['allowance', 900_00, 870_00],
  ])(
    'an inquiry by someone who sees the %s, with a limit of %i, is told %i and leaves no row',
    async (visibility, monthlyLimitCents, availableCents) => {
      const { nanay } = await family({ visibility, monthlyLimitCents });
      await swipe(nanay, { amountCents: 30_00 });
      const inquiry = { ...atm, amountCents: 0, isBalanceInquiry: true, type: 'BALANCE_INQUIRY' };
      expect(await swipe(nanay, inquiry)).toMatchObject({ approved: true, availableCents });
      expect(await nanay.activity()).toHaveLength(1);
    },
  );

  test('a till that accepts part of the price gets what is left, and a cash machine never does', async () => {
    const { nanay } = await family();
    const till = { amountCents: 250_00, acceptsPartial: true };
    expect(await verdictFor(nanay, { ...till, ...atm })).toBe('limit');

    const { purchaseId, ...answer } = await swipe(nanay, {
      ...till,
      currency: 'PHP',
      merchantMinor: 14_100_00,
    });
    expect(answer).toMatchObject({ approved: true, partialCents: 200_00 });
    expect((await nanay.noticeKinds())[0]).toBe('purchase_partly_paid');
    await change(purchaseId, 'clear');
    expect((await nanay.activity())[0]).toMatchObject({
      amountCents: -200_00,
      originalMinor: 11_280_00,
      state: 'posted',
    });
    expect(await verdictFor(nanay, till)).toBe('limit');
  });

  test.each([
    ['gambling', { mcc: '7995' }],
    ['cash', atm],
    ['online', { isOnline: true }],
    ['money_transfer', { mcc: '4829' }],
  ])('%s can be blocked for a member, and nothing else with it', async (kind, till) => {
    const { maria, nanay } = await family();
    expect(await verdictFor(nanay, { ...till, amountCents: 5_00 })).toBe('approved');
    await narrowTerms(maria, nanay, { blockedCategories: [kind] });
    expect(await verdictFor(nanay, { ...till, amountCents: 900_00 })).toBe('blocked');
    expect(await verdictFor(nanay, { amountCents: 5_00 })).toBe('approved');
    expect(await verdictFor(maria, { ...till, amountCents: 5_00 })).toBe('approved');
  });

  test.each(['wrong_pin', 'wrong_cvv', 'wrong_expiry', 'expired'])(
    "the issuer's own decline for %s keeps its reason",
    async (mistake) => {
      const maria = await person({ balanceCents: 50_00 });
      expect(await verdictFor(maria, { amountCents: 5_00, mistake })).toBe(mistake);
      expect((await maria.noticeKinds())[0]).toBe('purchase_declined');
    },
  );

  test('three wrong PINs block it, until its holder unblocks it', async () => {
    const maria = await person({ balanceCents: 50_00 });
    const mistype = () => verdictFor(maria, { amountCents: 5_00, mistake: 'wrong_pin' });
    expect(await inTurn(4, mistype)).toEqual([
      'wrong_pin',
      'wrong_pin',
      'wrong_pin',
      'pin_blocked',
    ]);
    await world.runDue();
    expect((await maria.spending()).card.pinState).toBe('blocked');
    expect((await maria.noticeKinds()).filter((kind) => kind === 'card_pin_blocked')).toHaveLength(
      1,
    );

    await maria.confirm(`/v1/cards/${maria.cardId}/unblock-pin`);
    expect(await mistype()).toBe('wrong_pin');
  });

  async function disputed() {
    const maria = await person({ balanceCents: 100_00 });
    const { purchaseId } = await swipe(maria, { amountCents: 40_00 });
    await change(purchaseId, 'clear');
    const [{ id }] = await maria.activity();
    await maria.post('/v1/cases', {
      accountId: maria.accountId,
      transactionId: id,
      kind: 'not_received',
      message: 'It never came',
    });
    await world.runDue();
    async function standing() {
      await world.runDue();
      return [(await maria.get(`/v1/transactions/${id}`)).dispute.state, await maria.balance()];
    }
    expect(await standing()).toEqual(['filed', 100_00]);
    return { purchaseId, standing };
  }

  test('a dispute that is won keeps its credit, and gives it up if the merchant then refunds', async () => {
    const { purchaseId, standing } = await disputed();
    await decideDispute(purchaseId, 'won');
    expect(await standing()).toEqual(['won', 100_00]);
    await change(purchaseId, 'refund', 40_00);
    expect(await standing()).toEqual(['won', 100_00]);
  });

  test('a dispute that is lost gives up its credit after five business days', async () => {
    const { purchaseId, standing } = await disputed();
    await decideDispute(purchaseId, 'lost');
    expect(await standing()).toEqual(['lost', 100_00]);
    await world.advance(5 * 86_400);
    expect(await standing()).toEqual(['lost', 100_00]);
    await world.advance(4 * 86_400);
    expect(await standing()).toEqual(['lost', 60_00]);
  });

  test('a dispute ends when the merchant has refunded all of it, with no double credit on the way', async () => {
    const { purchaseId, standing } = await disputed();
    await change(purchaseId, 'refund', 15_00);
    expect(await standing()).toEqual(['filed', 100_00]);
    await change(purchaseId, 'refund', 25_00);
    expect(await standing()).toEqual(['refunded', 100_00]);
  });
});
