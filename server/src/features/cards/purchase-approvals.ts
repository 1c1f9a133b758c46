import { readableMerchant, refuse, targetMinorFor } from '@family/core';
import { subHours } from 'date-fns';
import type { Database, Tx } from '../../platform/database';
import type { Clock } from '../../ports/clock';
import { refuseForPartner } from '../../ports/partner-error';
import type { ApprovalEvent } from '../../ports/partner-events';
import type { Actor, Services } from '../../services';
import { notify } from '../notifications/notify';
import { localRateOf } from '../rates/recent-rates';
import { lockHolder } from './apply-purchase-event';

/** Asks a cardholder to approve an online purchase. Returns false if the card is unknown. */
export async function applyApprovalEvent(
  tx: Tx,
  clock: Clock,
  event: ApprovalEvent,
): Promise<boolean> {
  const holder = await lockHolder(tx, event.cardId);
  if (!holder) return false;
  const { userId, accountId } = holder;
  const { approvalId: partnerId, minor, currency } = event;
  const [at, expiresAt, merchant] = [
    clock.now(),
    new Date(event.expiresAt),
    readableMerchant(event.merchant),
  ];
  if (expiresAt <= at || holder.cardState === 'cancelled') return true;

  const asked = await tx
    .insertInto('purchaseApprovals')
    .values({ partnerId, userId, accountId, merchant, minor, currency, expiresAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  const local = currency === 'USD' && userId !== holder.ownerId && localRateOf(holder);
  const notice = {
    kind: 'purchase_needs_approval',
    merchant,
    minor: minor ?? 0,
    currency,
    ...(local && { minor: targetMinorFor(minor ?? 0, local), currency: local.currency }),
    opens: accountId,
    at,
  } as const;
  if (asked) await notify(tx, { about: 'purchase', ...asked, userId, notices: [notice] });
  return true;
}

const approvalsOf = (db: Database, { userId }: Actor) =>
  db.selectFrom('purchaseApprovals').selectAll().where('userId', '=', userId);

export async function listApprovals({ db, clock }: Services, actor: Actor) {
  const rows = await approvalsOf(db, actor)
    .where('approved', 'is', null)
    .where('expiresAt', '>', clock.now())
    .orderBy('expiresAt')
    .execute();
  return { items: rows.map((row) => ({ ...row, expiresAt: row.expiresAt.toISOString() })) };
}

const answerApproval =
  (approved: boolean) =>
  async (
    { db, clock, payments, timeLimit }: Services,
    actor: Actor,
    { id }: { id: string },
  ): Promise<void> => {
    const read = async () =>
      (await approvalsOf(db, actor).where('id', '=', id).executeTakeFirst()) ?? refuse('not_found');
    const asked = await read();
    if (asked.approved === null && asked.expiresAt > clock.now()) {
      // The issuer takes only the first answer, so it settles a race between two devices.
      const outcome = await payments
        .answerApproval(asked.partnerId, approved, timeLimit())
        .catch(refuseForPartner('issuer_unavailable'));
      await db.transaction().execute(async (tx) => {
        await tx
          .updateTable('purchaseApprovals')
          .set(outcome === 'taken' ? { approved } : { expiresAt: clock.now() })
          .where('id', '=', id)
          .execute();
        await notify(tx, { about: 'purchase', id, userId: actor.userId });
      });
    }
    if ((await read()).approved !== approved) refuse('approval_over');
  };

export const approvePurchase = answerApproval(true);
export const refusePurchase = answerApproval(false);

export async function deleteOldApprovals({ db }: Services, now: Date): Promise<void> {
  await db.deleteFrom('purchaseApprovals').where('expiresAt', '<', subHours(now, 24)).execute();
}
