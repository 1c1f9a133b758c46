import { addDays, addSeconds, addYears } from 'date-fns';
import { sql, type Selectable, type Updateable } from 'kysely';
import type { Tx } from '../../platform/database';
import { forEachDue } from '../../platform/due-work';
import type { DeletionRequests } from '../../platform/tables';
import type { Services } from '../../services';
import { notify } from '../notifications/notify';
import { ownAccountOf } from './deletion-status';
import { erase, purge } from './erase';
import { lockEverythingOf, withdrawFromEverything } from './withdraw-from-everything';

const LOOK_AGAIN_SECONDS = 15;
/** For the last notices to go out, and for the person to see that the account has closed. */
const FAREWELL_SECONDS = 60;

type Request = Selectable<DeletionRequests>;
type Next = Updateable<DeletionRequests>;

/** Takes each request a step on: the account closes, the person is erased, and years later purged. */
export function advanceDueDeletions(services: Services, due: Date): Promise<void> {
  const { db, clock, settings } = services;
  const read = (tx: Tx, id: string) =>
    tx.selectFrom('deletionRequests').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

  async function step(tx: Tx, request: Request, now: Date): Promise<Next> {
    const { state, userId } = request;
    if (state !== 'done') await withdrawFromEverything(tx, userId, now);
    if (state === 'requested') return close(tx, request, now);
    if (state === 'processing')
      return {
        state: 'done',
        retainedIdentity: await erase(tx, userId),
        dueAt: addYears(now, settings.retentionYears),
      };

    // An operator needs to know whose money it is that came after the closing.
    if ((await ownAccountOf(tx, userId))?.balanceCents) return { dueAt: addDays(now, 30) };
    await purge(tx, userId);
    return { retainedIdentity: null, dueAt: null };
  }

  return forEachDue(services, { table: 'deletionRequests', now: due }, (id) =>
    db.transaction().execute(async (tx) => {
      const claimed = await read(tx, id);
      await lockEverythingOf(tx, claimed.userId);
      const request = await read(tx, id);
      if (request.state !== claimed.state) return;
      await tx
        .updateTable('deletionRequests')
        .set(await step(tx, request, clock.now()))
        .where('id', '=', id)
        .execute();
    }),
  );
}

async function close(tx: Tx, { id, userId, askedToWithdraw }: Request, now: Date): Promise<Next> {
  const account = await ownAccountOf(tx, userId);
  const dueAt = addSeconds(now, LOOK_AGAIN_SECONDS);
  if (account && account.balanceCents !== 0) {
    if (!askedToWithdraw)
      await notify(tx, {
        about: 'identity',
        id,
        userId,
        notices: [{ kind: 'withdraw_again', at: now }],
      });
    return { askedToWithdraw: true, dueAt };
  }
  if (account && (await hasMoneyUnderWay(tx, account.id))) return { dueAt };

  await tx
    .updateTable('accounts')
    .set({ status: 'closed' })
    .where('ownerId', '=', userId)
    .execute();
  await notify(tx, { about: 'identity', id, userId });
  return { state: 'processing', dueAt: addSeconds(now, FAREWELL_SECONDS) };
}

/** An open transfer, a hold, or a deposit that is unconfirmed or held. */
async function hasMoneyUnderWay(tx: Tx, accountId: string): Promise<boolean> {
  const { rows } = await sql`
    select from transfers where account_id = ${accountId} and due_at is not null
    union all select from transactions
      left join purchases on purchases.id = transactions.id and held_cents > 0
      where account_id = ${accountId} and (state in ('pending', 'held') or held_cents > 0)
    limit 1`.execute(tx);
  return rows.length > 0;
}
