import { fixedCentsOf, sourceCentsFor, type DepositState } from '@family/core';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Locked } from '../../ledger/locks';
import { post } from '../../ledger/post';
import type { Database, Tx } from '../../platform/database';
import { enqueue } from '../../platform/jobs';
import { timelineWith } from '../../platform/timeline';
import type { DepositEvent } from '../../ports/partner-events';
import { postTransactions, type Row } from '../activity/post-transactions';
import { referenceOf } from '../activity/reference';
import { openUnauthorizedDebitCase } from '../cases/open-case';
import { usesPartnerCodes } from '../customers/partner-logins';
import { notify, type Notice } from '../notifications/notify';
import { closeChallenge } from '../partner-codes/open-challenges';
import { wakePlansAfterDeposit } from '../plans/advance-due-plans';
import { awaitsConversion, newConversionId, nextPollAt, type DepositRow } from './deposit-rows';

/** What is known about a deposit, from the partner's newest report and from its conversion. */
type Facts = Locked<
  Pick<
    DepositRow,
    | 'partnerDepositId'
    | 'userId'
    | 'rail'
    | 'minor'
    | 'currency'
    | 'sender'
    | 'memo'
    | 'network'
    | 'transactionHash'
    | 'needs'
    | 'partnerTransactionId'
    | 'returnReason'
    | 'reportedState'
    | 'reportedRevision'
    | 'landedCents'
    | 'convertedCents'
  > &
    Pick<DepositEvent, 'conversionRefused'>
>;

const stateOfFirstRow = {
  pending: 'pending',
  held: 'held',
  completed: 'posted',
  reversed: 'declined',
} as const;

/** Saves a deposit's new facts, posts any difference, and schedules its next step. Returns its id. */
export async function moveDeposit(
  tx: Tx,
  facts: Facts,
  { known, now }: { known?: DepositRow; now: Date },
): Promise<string> {
  const { account, userId, partnerDepositId, rail, minor, currency, network } = facts;
  const { reportedState, reportedRevision, landedCents, convertedCents } = facts;
  const id = known?.id ?? randomUUID();
  // We number the changes ourselves, because conversions and operators make some of them.
  const revision = (known?.revision ?? 0) + 1;
  const { state, amountCents } = await valueOf(tx, facts, known);
  const row = firstRow(facts, { id, state: stateOfFirstRow[state], amountCents });

  const creditedBefore = known?.creditedCents ?? null;
  const neverCredited = creditedBefore === null && state !== 'completed';
  const worthCents = state === 'completed' ? amountCents : 0;
  const cents = worthCents - (creditedBefore ?? 0);
  const latest = {
    revision,
    state,
    rail,
    minor,
    currency,
    reportedState,
    reportedRevision,
    landedCents,
    convertedCents,
    creditedCents: neverCredited ? null : worthCents,
    // The memo is fixed once the deposit is credited, because it is then on a statement.
    memo: creditedBefore === null ? (facts.memo ?? undefined) : undefined,
    network: network ?? undefined,
    transactionHash: facts.transactionHash ?? undefined,
    needs: state === 'held' ? facts.needs : null,
    partnerTransactionId: facts.partnerTransactionId ?? undefined,
    returnReason:
      state === 'reversed' && rail === 'bank_debit' ? (facts.returnReason ?? 'other') : null,
    timeline: timelineWith(known?.timeline ?? [], state, now),
    ...nextStepOf(facts, known, now),
  };

  const posting = {
    kind: 'deposit',
    key: `deposit:${id}:${revision}:${state}`,
    account,
    entries: entriesBetween(known, latest),
    cashReference: partnerDepositId,
  } as const;
  if (neverCredited) await postTransactions(tx, now, [], [row]);
  else if (creditedBefore === null) await postTransactions(tx, now, [{ ...posting, rows: [row] }]);
  else if (cents !== 0)
    await postTransactions(tx, now, [{ ...posting, rows: [laterRow(row, cents)] }]);
  else if (posting.entries.family_cash !== 0) await post(tx, now, [posting]);

  await tx
    .insertInto('deposits')
    .values({ id, partnerDepositId, accountId: account.id, reference: referenceOf(id), ...latest })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(latest))
    .execute();
  if (known?.conversionId && !awaitsConversion(facts)) await closeChallenge(tx, id);
  if (cents > 0) await enqueue(tx, 'mailDepositReceipt', { id, revision, cents });
  const isNewNeed = latest.needs !== null && latest.needs !== known?.needs;
  const { returnReason } = latest;
  const notices = noticesOf(
    { was: known?.state, is: state, cents, row, isNewNeed, returnReason },
    now,
  );
  await notify(tx, { about: 'deposit', id, accountId: account.id, userId, notices });
  if (returnReason === 'unauthorized' && known?.returnReason !== returnReason)
    await openUnauthorizedDebitCase(tx, { ...row, id }, now);
  // Moving one's own money is not a payday.
  if (creditedBefore === null && cents > 0)
    await wakePlansAfterDeposit(tx, account, { id, cents, mayBePay: rail !== 'bank_debit', now });
  return id;
}

/** A deposit's state and dollar amount. Euros and pesos are an estimate until converted. */
async function valueOf(
  db: Database,
  facts: Facts,
  known?: DepositRow,
): Promise<{ state: DepositState; amountCents: number }> {
  const { reportedState: state, minor, currency } = facts;
  const amountCents = fixedCentsOf(minor, currency) ?? facts.landedCents ?? facts.convertedCents;
  if (amountCents !== null) {
    // We credit USDC ahead of converting it, unless the partner or the owner could stop the conversion.
    const mustWait =
      awaitsConversion(facts) &&
      known?.state !== 'completed' &&
      (facts.conversionRefused || (await usesPartnerCodes(db, facts.userId)));
    return { state: mustWait ? 'pending' : state, amountCents };
  }

  const recent = await db
    .selectFrom('recentRates')
    .select('rate')
    .where(sql`id::text`, '=', currency)
    .executeTakeFirst();
  return {
    state: state === 'completed' ? 'pending' : state,
    amountCents: recent?.rate ? sourceCentsFor(minor, { currency, rate: recent.rate }) : 0,
  };
}

type Credited = Pick<DepositRow, 'state' | 'creditedCents' | 'landedCents'>;

/** The entries that balance all that a deposit has added to the spendable balance. */
function entriesOf(deposit?: Credited) {
  const { creditedCents, landedCents } =
    deposit?.state === 'completed' ? deposit : { creditedCents: 0, landedCents: 0 };
  const cents = creditedCents ?? 0;
  return landedCents === null
    ? { family_cash: 0, unconverted_deposits: -cents, exchange: 0 }
    : { family_cash: -landedCents, unconverted_deposits: 0, exchange: landedCents - cents };
}

function entriesBetween(before: Credited | undefined, after: Credited) {
  const [was, is] = [entriesOf(before), entriesOf(after)];
  return {
    family_cash: is.family_cash - was.family_cash,
    unconverted_deposits: is.unconverted_deposits - was.unconverted_deposits,
    exchange: is.exchange - was.exchange,
  };
}

/** A deposit is converted at once. One that the partner has not finished with is polled. */
function nextStepOf(facts: Facts, known: DepositRow | undefined, now: Date) {
  if (
    known?.reportedState === facts.reportedState &&
    awaitsConversion(known) === awaitsConversion(facts)
  )
    return {};
  if (awaitsConversion(facts))
    return {
      attempts: 0,
      needsReview: false,
      dueAt: now,
      conversionId: known?.conversionId ?? newConversionId(),
    };

  const wasConverting = known !== undefined && awaitsConversion(known) && known.attempts > 0;
  return {
    attempts: 0,
    // The partner takes a reversal from the account in the deposit's currency, which is then short.
    needsReview:
      facts.reportedState === 'reversed' && (wasConverting || facts.convertedCents !== null),
    dueAt: nextPollAt(facts, 1, now),
  };
}

/** The deposit's main Activity row. It stops changing once the deposit is first credited. */
function firstRow(facts: Facts, own: Pick<Row, 'state' | 'amountCents'> & { id: string }): Row {
  const { account, userId, rail, minor, currency } = facts;
  return {
    ...own,
    accountId: account.id,
    userId,
    refId: own.id,
    type: 'receive',
    ...(currency !== 'USD' && { originalMinor: minor, originalCurrency: currency }),
    counterparty: facts.sender,
    alsoKnownAs: [facts.memo],
    tags: facts.returnReason === 'cancelled' ? ['state:cancelled'] : [],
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
  {
    was,
    is,
    cents,
    row,
    isNewNeed,
    returnReason,
  }: Pick<Facts, 'returnReason'> & {
    isNewNeed: boolean;
    was?: DepositState;
    is: DepositState;
    cents: number;
    row: Row;
  },
  at: Date,
): Notice[] {
  const told = { cents: Math.abs(cents) || row.amountCents, name: row.counterparty, at };
  if (cents > 0) return [{ kind: 'money_arrived', ...told }];
  if (returnReason)
    return was === is || returnReason === 'cancelled' ? [] : [{ kind: 'debit_returned', ...told }];
  if (isNewNeed) return [{ kind: 'deposit_needs_answer', ...told }];
  if (is === 'held' ? was !== 'held' : is === 'pending' && cents < 0)
    return [{ kind: 'deposit_held', ...told }];
  return cents < 0 || (is === 'reversed' && was === 'held')
    ? [{ kind: 'deposit_reversed', ...told }]
    : [];
}
