import { randomUUID } from 'node:crypto';
import type { Selectable } from 'kysely';
import { lockAccount, type LockedAccount } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import type { Deposits, DepositState } from '../../platform/tables';
import { timelineWith } from '../../platform/timeline';
import type { Clock } from '../../ports/clock';
import type { DepositEvent } from '../../ports/partner-events';
import { postTransactions, type Row } from '../activity/post-transactions';
import { referenceOf } from '../activity/reference';
import { notify, type Notice } from '../notifications/notify';
import { closeChallenge } from '../partner-codes/open-challenges';
import { offerPaydayPlans } from '../plans/offer-plans';
import { depositValueOf, sweepRows } from './sweep-rows';

/** A deposit's state for its customer, and its value in dollars. */
type Report = Omit<DepositEvent, 'type' | 'customerId' | 'partnerAccountId' | 'revision'> & {
  amountCents: number;
};

interface Circumstances {
  known: Selectable<Deposits> | undefined;
  holder: { accountId: string; userId: string };
  account: LockedAccount;
  now: Date;
}

const stateOfFirstRow = {
  pending: 'pending',
  held: 'held',
  completed: 'posted',
  reversed: 'declined',
} as const;

/**
 * Records the partner's report of a deposit, and schedules its sweep in the same transaction.
 * Reports can come in any order and any number of times. Returns false if the account is unknown.
 */
export async function applyDepositEvent(
  tx: Tx,
  clock: Clock,
  event: DepositEvent,
): Promise<boolean> {
  const holder = await tx
    .selectFrom('accounts')
    .innerJoin('users', 'users.id', 'ownerId')
    .select(['accounts.id as accountId', 'users.id as userId'])
    .where('customerId', '=', event.customerId)
    .executeTakeFirst();
  if (!holder) return false;

  const account = await lockAccount(tx, holder.accountId);
  const now = clock.now();
  const known = await findDeposit(tx, event.depositId);
  if (known && known.accountId !== holder.accountId) return false;
  const earlier = await sweepRows(tx)
    .where('partnerDepositId', '=', event.depositId)
    .executeTakeFirst();
  if (earlier && earlier.reportedRevision >= event.revision) return true;

  const pooledCents = earlier?.pooledCents ?? null;
  const needsSweep = event.state === 'completed' && pooledCents === null;
  const sweep = {
    partnerAccountId: event.partnerAccountId,
    minor: event.originalMinor,
    currency: event.originalCurrency,
    rail: event.rail,
    reportedState: event.state,
    reportedRevision: event.revision,
    dueAt: needsSweep ? (earlier?.dueAt ?? now) : null,
  };
  const value = await depositValueOf(tx, { ...sweep, pooledCents });
  const id = await moveDeposit(tx, { ...event, ...value }, { known, holder, account, now });
  await tx
    .insertInto('sweeps')
    .values({ id, ...sweep })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(sweep))
    .execute();
  if (earlier && !needsSweep) await closeChallenge(tx, id);
  return true;
}

export const findDeposit = (tx: Tx, partnerDepositId: string) =>
  tx
    .selectFrom('deposits')
    .selectAll()
    .where('partnerDepositId', '=', partnerDepositId)
    .executeTakeFirst();

/** Saves a deposit's state, posts any difference, and returns its id. Lock the account first. */
export async function moveDeposit(
  tx: Tx,
  event: Report,
  { known, holder, account, now }: Circumstances,
): Promise<string> {
  const id = known?.id ?? randomUUID();
  // We number the changes ourselves, because sweeps and operators make some of them.
  const revision = (known?.revision ?? 0) + 1;
  const row = firstRow(event, { ...holder, id });
  const creditedBefore = known?.creditedCents ?? null;
  const neverCredited = creditedBefore === null && event.state !== 'completed';
  const worthCents = event.state === 'completed' ? row.amountCents : 0;
  const cents = worthCents - (creditedBefore ?? 0);

  const posting = {
    key: `deposit:${id}:${revision}:${event.state}`,
    kind: 'deposit' as const,
    account,
    entries: { platform_cash: -cents },
  };
  if (neverCredited) await postTransactions(tx, now, [], [row]);
  else if (creditedBefore === null) await postTransactions(tx, now, [{ ...posting, rows: [row] }]);
  else if (cents !== 0)
    await postTransactions(tx, now, [{ ...posting, rows: [laterRow(row, cents)] }]);

  const latest = {
    revision,
    state: event.state,
    creditedCents: neverCredited ? null : worthCents,
    // The memo is fixed once the deposit is credited, because it is then on a statement.
    memo: creditedBefore === null ? event.memo : undefined,
    network: event.network,
    timeline: timelineWith(known?.timeline ?? [], event.state, now),
  };
  await tx
    .insertInto('deposits')
    .values({
      id,
      partnerDepositId: event.depositId,
      accountId: holder.accountId,
      reference: referenceOf(id),
      ...latest,
    })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(latest))
    .execute();

  await notify(tx, {
    about: 'deposit',
    id,
    ...holder,
    notices: noticesOf({ was: known?.state, is: event.state, cents, row }, now),
  });
  if (creditedBefore === null && cents > 0) await offerPaydayPlans(tx, account, { id, cents, now });
  return id;
}

/** The deposit's main Activity row. It stops changing once the deposit is first credited. */
function firstRow(event: Report, ids: { id: string; accountId: string; userId: string }): Row {
  const { rail, originalMinor, originalCurrency } = event;
  return {
    ...ids,
    refId: ids.id,
    type: 'receive',
    state: stateOfFirstRow[event.state],
    amountCents: event.amountCents,
    ...(originalCurrency !== 'USD' && { originalMinor, originalCurrency }),
    counterparty: event.sender,
    alsoKnownAs: [event.memo],
    rail,
  };
}

/** An extra Activity row that reverses a credited deposit, restores it, or corrects its amount. */
function laterRow(first: Row, amountCents: number): Row {
  const isWhole = Math.abs(amountCents) === first.amountCents;
  return {
    ...first,
    id: undefined,
    type: amountCents < 0 ? 'reversal' : 'receive',
    state: 'posted',
    amountCents,
    // So that a search for "held" finds a deposit that was held after it was credited.
    tags: first.state === 'held' ? ['state:held'] : [],
    ...(!isWhole && { originalMinor: null, originalCurrency: null }),
  };
}

function noticesOf(
  { was, is, cents, row }: { was?: DepositState; is: DepositState; cents: number; row: Row },
  at: Date,
): Notice[] {
  const told = { cents: Math.abs(cents) || row.amountCents, name: row.counterparty, at };
  if (cents > 0) return [{ kind: 'money_arrived', ...told }];
  if (is === 'held' ? was !== 'held' : is === 'pending' && cents < 0)
    return [{ kind: 'deposit_held', ...told }];
  return cents < 0 || (is === 'reversed' && was === 'held')
    ? [{ kind: 'deposit_reversed', ...told }]
    : [];
}
