import { randomUUID } from 'node:crypto';
import { plusDays, plusMonths, type DeclineReason } from '@family/core';
import { PartnerError, type CardIssuer, type CardStatus } from '@family/server';
import { addHours } from 'date-fns';
import { misbehave } from './behaviour';
import { cardAtIssuer, detailsOf, PIN_TRIES } from './card-life';
import { readStatement } from './cash';
import { disputeCalls } from './disputes';
import { hostedFields } from './hosted-fields';
import { collectionEventOf } from './issuer-cash';
import { standInFinding, type Surroundings } from './surroundings';
import { verified } from './webhooks';

export const partnerCardIdOf = (cardId: string) => `card-${cardId}`;

/** The last day of this month, five years on. */
const expiryFrom = (now: Date) =>
  plusDays(`${plusMonths(now.toISOString().slice(0, 7), 61)}-01`, -1);

const statusOf = ({
  expiresOn,
  pin,
  wrongPins,
}: {
  expiresOn: string;
  pin: string | null;
  wrongPins: number;
}): CardStatus => {
  const pinState = pin ? 'set' : 'unset';
  return { expiresOn, pinState: wrongPins >= PIN_TRIES ? 'blocked' : pinState };
};

/** As on a real network, a till is told less than the cardholder is. */
const reasonAtTill: Partial<Record<DeclineReason, DeclineReason>> = {
  cancelled: 'frozen',
  not_activated: 'frozen',
  cash_limit: 'limit',
};

function refuseIfTold({ cards }: Surroundings['behaviour']): void {
  if (cards === 'refuse')
    throw new PartnerError('The stand-in was told to refuse', { kind: 'final' });
}

export const cardIssuerStandIn = ({ store, behaviour, clock }: Surroundings): CardIssuer => ({
  ...disputeCalls({ store, behaviour, clock }),
  hostedFields,

  async registerCardHolder({ userId }, signal) {
    await misbehave(behaviour.cards, signal);
    refuseIfTold(behaviour);
    return `holder-${userId}`;
  },

  updateCardHolder: (_holder, signal) => misbehave(behaviour.cards, signal),
  checkIssuer: () => Promise.resolve([standInFinding]),

  async createCard({ cardId, cardHolderId: holderId, shipTo }, signal) {
    await misbehave(behaviour.cards, signal);
    refuseIfTold(behaviour);
    const id = partnerCardIdOf(cardId);
    await store
      .insertInto('outside.cards')
      .values({
        id,
        holderId,
        expiresOn: expiryFrom(clock.now()),
        state: shipTo ? 'ordered' : 'active',
        shipsAt: shipTo && addHours(clock.now(), 1),
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return { partnerCardId: id, last4: detailsOf(id).number.slice(-4) };
  },

  async setCardState(card, state, signal) {
    await misbehave(behaviour.cards, signal);
    await store.updateTable('outside.cards').set({ state }).where('id', '=', card).execute();
  },

  async getCard(card, signal) {
    await misbehave(behaviour.cards, signal);
    return statusOf(await cardAtIssuer(store, card).executeTakeFirstOrThrow());
  },

  async renewCard(card, _shipTo, signal) {
    await misbehave(behaviour.cards, signal);
    return statusOf(
      await store
        .updateTable('outside.cards')
        .set({ expiresOn: expiryFrom(clock.now()) })
        .where('id', '=', card)
        .returningAll()
        .executeTakeFirstOrThrow(),
    );
  },

  async unblockPin(card, signal) {
    await misbehave(behaviour.cards, signal);
    await store.updateTable('outside.cards').set({ wrongPins: 0 }).where('id', '=', card).execute();
  },

  async answerApproval(id, approved, signal) {
    await misbehave(behaviour.cards, signal);
    const { numUpdatedRows } = await store
      .updateTable('outside.approvals')
      .set({ approved })
      .where('id', '=', id)
      .where('approved', 'is', null)
      .executeTakeFirst();
    return numUpdatedRows > 0n ? 'taken' : 'over';
  },

  async openCardSession(card, { purpose }, signal) {
    await misbehave(behaviour.cards, signal);
    const id = randomUUID();
    await store.insertInto('outside.cardSessions').values({ id, card, purpose }).execute();
    return id;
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
  answerAuthorization: ({ reason, ...amounts }) =>
    reason
      ? { approved: false, reason: reasonAtTill[reason] ?? reason }
      : { approved: true, ...amounts },
});
