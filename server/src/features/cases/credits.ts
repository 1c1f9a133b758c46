import { refuse } from '@family/core';
import { sql } from 'kysely';
import { lockAccount, type Locked } from '../../ledger/locks';
import type { Database, Tx } from '../../platform/database';
import type { Clock } from '../../ports/clock';
import { newRowId, postTransactions } from '../activity/post-transactions';
import { creditPurchase } from '../cards/purchases';
import { ownerOf } from '../membership/members';
import { notify } from '../notifications/notify';
import { creditTransfer } from '../transfers/postings';
import { noticesInOwnCurrency } from './credit-notices';

/** The largest credit for a case that is not about money leaving the account. */
const MAX_GOODWILL_CENTS = 100_00;

/** The net cost of a case's payment to its account, after refunds and earlier credits. */
const netCostCents = sql<number>`(
  select -coalesce(sum(moved.amount_cents), 0) from transactions as moved
  where moved.ref_id = cases.ref_id and posting_id is not null
)::bigint - (select sum(credit_cents) from cases as other where other.ref_id = cases.ref_id)::bigint`;

type LockedCase = Locked<{ id: string }>;

/** The most that support may credit: 0 for a refund, a pending payment or a move to or from a jar. */
export async function mostCreditCents(tx: Tx, { id: caseId }: LockedCase): Promise<number> {
  const { amountCents, cents, dueAt, state, type } = await tx
    .selectFrom('cases')
    .leftJoin('transfers', 'transfers.id', 'cases.refId')
    .leftJoin('transactions', 'transactions.id', 'transactionId')
    .select(['cases.amountCents', 'dueAt', 'transactions.state', 'type', netCostCents.as('cents')])
    .where('cases.id', '=', caseId)
    .executeTakeFirstOrThrow();
  if (dueAt || state === 'pending' || type === 'reversal' || type === 'jar') return 0;
  return amountCents !== null && amountCents < 0 ? Math.max(cents, 0) : MAX_GOODWILL_CENTS;
}

/** Cases that support credited, and whose payment was later refunded as well. */
export const doubleCredits = (db: Database) =>
  db
    .selectFrom('cases')
    .select([
      'id',
      'userId',
      'accountId',
      sql<number>`least(credit_cents, -(${netCostCents}))`.as('excessCents'),
    ])
    .where('creditCents', '>', sql.lit(0))
    .where('amountCents', '<', 0)
    .where(netCostCents, '<', 0)
    // A dispute takes back its own credit.
    .where(
      sql<boolean>`not exists (select from disputes where disputes.id = cases.id and credited_cents > 0)`,
    );

/** Adds to a case's credit, or with negative cents takes some back. */
export async function postCredit(
  tx: Tx,
  { id: caseId, account }: LockedCase,
  cents: number,
  now: Date,
) {
  const {
    accountId,
    refId,
    transactionId,
    counterparty,
    userId: opener,
  } = await tx
    .updateTable('cases')
    .set({ creditCents: sql`credit_cents + ${cents}` })
    .where('id', '=', caseId)
    .returningAll()
    .executeTakeFirstOrThrow();
  // The credit is recorded under the member who made the payment, whoever opened the case.
  const subject = await tx
    .selectFrom('transactions')
    .select(['userId', 'type', 'amountCents', 'originalMinor', 'originalCurrency'])
    .where('id', '=', transactionId)
    .executeTakeFirst();
  const userId = subject?.userId ?? opener;
  const spend = refId
    ? ((await creditPurchase(tx, account, refId, cents)) ??
      (await creditTransfer(tx, account, refId, cents)))
    : undefined;

  const id = newRowId();
  const row = {
    id,
    accountId,
    userId,
    refId: caseId,
    counterparty: '',
    alsoKnownAs: [counterparty],
    amountCents: cents,
    // A whole purchase is credited at the price that the merchant showed.
    ...(subject?.type === 'card' &&
      Math.abs(cents) === -subject.amountCents && {
        originalMinor: subject.originalMinor,
        originalCurrency: subject.originalCurrency,
      }),
  };
  await postTransactions(tx, now, [
    {
      kind: 'credit',
      account,
      key: `case:${caseId}:${id}`,
      rows: [{ ...row, type: 'reversal', rail: 'support', state: 'posted' }],
      entries: { credits_and_losses: -cents },
      spend,
    },
  ]);

  return { id, userId, opener, accountId, transactionId };
}

/** Posts support's credit, and notifies the payer and the owner. Whoever opened the case is notified of the answer instead. */
export async function credit(tx: Tx, which: LockedCase, cents: number, at: Date): Promise<void> {
  const { id, userId, opener, accountId, transactionId } = await postCredit(tx, which, cents, at);
  const people = new Set(
    [userId, (await ownerOf(tx, accountId)).id].filter((person) => person !== opener),
  );
  const kind = cents > 0 ? 'credit_given' : 'credit_withdrawn';
  const notices = await noticesInOwnCurrency(
    tx,
    { people, accountId, transactionId },
    { kind, cents: Math.abs(cents), at },
  );
  await notify(tx, { about: 'deposit', id, userId, accountId, notices });
}

export async function takeBackCredit(tx: Tx, clock: Clock, caseId: string): Promise<void> {
  const read = async () =>
    (await doubleCredits(tx).where('id', '=', caseId).executeTakeFirst()) ??
    refuse('not_in_that_state');
  const account = await lockAccount(tx, (await read()).accountId);
  const { excessCents: cents, ...which } = await read();
  await credit(tx, { id: caseId, account }, -cents, clock.now());
  await notify(tx, {
    about: 'case',
    id: caseId,
    userId: which.userId,
    notices: [{ kind: 'credit_taken_back', cents, at: clock.now() }],
  });
}
