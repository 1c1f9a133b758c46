import { COVER_HOURS, coverCentsFor, refuse } from '@family/core';
import { addHours, subHours } from 'date-fns';
import { sql, type Selectable } from 'kysely';
import { lockAccount } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import type { LimitRequests } from '../../platform/tables';
import type { Actor, Services } from '../../services';
import { reportToOwner, requireCarer } from '../membership/deputies';
import { memberById, type MemberRow } from '../membership/members';
import { notify } from '../notifications/notify';
import { recordGift } from './gifts';

// A cover approves one purchase, on one card and at one merchant, outside the member's limit.

export interface OpenCover {
  id: string;
  merchant: string;
  maxCents: number;
  /** Null for a decline that was recorded without its card. */
  cardId: string | null;
}

/** A member's open covers, as a column for a query on `memberships`. */
export const openCovers = (now: Date) =>
  sql<OpenCover[] | null>`(
    select json_agg(json_build_object('id', id, 'merchant', merchant, 'maxCents', max_cents, 'cardId', card_id))
    from gifts
    where membership_id = memberships.id and created_at >= ${subHours(now, COVER_HOURS)}
      and expires_at > ${now} and purchase_id is null
  )`.as('covers');

export const markCoversUsed = (used: { id: string; purchaseId: string }[]) => sql`
  update gifts set purchase_id = used."purchaseId"
  from json_to_recordset(${JSON.stringify(used)}) as used (id uuid, "purchaseId" uuid)
  where gifts.id = used.id`;

/** Covers a declined purchase, in place of earlier covers at that merchant. A deputy replaces only their own. */
export async function coverBill(
  tx: Tx,
  giver: MemberRow,
  request: Selectable<LimitRequests>,
  now: Date,
): Promise<void> {
  const { id, membershipId, reason: merchant, amountCents: cents, cardId } = request;
  await endCovers(
    tx,
    { membershipId, merchant, giverId: giver.role === 'owner' ? undefined : giver.id },
    now,
  );
  await recordGift(tx, await memberById(tx, giver.id, now), {
    id,
    membershipId,
    cents,
    minor: request.originalMinor,
    currency: request.originalCurrency,
    merchant,
    maxCents: coverCentsFor(cents),
    cardId,
    createdAt: now,
    expiresAt: addHours(now, COVER_HOURS),
  });
}

async function endCovers(
  tx: Tx,
  which: { id?: string; membershipId?: string; merchant?: string; giverId?: string },
  now: Date,
) {
  const ended = await tx
    .updateTable('gifts')
    .set({ expiresAt: now })
    .where((eb) => eb.and(which))
    .where('expiresAt', '>', now)
    .where('purchaseId', 'is', null)
    .returning(['id', 'membershipId', 'merchant'])
    .execute();
  for (const { id } of ended) await tx.deleteFrom('limitRequests').where('id', '=', id).execute();
  return ended;
}

/** Ends open covers, and tells the members that they were for. Lock the account first. */
export async function withdrawCovers(
  tx: Tx,
  which: { id: string } | { giverId: string } | { membershipId: string },
  at: Date,
) {
  const ended = await endCovers(tx, which, at);
  for (const { membershipId: id, merchant } of ended) {
    const { userId, accountId } = await memberById(tx, id, at);
    if (userId)
      await notify(tx, {
        about: 'member',
        id,
        userId,
        accountId,
        notices: [{ kind: 'cover_withdrawn', merchant: merchant ?? '', at }],
      });
  }
  return ended;
}

/** The owner can withdraw any cover, and a deputy their own. */
export function withdrawCover({ db, clock }: Services, actor: Actor, { id }: { id: string }) {
  return db.transaction().execute(async (tx) => {
    const read = async () =>
      (await tx
        .selectFrom('gifts')
        .selectAll()
        .where('id', '=', id)
        .where('maxCents', 'is not', null)
        .executeTakeFirst()) ?? refuse('not_found');
    const member = await memberById(tx, (await read()).membershipId, clock.now());
    await lockAccount(tx, member.accountId);
    const at = clock.now();
    const carer = await requireCarer(tx, actor, member, at);
    const { giverId, purchaseId, cents } = await read();
    if (carer.role !== 'owner' && carer.id !== giverId) refuse('not_allowed');
    if (purchaseId) refuse('cover_used');
    if ((await withdrawCovers(tx, { id }, at)).length > 0)
      await reportToOwner(tx, { carer, member }, { kind: 'deputy_withdrew', cents, at });
  });
}
