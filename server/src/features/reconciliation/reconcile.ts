import { refuse } from '@family/core';
import { Readable } from 'node:stream';
import { UNITEMISED } from '../../ledger/cash-accounts';
import { runDaily, runSinceLast } from '../../platform/daily-tasks';
import { warnOf } from '../../platform/log';
import type { PartnerEvent } from '../../ports/partner-events';
import type { Period } from '../../ports/statements';
import type { Services } from '../../services';
import { applyFoundEvent } from '../partner-events/webhook-inbox';
import { convertNewDeposits } from '../receiving/advance-due-deposits';
import { cashDifferences, differences, type Difference } from './differences';
import {
  activeFamilies,
  addToRotation,
  dropFromRotation,
  nextInRotation,
} from './families-to-read';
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
  const active = await activeFamilies(db, [...customerIds]);
  const families = new Map(active.map((family) => [family.id, family]));
  for (const family of await nextInRotation(db, Math.max(active.length, FEWEST_IDLE_ACCOUNTS)))
    if (family.customerClosed) await dropFromRotation(db, family.id);
    else families.set(family.id, family);
  await Readable.from(families.values()).forEach(importFor, { concurrency: STATEMENTS_AT_ONCE });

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
