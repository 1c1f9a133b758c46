import { refuse } from '@family/core';
import { sql } from 'kysely';
import { Readable } from 'node:stream';
import { isFamilyCash, UNITEMISED } from '../../ledger/cash-accounts';
import { runDaily, runSinceLast } from '../../platform/daily-tasks';
import type { Database } from '../../platform/database';
import { warnOf } from '../../platform/log';
import type { PartnerEvent } from '../../ports/partner-events';
import type { Period } from '../../ports/statements';
import type { Services } from '../../services';
import { applyFoundEvent } from '../partner-events/webhook-inbox';
import { convertNewDeposits } from '../receiving/advance-due-deposits';
import { cashDifferences, differences, type Difference } from './differences';
import { importStatement } from './import-statement';
import { bookReturnShortfalls } from './return-shortfalls';

// Reconciling with a partner has three steps:
// 1. Apply an event for everything that has changed there, in case its webhook was lost.
// 2. Match the partner's statements with the movements of cash that we have posted.
// 3. Ask about each movement that is still unmatched, and apply the answer.
// Whatever remains is a difference, for an operator.

/** Each run also reads as many idle accounts as active ones, and at least this many. */
const FEWEST_IDLE_ACCOUNTS = 25;
const STATEMENTS_AT_ONCE = 4;

export const reconcileBankIfDue = (services: Services, now: Date) =>
  runDaily(services, { task: 'bank_reconciliation', now }, (period) =>
    reconcileBank(services, period),
  );

export const reconcileIssuerIfDue = (services: Services, now: Date) =>
  runDaily(services, { task: 'issuer_reconciliation', now }, (period) =>
    reconcileIssuer(services, period),
  );

/** Reconciles with both partners, and returns the differences. Refuses if either does not answer. */
export async function reconcileNow(services: Services): Promise<Difference[]> {
  const { db, clock, log } = services;
  const now = clock.now();
  const run = (
    task: 'bank_reconciliation' | 'issuer_reconciliation',
    reconcile: typeof reconcileBank,
  ) =>
    runSinceLast(db, { task, now }, (period) => reconcile(services, period)).catch(
      warnOf(log, 'Could not reconcile', { task }),
    );
  const outcomes = await Promise.all([
    run('bank_reconciliation', reconcileBank),
    run('issuer_reconciliation', reconcileIssuer),
  ]);
  if (outcomes.includes(null)) refuse('partner_unavailable');
  return differences(db).execute();
}

async function reconcileBank(services: Services, period: Period): Promise<void> {
  const { db, payments, timeLimit } = services;
  const customerIds = new Set<string>();
  for await (const { customerId, event } of payments.listBankChanges(period, timeLimit)) {
    if (customerId) customerIds.add(customerId);
    if (event) await applyFoundEvent(services, event);
  }

  await convertNewDeposits(services);

  const importFor = ({ id, customerId }: { id: string; customerId: string | null }) =>
    importStatement(services, id, (request) =>
      payments.readBankStatement(customerId, request, timeLimit),
    );
  await importFor({ id: 'platform', customerId: null });
  await addToRotation(db, period.since);
  const families = await familiesToRead(db, [...customerIds]);
  await Readable.from(families).forEach(importFor, { concurrency: STATEMENTS_AT_ONCE });

  const unmatched = await cashDifferences(db)
    .where('unmatchedCash.cashAccount', '<>', 'issuer')
    .execute();
  await askAbout(services, unmatched, (reference) => payments.findPayment(reference, timeLimit()));
  await bookReturnShortfalls(services);
}

async function reconcileIssuer(services: Services, period: Period): Promise<void> {
  const { db, payments, timeLimit } = services;
  for await (const event of payments.listCardEvents(period, timeLimit))
    await applyFoundEvent(services, event);

  await importStatement(services, 'issuer', (request) =>
    payments.readIssuerStatement(request, timeLimit),
  );

  const unmatched = await cashDifferences(db)
    .where('unmatchedCash.cashAccount', '=', 'issuer')
    .execute();
  await askAbout(services, unmatched, (reference) => payments.findPurchase(reference, timeLimit()));
}

async function askAbout(
  services: Services,
  unmatched: { reference: string }[],
  find: (reference: string) => Promise<PartnerEvent | null>,
): Promise<void> {
  for (const { reference } of unmatched) {
    if (reference === UNITEMISED) continue;
    const event = await find(reference).catch(warnOf(services.log, 'No answer about a difference'));
    if (event) await applyFoundEvent(services, event);
  }
}

/** Gives each new account its turn to be read, even if it never has any activity. */
const addToRotation = (db: Database, since: Date) =>
  sql`
    insert into cash_statements (cash_account, tried_at)
    select id, created_at from accounts where created_at >= ${since} order by 1
    on conflict do nothing`.execute(db);

/** For a customer whom the partner has deleted. The cursor stays, because a payment can still be returned. */
const dropFromRotation = (db: Database, cashAccount: string) =>
  db
    .updateTable('cashStatements')
    .set({ triedAt: null })
    .where('cashAccount', '=', cashAccount)
    .execute();

/**
 * The families whose cash has moved, according to either side. A partner can also change a balance
 * without any transaction, so idle families are read in turn, starting with the least recently read.
 */
async function familiesToRead(db: Database, customerIds: string[]) {
  const families = db
    .selectFrom('accounts')
    .innerJoin('users', 'users.id', 'ownerId')
    .select(['accounts.id', 'customerId', 'customerClosed'])
    .where('customerId', 'is not', null);
  const withCashAccounts = (rows: { cashAccount: string }[]) => {
    const ids = rows.map(({ cashAccount }) => cashAccount).filter(isFamilyCash);
    return families.where('accounts.id', '=', sql<string>`any(${ids})`).execute();
  };
  const statements = db.selectFrom('cashStatements').select('cashAccount');

  const unfinished = await statements
    .where('failed', '=', true)
    .union(db.selectFrom('unmatchedCash').select('cashAccount'))
    .execute();
  const active = [
    ...(await withCashAccounts(unfinished)),
    ...(await families.where('customerId', '=', sql<string>`any(${customerIds})`).execute()),
  ];
  const chosen = new Map(active.map((family) => [family.id, family]));

  const inTurn = await statements
    .where('triedAt', 'is not', null)
    .orderBy('triedAt')
    .limit(Math.max(chosen.size, FEWEST_IDLE_ACCOUNTS))
    .execute();
  for (const family of await withCashAccounts(inTurn))
    if (family.customerClosed) await dropFromRotation(db, family.id);
    else chosen.set(family.id, family);
  return [...chosen.values()];
}
