import { refuse, type ShippingAddress } from '@family/core';
import { lockAccount, type LockedAccount } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import type { Actor, Services } from '../../services';
import { requireCardholderAgreement } from '../customers/agreements';
import { scheduleCustomerUpdates } from '../customers/schedule-updates';
import { requireAccess } from '../membership/access';
import { refuseIfDeletionRequested } from '../membership/deletion-requests';
import { notify } from '../notifications/notify';
import { limitRate } from '../sign-in/limit-rate';
import { requireCardHolder } from './card-holder';
import {
  changeCard,
  currentCardOf,
  currentCardsOf,
  saveCard,
  showCards,
  virtualCardIn,
  type CardRow,
} from './card-rows';

export async function orderCard(
  services: Services,
  actor: Actor,
  { accountId, taxId }: { accountId: string; taxId?: string },
) {
  const { db, clock } = services;
  const { membershipId } = await requireAccess(db, actor, accountId, 'view_own');
  if (!(await currentCardOf(db, membershipId, 'virtual'))) {
    await requireCardholderAgreement(services, actor.userId);
    await requireCardHolder(services, actor, taxId);
  }

  return db.transaction().execute(async (tx) => {
    await lockAccount(tx, accountId);
    const member = await requireAccess(tx, actor, accountId, 'view_own');
    const now = clock.now();
    if (!(await currentCardOf(tx, member.membershipId, 'virtual')))
      await insertOrder(tx, member, now);
    return virtualCardIn(await showCards(tx, member.membershipId, now));
  });
}

/** Cancels a virtual card and orders another. A retry returns the replacement that was already ordered. */
export async function replaceCard(services: Services, actor: Actor, { id }: { id: string }) {
  await limitRate(services, 'cardReplacementsPerUser', actor.userId);
  return changeCard(services, actor, id, async (tx, card, now) => {
    if (card.userId !== actor.userId || card.kind !== 'virtual') refuse('not_allowed');
    if (card.state === 'cancelled') return;
    await saveCard(tx, { ...card, state: 'cancelled' }, now);
    await insertOrder(tx, card, now);
  }).then(virtualCardIn);
}

export async function cancelCardsOf(
  tx: Tx,
  account: LockedAccount,
  membershipId: string,
  now: Date,
): Promise<void> {
  for (const card of await currentCardsOf(tx, membershipId))
    await saveCard(tx, { ...card, account, state: 'cancelled' }, now);
}

/** Orders a virtual card or, with `shipTo`, a plastic one. Returns its id. */
export async function insertOrder(
  tx: Tx,
  { membershipId, userId, accountId }: Pick<CardRow, 'membershipId' | 'userId' | 'accountId'>,
  now: Date,
  shipTo?: ShippingAddress,
): Promise<string> {
  await refuseIfDeletionRequested(tx, userId);
  const frozenByHolder = (await currentCardsOf(tx, membershipId)).some(
    (other) => other.frozenByHolder,
  );
  const { id } = await tx
    .insertInto('cards')
    .values({
      membershipId,
      userId,
      accountId,
      state: 'ordered',
      frozenByHolder,
      dueAt: now,
      createdAt: now,
      ...(shipTo && { kind: 'plastic', delivery: 'being_made', shipTo }),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  // The issuer may have paused this person because another account of theirs is frozen.
  const hasOthers = await tx
    .selectFrom('memberships')
    .select('id')
    .where('userId', '=', userId)
    .where('id', '<>', membershipId)
    .executeTakeFirst();
  if (hasOthers) await scheduleCustomerUpdates(tx, [userId], now);
  await notify(tx, {
    about: 'card',
    id,
    userId,
    accountId,
    notices: shipTo ? [{ kind: 'plastic_ordered', at: now }] : [],
  });
  return id;
}
