import { accountStatusFor, DEBIT_DISPUTE_DAYS, unsentDebitReasons } from '@family/core';
import { subHours } from 'date-fns';
import { sql } from 'kysely';
import type { Database } from '../../platform/database';
import type { Actor, Settings } from '../../services';
import { requireAccess } from '../membership/access';
import { memberById } from '../membership/members';
import { bankingDayOf, plusBankingDays } from './bank-rows';

/** The bank settles by the next banking day. The partner then holds the money for two, or five after any return. */
const bankingDaysToWait = (hadReturn: boolean) => (hadReturn ? 6 : 3);

const debitsOf = (db: Database, accountId: string) =>
  db
    .selectFrom('bankDebits')
    .innerJoin('deposits', 'deposits.id', 'depositId')
    .where('bankDebits.accountId', '=', accountId);

const returnsOf = (db: Database, accountId: string) =>
  debitsOf(db, accountId)
    .select(['returnReason', 'stopLifted'])
    .where('deposits.accountId', '=', accountId)
    .where('returnReason', 'not in', unsentDebitReasons)
    .execute();

export const areDebitsStopped = async (db: Database, accountId: string) =>
  (await returnsOf(db, accountId)).some(
    ({ returnReason, stopLifted }) => returnReason === 'unauthorized' && !stopLifted,
  );

/** When the money of a debit that is sent now should be available. */
export const expectedDayOf = async (db: Database, accountId: string, now: Date) =>
  plusBankingDays(now, bankingDaysToWait((await returnsOf(db, accountId)).length > 0));

/** Reads what decides a debit. Refuses anyone but the account's owner. */
export async function readDebitContext(
  db: Database,
  actor: Actor,
  { accountId, now }: { accountId: string; now: Date },
) {
  const { membershipId } = await requireAccess(db, actor, accountId, 'manage');

  const { addedCents } = await debitsOf(db, accountId)
    .select(sql<number>`coalesce(sum(amount_cents), 0)::bigint`.as('addedCents'))
    .where('authorizedAt', '>', subHours(now, 24))
    .where((eb) =>
      eb.or([eb('returnReason', 'is', null), eb('returnReason', 'not in', unsentDebitReasons)]),
    )
    .executeTakeFirstOrThrow();
  const beyondDispute = await debitsOf(db, accountId)
    .select('bankDebits.id')
    .where('authorizedAt', '<=', subHours(now, DEBIT_DISPUTE_DAYS * 24))
    .where('state', '=', 'completed')
    .limit(1)
    .executeTakeFirst();

  return {
    status: accountStatusFor(await memberById(db, membershipId, now)),
    isStopped: await areDebitsStopped(db, accountId),
    isEstablished: beyondDispute !== undefined,
    addedCents,
    today: bankingDayOf(now),
    expectedOn: await expectedDayOf(db, accountId, now),
  };
}

export function withLimit(
  context: Awaited<ReturnType<typeof readDebitContext>>,
  settings: Settings,
) {
  const dailyLimitCents = context.isEstablished
    ? settings.debitLimitCents
    : settings.firstDebitLimitCents;
  return {
    ...context,
    dailyLimitCents,
    leftCents: Math.max(dailyLimitCents - context.addedCents, 0),
  };
}
