import { createHash } from 'node:crypto';
import { PartnerError, type CardIssuer } from '@family/server';
import { misbehave } from './behaviour';
import { readStatement } from './cash';
import { collectionEventOf } from './issuer-cash';
import { standInFinding, type Surroundings } from './surroundings';
import { verified } from './webhooks';

export const partnerCardIdOf = (cardId: string) => `card-${cardId}`;

/** It begins with 9999, as no real card does. */
function detailsOf(card: string) {
  const digits = String(BigInt(`0x${createHash('sha256').update(card).digest('hex')}`));
  return { number: `9999${digits.slice(-12)}`, cvv: digits.slice(1, 4), expiry: '08/32' };
}

export const cardIssuerStandIn = ({ store, behaviour }: Surroundings): CardIssuer => ({
  async registerCardHolder({ userId }, signal) {
    await misbehave(behaviour.cards, signal);
    if (behaviour.cards === 'refuse')
      throw new PartnerError('The stand-in was told to refuse', { kind: 'final' });
    return `holder-${userId}`;
  },

  updateCardHolder: (_holder, signal) => misbehave(behaviour.cards, signal),
  checkIssuer: () => Promise.resolve([standInFinding]),

  async createCard({ cardId }, signal) {
    await misbehave(behaviour.cards, signal);
    const id = partnerCardIdOf(cardId);
    await store
      .insertInto('outside.cards')
      .values({ id, state: 'active' })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return { partnerCardId: id, last4: detailsOf(id).number.slice(-4) };
  },

  async setCardState(card, state, signal) {
    await misbehave(behaviour.cards, signal);
    await store.updateTable('outside.cards').set({ state }).where('id', '=', card).execute();
  },

  async revealCard(card, signal) {
    await misbehave(behaviour.cards, signal);
    return detailsOf(card);
  },

  async setCardPin(card, pin, signal) {
    await misbehave(behaviour.cards, signal);
    await store.updateTable('outside.cards').set({ pin }).where('id', '=', card).execute();
  },

  async provisionWallet(card, { wallet, nonce }, signal) {
    await misbehave(behaviour.cards, signal);
    return {
      payload: Buffer.from([wallet, detailsOf(card).number.slice(-4), nonce].join(' ')).toString(
        'base64',
      ),
    };
  },

  async findPurchase(id, signal) {
    await misbehave(behaviour.cards, signal);
    const found = await store
      .selectFrom('outside.purchases')
      .select('event')
      .where('id', '=', id)
      .executeTakeFirst();
    return found?.event ?? null;
  },

  async *listCardEvents({ since }, timeLimit) {
    await misbehave(behaviour.cards, timeLimit());
    const purchases = store
      .selectFrom('outside.purchases')
      .select('event')
      .where('changedAt', '>=', since);
    for (const { event } of await purchases.orderBy('seq').execute()) yield event;
    const collections = store
      .selectFrom('outside.collections')
      .selectAll()
      .where('createdAt', '>=', since);
    yield* (await collections.execute()).map(collectionEventOf);
  },

  async readIssuerStatement(request, timeLimit) {
    await misbehave(behaviour.cards, timeLimit());
    return readStatement(store, 'issuer', request);
  },

  readAuthorization: verified,
  answerAuthorization: (reason) => (reason ? { approved: false, reason } : { approved: true }),
});
