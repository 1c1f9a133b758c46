import { addDays, addHours, addSeconds, addYears } from 'date-fns';
import { sql, type Selectable, type Updateable } from 'kysely';
import type { Tx } from '../../platform/database';
import { forEachDue } from '../../platform/due-work';
import type { Accounts, DeletionRequests } from '../../platform/tables';
import type { Services } from '../../services';
import { notify } from '../notifications/notify';
import { erase, ownAccount } from './erase';
import { purge } from './purge';
import { lockEverythingOf } from './withdraw-from-everything';

const LOOK_AGAIN_SECONDS = 15;
/** For the last notices to go out, and for the person to see that the account has closed. */
const FAREWELL_SECONDS = 60;

type Request = Selectable<DeletionRequests>;
type Next = Updateable<DeletionRequests>;
type Account = Pick<Selectable<Accounts>, 'id' | 'balanceCents' | 'status'>;

const read = (tx: Tx, id: string) =>
  tx.selectFrom('deletionRequests').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

/** Takes each request a step on: the account closes, the person is erased, and years later purged. */
export function advanceDueDeletions(services: Services, due: Date): Promise<void> {
  const { db, clock, settings } = services;

  async function step(tx: Tx, request: Request, now: Date): Promise<Next> {
    const { state, userId } = request;
    const account = await ownAccount(tx, userId)
      .select(['balanceCents', 'status'])
      .executeTakeFirst();
    if (state !== 'done' && account && !(await isSettled(tx, account)))
      return wait(tx, request, account, now);
    if (state === 'requested') return close(tx, request, now);
    if (state === 'processing')
      return {
        state: 'done',
        retainedIdentity: await erase(tx, userId),
        dueAt: addYears(now, settings.retentionYears),
      };
    // An operator needs to know whose money it is that we still hold.
    if (account && (await isFlagged(tx, account.id))) return { dueAt: addDays(now, 30) };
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

/** Money that moves before the erasure opens the account again, for its owner to withdraw. */
async function wait(
  tx: Tx,
  { id, userId, askedToWithdraw }: Request,
  account: Account,
  now: Date,
): Promise<Next> {
  if (account.status === 'closed') await setStatus(tx, userId, 'active');
  const holdsMoney = account.balanceCents !== 0;
  if (holdsMoney && !askedToWithdraw)
    await notify(tx, {
      about: 'identity',
      id,
      userId,
      notices: [{ kind: 'withdraw_again', at: now }],
    });
  return {
    state: 'requested',
    askedToWithdraw: holdsMoney,
    // Withdrawing wakes the request, and its owner may take months to.
    dueAt: holdsMoney ? addHours(now, 1) : addSeconds(now, LOOK_AGAIN_SECONDS),
  };
}

async function close(tx: Tx, { id, userId }: Request, now: Date): Promise<Next> {
  await setStatus(tx, userId, 'closed');
  await notify(tx, { about: 'identity', id, userId });
  return { state: 'processing', dueAt: addSeconds(now, FAREWELL_SECONDS) };
}

const setStatus = (tx: Tx, ownerId: string, status: Account['status']) =>
  tx.updateTable('accounts').set({ status }).where('ownerId', '=', ownerId).execute();

const isFlagged = (tx: Tx, accountId: string) =>
  tx.selectFrom('operatorFlags').select('flag').where('id', '=', accountId).executeTakeFirst();

/** Empty and not frozen, with no open transfer, no hold, and no unconfirmed or held deposit. */
async function isSettled(tx: Tx, { id, balanceCents, status }: Account): Promise<boolean> {
  if (balanceCents !== 0 || status === 'frozen') return false;
  const { rows } = await sql`
    select from transfers where account_id = ${id} and due_at is not null
    union all
    select from deposits where account_id = ${id} and state in ('pending', 'held')
    union all
    select from memberships
      join cards on membership_id = memberships.id
      join purchases on card_id = cards.id and held_cents > 0
    where memberships.account_id = ${id}
    limit 1`.execute(tx);
  return rows.length === 0;
}
