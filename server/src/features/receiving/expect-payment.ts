import { MIN_SEND_CENTS, refuse } from '@family/core';
import type { LockedAccount } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import { refuseForPartner } from '../../ports/partner-error';
import type { Actor, Services } from '../../services';
import { requireAccess } from '../membership/access';
import { ownerOf } from '../membership/members';
import { notify } from '../notifications/notify';
import { limitRate } from '../sign-in/limit-rate';
import { showDetail } from './receiving-details';

/** Gets a CLABE for one payment. An earlier one is no longer shown, but works until its own deadline. */
export async function expectPayment(
  services: Services,
  actor: Actor,
  { accountId, amountMinor }: { accountId: string; amountMinor: number },
) {
  const { db, clock, payments, timeLimit } = services;
  await requireAccess(db, actor, accountId, 'view_all');
  const { id } =
    (await db
      .selectFrom('receivingDetails')
      .select('id')
      .where((eb) => eb.and({ accountId, rail: 'spei', state: 'per_payment' }))
      .executeTakeFirst()) ?? refuse('not_in_that_state');
  await limitRate(services, 'paymentDetailsPerUser', actor.userId);

  const owner = await ownerOf(db, accountId);
  const { details, cents, expiresAt } = await payments
    .issueDetailsForPayment({ customerId: owner.customerId, minor: amountMinor }, timeLimit())
    .catch(refuseForPartner('partner_unavailable'));

  if (cents < MIN_SEND_CENTS) refuse({ code: 'amount_too_small', minCents: MIN_SEND_CENTS });

  return db.transaction().execute(async (tx) => {
    const saved = await tx
      .updateTable('receivingDetails')
      .set({
        clabe: details.clabe,
        reference: details.reference ?? null,
        paymentMinor: amountMinor,
        paymentCents: cents,
        expiresAt,
      })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    await notify(tx, { about: 'receiving_detail', id, accountId, userId: owner.id });
    return showDetail(saved, clock.now());
  });
}

/** Stops showing a CLABE once its payment has come, so that nobody pays it twice. */
export const markPaid = (tx: Tx, { id: accountId }: LockedAccount, paymentMinor: number) =>
  tx
    .updateTable('receivingDetails')
    .set({ expiresAt: null })
    .where((eb) => eb.and({ accountId, rail: 'spei', paymentMinor }))
    .execute();
