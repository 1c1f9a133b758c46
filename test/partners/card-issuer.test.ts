import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { applicant, cardOrder, issuedCard } from './card-holders';
import { cardIssuers } from './card-issuers';
import { patiently } from './time-limit';

describe.each(Object.entries(cardIssuers))('%s', async (_name, start) => {
  const { world, person, family, behave, recordOf, swipe, force, change, deliver } = await start();
  const issuer = world.services.payments;
  const find = (id) => issuer.findPurchase(id, patiently());

  test('gives each person one holder id', async () => {
    const maria = applicant();
    const id = await issuer.registerCardHolder(maria, patiently());
    expect(await issuer.registerCardHolder(maria, patiently())).toBe(id);
    expect(await issuer.registerCardHolder(applicant(), patiently())).not.toBe(id);
  });

  test('makes one active card for each id of ours', async () => {
    const order = await cardOrder(issuer);
    const card = await issuer.createCard(order, patiently());
    const another = await issuer.createCard({ ...order, cardId: randomUUID() }, patiently());
    expect(await issuer.createCard(order, patiently())).toEqual(card);
    expect(another.partnerCardId).not.toBe(card.partnerCardId);
    expect(Object.keys(card)).toEqual(['partnerCardId', 'last4']);
    expect(await recordOf(card.partnerCardId)).toMatchObject({ state: 'active' });
  });

  test('takes each state, however often it is told', async () => {
    const { partnerCardId } = await issuedCard(issuer);
    for (const state of ['frozen', 'frozen', 'active', 'cancelled', 'cancelled']) {
      await issuer.setCardState(partnerCardId, state, patiently());
      expect(await recordOf(partnerCardId)).toMatchObject({ state });
    }
  });

  test.each([
    { wallet: 'apple', certificate: 'bGVhZg==', nonce: 'b25jZQ==', nonceSignature: 'c2lnbmVk' },
    { wallet: 'google', deviceId: 'device', walletAccountId: 'account' },
  ])('answers the challenge of the $wallet wallet', async (challenge) => {
    const { partnerCardId } = await issuedCard(issuer);
    const { payload } = await issuer.provisionWallet(partnerCardId, challenge, patiently());
    expect(payload).toMatch(/^[\w+/]+=*$/);
  });

  test.each(['fail', 'hang'])('rejects when told to %s, and then recovers', async (cards) => {
    const order = await cardOrder(issuer);
    const { partnerCardId: card } = await issuer.createCard(order, patiently());
    await behave({ cards });
    const signal = AbortSignal.timeout(200);
    const outcomes = await Promise.allSettled([
      issuer.createCard(order, signal),
      issuer.setCardState(card, 'frozen', signal),
      issuer.getCard(card, signal),
      issuer.openCardSession(card, { purpose: 'pin', origin: 'https://app.example.com' }, signal),
      issuer.unblockPin(card, signal),
      issuer.answerApproval(randomUUID(), true, signal),
      issuer.withdrawDispute(randomUUID(), signal),
      issuer.provisionWallet(card, { wallet: 'google' }, signal),
    ]);
    expect(outcomes.map(({ status }) => status)).not.toContain('fulfilled');

    await behave({ cards: 'work' });
    expect(await issuer.createCard(order, patiently())).toMatchObject({ partnerCardId: card });
  });

  test('believes nothing that is unsigned', () => {
    const webhook = { headers: {}, body: Buffer.from('{}') };
    expect(issuer.readAuthorization(webhook)).toBe('forged');
    expect(issuer.verifyWebhook(webhook)).toBe('forged');
  });

  test('holds a purchase in pesos, and posts it when it clears', async () => {
    const maria = await person({ balanceCents: 500_00 });
    const till = { amountCents: 10_00, merchant: 'Botika', currency: 'PHP', merchantMinor: 564_00 };
    const row = { amountCents: -10_00, counterparty: 'Botika', originalMinor: 564_00 };
    const { purchaseId } = await swipe(maria, till);
    expect((await maria.activity())[0]).toMatchObject({ ...row, state: 'pending' });
    await change(purchaseId, 'clear');
    expect((await maria.activity())[0]).toMatchObject({ ...row, state: 'posted' });
    expect(await maria.balance()).toBe(490_00);
  });

  test("gives a purchase's current state when asked, and none for an unknown id", async () => {
    const maria = await person({ balanceCents: 500_00 });
    const { purchaseId } = await swipe(maria, { amountCents: 10_00, merchant: 'Botika' });

    expect(await find(purchaseId)).toMatchObject({ purchaseId, heldCents: 10_00, clearedCents: 0 });
    await change(purchaseId, 'clear');
    expect(await find(purchaseId)).toMatchObject({ heldCents: 0, clearedCents: 10_00 });
    expect(await find(randomUUID())).toBeNull();

    await behave({ cards: 'fail' });
    await expect(find(purchaseId)).rejects.toThrow(/told to fail|Lithic answered 5/);
    await behave({ cards: 'work' });
  });

  test('carries each of our declines to the till, and leaves one row for it', async () => {
    const { maria, nanay } = await family();
    expect(await swipe(nanay, { amountCents: 200_01 })).toMatchObject({ approved: false });
    expect(await swipe(maria, { amountCents: 500_01 })).toMatchObject({ approved: false });
    await maria.post(`/v1/cards/${maria.cardId}/freeze`);
    expect(await swipe(maria, { amountCents: 1_00 })).toMatchObject({ approved: false });

    const reasons = (await maria.activity()).flatMap(({ declineReason }) => declineReason ?? []);
    expect(reasons).toEqual(['frozen', 'balance', 'limit']);
    expect(await maria.balance()).toBe(500_00);
  });

  test('charges a purchase that never asked, whatever the balance', async () => {
    const maria = await person({ balanceCents: 20_00 });
    await force(maria, { amountCents: 35_00 });
    expect(await maria.balance()).toBe(-15_00);
  });

  describe.each(['deliver', 'repeat', 'reorder'])('with late events that it must %s', (events) => {
    test.each([
      [450_00, { increment: 15_00, reverse: 5_00 }],
      [458_00, { increment: 15_00, clear: 52_00, refund: 10_00 }],
      [420_00, { increment: 40_00 }],
      [500_00, { reverse: 40_00 }],
      [500_00, { expire: 40_00 }],
      [452_00, { expire: 40_00, clear: 48_00 }],
    ])('leaves %i cents after a hold and %j', async (balanceCents, acts) => {
      const maria = await person({ balanceCents: 500_00 });
      await behave({ events: 'hold' });
      const { purchaseId } = await swipe(maria, { amountCents: 40_00 });
      expect(await maria.balance()).toBe(460_00);
      for (const [act, cents] of Object.entries(acts)) await change(purchaseId, act, cents);

      await behave({ events });
      await deliver();
      expect(await maria.balance()).toBe(balanceCents);
    });
  });
});
