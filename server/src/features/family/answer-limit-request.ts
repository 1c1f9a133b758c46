import { refuse } from '@family/core';
import { sql } from 'kysely';
import type { Actor, Services } from '../../services';
import { monthOf } from '../membership/allowance';
import { ownerOf } from '../membership/members';
import { notify } from '../notifications/notify';
import { withManagedMember } from './managed-member';

/** With `amountCents`, which is what the owner saw and confirmed, it is granted. Without, declined. */
export async function answerLimitRequest(
  services: Services,
  actor: Actor,
  { id, amountCents }: { id: string; amountCents?: number },
) {
  const found = await services.db
    .selectFrom('limitRequests')
    .select('membershipId')
    .where('id', '=', id)
    .executeTakeFirst();
  const { membershipId } = found ?? refuse('not_found');
  const state = amountCents ? 'granted' : 'declined';

  await withManagedMember(
    services,
    actor,
    membershipId,
    async (tx, { userId, accountId, timeZone }, now) => {
      const request = await tx
        .selectFrom('limitRequests')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirst();
      if (request?.state === state) return;
      const month = monthOf(now, timeZone);
      if (request?.state !== 'open' || request.month !== month || !userId)
        refuse('request_answered');

      await tx
        .updateTable('limitRequests')
        .set({ state, amountCents, updatedAt: now })
        .where('id', '=', id)
        .execute();
      if (amountCents) {
        await tx
          .insertInto('memberMonths')
          .values({ membershipId, month, extraCents: amountCents })
          .onConflict((conflict) =>
            conflict
              .columns(['membershipId', 'month'])
              .doUpdateSet({ extraCents: sql`member_months.extra_cents + ${amountCents}` }),
          )
          .execute();
      }

      const { name } = await ownerOf(tx, accountId);
      const notice = {
        kind: `more_${state}`,
        name,
        names: actor.userId,
        cents: amountCents,
        at: now,
      } as const;
      const notices = userId === actor.userId ? [] : [notice];
      await notify(tx, { about: 'member', id: membershipId, userId, accountId, notices });
    },
  );
}
