import { microsAbove, refuse, roundingMicrosOf, targetMinorFor } from '@family/core';
import { lockAccount } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import type { Actor, Services } from '../../services';
import { reportToOwner, requireCarer } from '../membership/deputies';
import { memberById, type MemberRow } from '../membership/members';
import { monthOf } from '../membership/monthly-spending';
import { notify } from '../notifications/notify';
import { localRateOf } from '../rates/recent-rates';
import { coverBill } from './covers';
import { raiseMonth, recordGift } from './gifts';
import { isCurrent, readLimitRequests } from './read-limit-requests';

/** The notifications for each answer: the member's, and the owner's if a deputy gave it. */
const noticeKinds = {
  granted: ['more_granted', 'deputy_gave'],
  covered: ['bill_covered', 'deputy_covered'],
  declined: ['more_declined', 'deputy_declined'],
} as const;

/** `amountCents` is the amount to grant, as the person who answers saw it. */
const answerWith =
  (state: keyof typeof noticeKinds) =>
  (
    { db, clock }: Services,
    actor: Actor,
    { id, amountCents }: { id: string; amountCents?: number },
  ) =>
    db.transaction().execute(async (tx) => {
      const stored = tx.selectFrom('limitRequests').selectAll().where('id', '=', id);
      const { membershipId } = (await stored.executeTakeFirst()) ?? refuse('not_found');
      await lockAccount(tx, (await memberById(tx, membershipId, clock.now())).accountId);
      const now = clock.now();
      const member = await memberById(tx, membershipId, now);
      const carer = await requireCarer(tx, actor, member, now);

      const { userId, accountId, timeZone } = member;
      const request = await stored.where(isCurrent(timeZone, now)).executeTakeFirst();
      if (request?.state === state) return;
      const month = monthOf(now, timeZone);
      if (request?.state !== 'open' || !userId) refuse('request_answered');

      let given: { cents?: number; minor?: number; currency?: string } = {};
      if (state === 'covered') {
        if (request.kind !== 'decline') refuse('not_allowed');
        await coverBill(tx, carer, request, now);
        given = {
          cents: request.amountCents,
          minor: request.originalMinor,
          currency: request.originalCurrency,
        };
      } else if (amountCents) {
        const extra = {
          cents: amountCents,
          ...(await addExtra(tx, member, { id, amountCents, month, now })),
        };
        await recordGift(tx, carer, { id, membershipId, ...extra, createdAt: now });
        given = extra;
      }
      await tx
        .updateTable('limitRequests')
        .set({
          state,
          month,
          grantedCents: given.cents,
          grantedMinor: given.minor,
          answeredBy: carer.id,
          updatedAt: now,
        })
        .where('id', '=', id)
        .execute();

      const [kind, ownersKind] = noticeKinds[state];
      const notice = {
        kind,
        name: carer.name,
        names: actor.userId,
        merchant: request.reason,
        ...given,
        at: now,
      };
      await notify(tx, {
        about: 'member',
        id: membershipId,
        userId,
        accountId,
        notices: userId === actor.userId ? [] : [notice],
      });
      await reportToOwner(tx, { carer, member }, { kind: ownersKind, cents: given.cents, at: now });
    });

export const coverLimitRequest = answerWith('covered');
export const declineLimitRequest = answerWith('declined');
export const grantLimitRequest = (
  services: Services,
  actor: Actor,
  grant: { id: string; amountCents: number },
) => answerWith(grant.amountCents > 0 ? 'granted' : 'declined')(services, actor, grant);

/** Adds to a member's limit for one month. Returns the amount in their own currency, if they have one. */
async function addExtra(
  tx: Tx,
  member: MemberRow,
  { id, amountCents, month, now }: { id: string; amountCents: number; month: string; now: Date },
) {
  const local = localRateOf(member);
  const shown = (await readLimitRequests(tx, [member], now)).find((request) => request.id === id);
  const asShown = shown?.amountCents === amountCents ? shown.local : null;
  const granted =
    local && (asShown ?? { minor: targetMinorFor(amountCents, local), currency: local.currency });
  // A shortfall is worked out from several rounded amounts, so its rounding can exceed a cent.
  const roundingMicros =
    local && granted && shown?.kind === 'decline'
      ? microsAbove(amountCents, granted.minor, local)
      : granted && roundingMicrosOf({ cents: amountCents, ...granted }, local);

  await raiseMonth(tx, {
    membershipId: member.id,
    month,
    extraCents: amountCents,
    extraRoundingMicros: roundingMicros ?? 0,
  });
  return granted;
}
