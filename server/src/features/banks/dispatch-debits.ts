import { refuse, withPlainLetters, type DebitReturnReason } from '@family/core';
import { addDays } from 'date-fns';
import { lockAccount } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import { backOff, forEachDue } from '../../platform/due-work';
import { warnOf } from '../../platform/log';
import type { Clock } from '../../ports/clock';
import { meaningOf } from '../../ports/partner-error';
import type { Actor, Services } from '../../services';
import { requireAccess, requireVisible } from '../membership/access';
import { endDebitDeposit, setExpectedDay } from '../receiving/debit-deposits';
import { depositById, lockDeposit } from '../receiving/deposit-rows';
import { bankAtPartner, bankRows, showBank } from './bank-rows';
import { areDebitsStopped, expectedDayOf } from './debit-context';

/** Checking a new account can take the partner three banking days. */
const DAYS_UNTIL_GIVING_UP = 8;

export const movementIdOf = (debitId: string) => `debit:${debitId}`;

/** Sends each authorized debit to the partner. From then on, it is followed like any other deposit. */
export const dispatchDueDebits = (services: Services) =>
  forEachDue(services, 'bankDebits', async (id) => {
    const { db, clock, log, payments, settings, timeLimit } = services;
    const debit = await commitToDispatch(services, id);
    if (!debit) return;

    const { accountId, depositId } = debit;
    const bank = await bankAtPartner(
      db,
      await bankRows(db).where('id', '=', debit.bankId).executeTakeFirstOrThrow(),
    );
    const description = withPlainLetters(settings.providerName)
      .toUpperCase()
      .replace(/[^A-Z\d]/g, '')
      .slice(0, 10);
    const outcome = await payments
      .startDebit(
        { ...bank, movementId: movementIdOf(id), cents: debit.amountCents, description },
        timeLimit(),
      )
      .catch((error: unknown) => {
        warnOf(log, 'No answer about a bank debit', { debitId: id })(error);
        // A refusal started nothing, but an earlier call that timed out may have.
        return meaningOf(error).kind === 'needs_operator' && !debit.dispatchedAt
          ? ('not_yet' as const)
          : null;
      });

    await db.transaction().execute(async (tx) => {
      await lockAccount(tx, accountId);
      const at = clock.now();
      const attempts = debit.attempts + 1;
      const isTooLate =
        outcome === 'not_yet' && at > addDays(debit.authorizedAt, DAYS_UNTIL_GIVING_UP);
      const result = isTooLate ? 'not_started' : outcome;
      const isOpen = result === null || result === 'not_yet';

      await tx
        .updateTable('bankDebits')
        .set({
          attempts,
          dueAt: isOpen ? backOff(at, attempts) : null,
          ...(result === 'not_yet' && { dispatchedAt: null }),
        })
        .where('id', '=', id)
        .execute();
      if (isOpen || result === 'started')
        await setExpectedDay(tx, depositId, await expectedDayOf(tx, accountId, at));
      else await endDebitDeposit(tx, depositId, result, at);
    });
  });

/** Marks a debit as dispatched, and returns it as it was. Cancel takes the same lock, so only one of the two wins. */
function commitToDispatch({ db, clock }: Services, id: string) {
  return db.transaction().execute(async (tx) => {
    const read = () =>
      tx
        .selectFrom('bankDebits')
        .innerJoin('accounts', 'accounts.id', 'accountId')
        .selectAll('bankDebits')
        .select('status')
        .where('bankDebits.id', '=', id)
        .executeTakeFirstOrThrow();
    await lockAccount(tx, (await read()).accountId);
    const debit = await read();
    if (!debit.dueAt) return null;
    const bank = showBank(
      await bankRows(tx).where('id', '=', debit.bankId).executeTakeFirstOrThrow(),
    );
    const isWanted =
      debit.status === 'active' &&
      bank.state === 'proved' &&
      !(await areDebitsStopped(tx, debit.accountId)) &&
      (await depositById(tx, debit.depositId)).state === 'pending';
    if (!isWanted && (await cancelUnsentDebits(tx, { id }, clock.now(), 'not_started')))
      return null;

    await tx
      .updateTable('bankDebits')
      .set({ dispatchedAt: clock.now() })
      .where('id', '=', id)
      .execute();
    return debit;
  });
}

/** Ends the matching debits that have not been sent, and returns whether there were any. Lock their account first. */
export async function cancelUnsentDebits(
  tx: Tx,
  which: { id: string } | { bankId: string } | { depositId: string },
  now: Date,
  reason: DebitReturnReason = 'cancelled',
): Promise<boolean> {
  const ended = await tx
    .updateTable('bankDebits')
    .set({ dueAt: null })
    .where((eb) => eb.and(which))
    .where('dueAt', 'is not', null)
    .where('dispatchedAt', 'is', null)
    .returning('depositId')
    .execute();
  for (const { depositId } of ended) await endDebitDeposit(tx, depositId, reason, now);
  return ended.length > 0;
}

export function cancelDebit({ db, clock }: Services, actor: Actor, { id }: { id: string }) {
  return db.transaction().execute(async (tx) => {
    const deposit = await lockDeposit(
      tx,
      await requireVisible(tx, actor, await depositById(tx, id)),
    );
    await requireAccess(tx, actor, deposit.accountId, 'manage');
    if (deposit.returnReason !== 'cancelled') await revokeDebit(tx, clock, id);
  });
}

/** Cancels a debit that has not been sent. An operator uses this too, when the owner phones. */
export async function revokeDebit(tx: Tx, clock: Clock, depositId: string): Promise<void> {
  await lockDeposit(tx, await depositById(tx, depositId));
  if (!(await cancelUnsentDebits(tx, { depositId }, clock.now()))) refuse('debit_sent');
}

/** After a restore, ends the debits that the partner has not reported. Their owners may have cancelled them. */
export async function endUnsentDebits({ db, clock }: Services): Promise<number> {
  const unsent = await db
    .selectFrom('bankDebits')
    .innerJoin('deposits', 'deposits.id', 'depositId')
    .select(['bankDebits.id', 'bankDebits.accountId'])
    .where('bankDebits.dueAt', 'is not', null)
    .where('dispatchedAt', 'is', null)
    .where('reportedRevision', '=', 0)
    .execute();
  for (const { id, accountId } of unsent)
    await db.transaction().execute(async (tx) => {
      await lockAccount(tx, accountId);
      await cancelUnsentDebits(tx, { id }, clock.now(), 'not_started');
    });
  return unsent.length;
}
