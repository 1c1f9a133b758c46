import { refuse } from '@family/core';
import { lockAccount, type LockedAccount } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import type { Actor, Services } from '../../services';
import { requireCardholderAgreement } from '../customers/agreements';
import { scheduleCustomerUpdates } from '../customers/schedule-updates';
import { requireAccess } from '../membership/access';
import { refuseIfDeletionRequested } from '../membership/deletion-requests';
import { notify } from '../notifications/notify';
import { requireCardHolder } from './card-holder';
import { changeCard, currentCardOf, saveCard, showCurrentCard, type CardRow } from './card-rows';

export async function orderCard(
  services: Services,
  actor: Actor,
  { accountId, taxId }: { accountId: string; taxId?: string },
) {
  const { db, clock } = services;
  const { membershipId } = await requireAccess(db, actor, accountId, 'view_own');
  if (!(await currentCardOf(db, membershipId))) {
    await requireCardholderAgreement(services, actor.userId);
    await requireCardHolder(services, actor, taxId);
  }

  return db.transaction().execute(async (tx) => {
    await lockAccount(tx, accountId);
    const member = await requireAccess(tx, actor, accountId, 'view_own');
    const now = clock.now();
    if (!(await currentCardOf(tx, member.membershipId))) await order(tx, member, now);
    return showCurrentCard(tx, member.membershipId, now);
  });
}

/** Cancels a card and orders another. A retry returns the replacement that was already ordered. */
export function replaceCard(services: Services, actor: Actor, { id }: { id: string }) {
  return changeCard(services, actor, id, async (tx, card, now) => {
    if (card.userId !== actor.userId) refuse('not_allowed');
    if (card.state === 'cancelled') return;
    await cancelCardOf(tx, card.account, card.membershipId, now);
    await order(tx, card, now);
  });
}

export async function cancelCardOf(
  tx: Tx,
  account: LockedAccount,
  membershipId: string,
  now: Date,
): Promise<void> {
  const card = await currentCardOf(tx, membershipId);
  if (card) await saveCard(tx, { ...card, account, state: 'cancelled' }, now);
}

async function order(
  tx: Tx,
  { membershipId, userId, accountId }: Pick<CardRow, 'membershipId' | 'userId' | 'accountId'>,
  now: Date,
) {
  await refuseIfDeletionRequested(tx, userId);
  const { id } = await tx
    .insertInto('cards')
    .values({ membershipId, userId, accountId, state: 'ordered', dueAt: now, createdAt: now })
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
  await notify(tx, { about: 'card', id, userId, accountId });
}
