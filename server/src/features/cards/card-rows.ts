import { refuse, type CardState, type Spending } from '@family/core';
import type { InferResult } from 'kysely';
import { lockAccount, type Locked } from '../../ledger/locks';
import type { Database, Tx } from '../../platform/database';
import type { Actor, Services } from '../../services';
import { requireVisible } from '../membership/access';
import { memberById, spendingOf } from '../membership/members';
import { notify } from '../notifications/notify';

const cardRows = (db: Database) =>
  db
    .selectFrom('cards')
    .innerJoin('memberships', 'memberships.id', 'membershipId')
    .selectAll('cards')
    .select(['frozenByOwner', 'frozenByDeputy']);

export type CardRow = InferResult<ReturnType<typeof cardRows>>[number];

export const cardById = (db: Database, id: string) => cardRows(db).where('cards.id', '=', id);

/** A member's cards that are not cancelled: at most one virtual and one plastic. */
export const currentCardsOf = (db: Database, membershipId: string) =>
  cardRows(db)
    .where('membershipId', '=', membershipId)
    .where('cards.state', '<>', 'cancelled')
    .execute();

export const currentCardOf = async (db: Database, membershipId: string, kind: CardRow['kind']) =>
  (await currentCardsOf(db, membershipId)).find((card) => card.kind === kind);

/** Changes a card that the actor may see, with its account locked. Returns its holder's cards as they then are. */
export function changeCard(
  { db, clock }: Services,
  actor: Actor,
  id: string,
  change: (tx: Tx, card: Locked<CardRow>, now: Date) => Promise<void>,
) {
  return db.transaction().execute(async (tx) => {
    const { accountId } = (await cardById(tx, id).executeTakeFirst()) ?? refuse('not_found');
    const account = await lockAccount(tx, accountId);
    const card = await requireVisible(tx, actor, await cardById(tx, id).executeTakeFirst());
    const now = clock.now();
    await change(tx, { ...card, account }, now);
    return showCards(tx, card.membershipId, now);
  });
}

export const showCards = async (
  db: Database,
  membershipId: string,
  now: Date,
): Promise<Pick<Spending, 'card' | 'plastic'>> =>
  spendingOf(await memberById(db, membershipId, now), now);

export const virtualCardIn = ({ card }: Pick<Spending, 'card'>) => card ?? refuse('card_cancelled');

function stateOf(card: CardRow): CardState {
  if (card.state === 'cancelled') return 'cancelled';
  if (!card.partnerCardId || (card.state === 'ordered' && card.delivery)) return 'ordered';
  return card.frozenByHolder || card.frozenByOwner || card.frozenByDeputy ? 'frozen' : 'active';
}

/** Saves a card with its derived state, and schedules an issuer sync. */
export async function saveCard(tx: Tx, card: Locked<CardRow>, now: Date): Promise<void> {
  const { id, userId, accountId, partnerCardId, last4, frozenByHolder, walletProvisioned } = card;
  const { pinState, expiresOn, delivery, shipTo, trackingNumber } = card;
  await tx
    .updateTable('cards')
    .set({
      state: stateOf(card),
      partnerCardId,
      last4,
      frozenByHolder,
      walletProvisioned,
      dueAt: now,
    })
    .set({ pinState, expiresOn, delivery, shipTo, trackingNumber })
    .where('id', '=', id)
    .execute();
  await notify(tx, { about: 'card', id, userId, accountId });
}
