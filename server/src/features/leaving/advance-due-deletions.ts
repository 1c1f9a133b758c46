import { addDays, addHours, addSeconds, addYears } from 'date-fns';
import type { Selectable, Updateable } from 'kysely';
import type { Tx } from '../../platform/database';
import { forEachDue } from '../../platform/due-work';
import { enqueue } from '../../platform/jobs';
import type { Accounts, DeletionRequests } from '../../platform/tables';
import { wordsFor } from '../../platform/words';
import type { Services } from '../../services';
import { scheduleCustomerUpdates } from '../customers/schedule-updates';
import { setAccountClosed } from '../membership/account-status';
import { notify } from '../notifications/notify';
import { closingBlockersOf } from './deletion-status';
import { erase, ownAccountId, purge } from './erase';
import { lockUserAndAccounts } from './request-deletion';

const LOOK_AGAIN_SECONDS = 15;
/** The wait between closing and erasure, so that the last notifications can be delivered. */
const ERASURE_DELAY_SECONDS = 60;

type Request = Selectable<DeletionRequests>;
type Next = Updateable<DeletionRequests>;
type Account = Pick<Selectable<Accounts>, 'id' | 'balanceCents' | 'status'>;

const read = (tx: Tx, id: string) =>
  tx.selectFrom('deletionRequests').selectAll().where('id', '=', id).executeTakeFirst();

/** Moves each due deletion request to its next stage: close, erase, and years later purge. */
export function advanceDueDeletions(services: Services): Promise<void> {
  const { db, clock, settings } = services;

  async function step(tx: Tx, request: Request, now: Date): Promise<Next> {
    const { state, userId } = request;
    const account = await ownAccountId(tx, userId)
      .select(['balanceCents', 'status'])
      .executeTakeFirst();
    if (state !== 'done' && account && !(await isSettled(tx, account, now)))
      return wait(tx, request, account, now);
    if (state === 'requested') return close(tx, request, now);
    if (state === 'processing') {
      await scheduleCustomerUpdates(tx, [userId], now);
      const purgeAt = addYears(now, settings.retentionYears);
      const retainedIdentity = await erase(tx, userId);
      return {
        state: 'done',
        retainedIdentity,
        retainedEmail: retainedIdentity.email,
        purgeAt,
        dueAt: purgeAt,
      };
    }

    // A database trigger makes the request due whenever its closed account's balance changes.
    const announcedCents = account?.balanceCents ?? 0;
    if (announcedCents > Math.max(request.announcedCents, 0))
      await enqueue(tx, 'mailClosedAccountBalance', {
        requestId: request.id,
        cents: announcedCents,
      });
    if (request.purgeAt && now < request.purgeAt) return { announcedCents, dueAt: request.purgeAt };
    // Postpone the purge while we hold their money, as an operator must know whose it is.
    if (account && (await isFlagged(tx, account.id)))
      return { announcedCents, dueAt: addDays(now, 30) };
    await purge(tx, userId);
    return { retainedIdentity: null, retainedEmail: null, dueAt: null };
  }

  return forEachDue(services, 'deletionRequests', (id) =>
    db.transaction().execute(async (tx) => {
      const claimed = await read(tx, id);
      if (claimed) await lockUserAndAccounts(tx, claimed.userId);
      const request = await read(tx, id);
      // The request may have been withdrawn, or advanced by another server.
      if (!request || request.state !== claimed?.state) return;
      await tx
        .updateTable('deletionRequests')
        .set(await step(tx, request, clock.now()))
        .where('id', '=', id)
        .execute();
    }),
  );
}

/** Keeps the request waiting. Reopens a closed account if money moved, so it can be withdrawn. */
async function wait(
  tx: Tx,
  { id, userId, askedToWithdraw }: Request,
  account: Account,
  now: Date,
): Promise<Next> {
  if (account.status === 'closed') await setAccountClosed(tx, userId, false);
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
    // Check less often while money remains. Withdrawing it makes the request due at once.
    dueAt: holdsMoney ? addHours(now, 1) : addSeconds(now, LOOK_AGAIN_SECONDS),
  };
}

async function close(tx: Tx, { id, userId }: Request, now: Date): Promise<Next> {
  await setAccountClosed(tx, userId, true);
  await notify(tx, { about: 'identity', id, userId });
  return { state: 'processing', dueAt: addSeconds(now, ERASURE_DELAY_SECONDS) };
}

const isFlagged = (tx: Tx, accountId: string) =>
  tx.selectFrom('operatorFlags').select('flag').where('id', '=', accountId).executeTakeFirst();

const isSettled = async (tx: Tx, { id, balanceCents, status }: Account, now: Date) =>
  balanceCents === 0 && status !== 'frozen' && (await closingBlockersOf(tx, id, now)).length === 0;

declare global {
  namespace GraphileWorker {
    interface Tasks {
      mailClosedAccountBalance: { requestId: string; cents: number };
    }
  }
}

/** Tells someone who has left that their closed account holds money, and how to claim it. */
export async function mailClosedAccountBalance(
  { db, mail, settings }: Services,
  { requestId, cents }: GraphileWorker.Tasks['mailClosedAccountBalance'],
): Promise<void> {
  const { retainedIdentity } = await db
    .selectFrom('deletionRequests')
    .select('retainedIdentity')
    .where('id', '=', requestId)
    .executeTakeFirstOrThrow();
  const { email, language = 'en' } = retainedIdentity ?? {};
  if (!email) return;
  const { t } = wordsFor({ language, locale: 'en-US' });
  const words = { ...settings, cents };
  await mail.send({
    to: email,
    subject: t('mail.closedAccount.subject', words),
    text: t('mail.closedAccount.text', words),
  });
}
