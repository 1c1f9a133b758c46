import { createHash, randomUUID } from 'node:crypto';
import {
  fixedCentsOf,
  plusBusinessDays,
  sourceCentsFor,
  type Currency,
  type DebitReturnReason,
  type DepositNeed,
  type DepositRail,
  type DepositState,
} from '@family/core';
import { bundledRateTable, type DepositEvent } from '@family/server';
import { addSeconds } from 'date-fns';
import { lockCash, moveCash } from './cash';
import type { Store } from './store';
import type { Surroundings } from './surroundings';
import { emit } from './webhooks';

const CONFIRMATION_SECONDS = 8;

const currencyOf = {
  ach: 'USD',
  wire: 'USD',
  sepa: 'EUR',
  spei: 'MXN',
  usdc: 'USDC',
  bank_debit: 'USD',
} as const;

export interface Payment {
  rail: DepositRail;
  /** In the rail's own currency. */
  amountMinor: number;
  sender?: string;
  memo?: string;
  /** A `pending` one confirms by itself. A `held` USDC payment came by the wrong network. */
  state?: DepositState;
  /** What a `held` payment waits for, if it is something that the customer can give. */
  needs?: DepositNeed;
  /** The same id again is the same payment again. */
  eventId?: string;
}

/** Someone pays a customer. Returns the partner's id for the deposit. */
export async function payIn(
  outside: Surroundings,
  customerId: string,
  payment: Payment,
): Promise<string> {
  const {
    rail,
    amountMinor,
    memo,
    sender = 'Sample Payer',
    state = 'completed',
    eventId = randomUUID(),
  } = payment;
  const event: DepositEvent = {
    type: 'deposit.landed',
    depositId: `deposit-${eventId}`,
    revision: 1,
    customerId,
    state,
    rail,
    originalMinor: amountMinor,
    originalCurrency: currencyOf[rail],
    partnerAccountId: `${rail}-${customerId}`,
    sender,
    memo,
    ...(rail === 'usdc' && {
      network: state === 'held' && !payment.needs ? 'Tron' : 'Base',
      needs: payment.needs,
      transactionHash: `0x${createHash('sha256').update(eventId).digest('hex')}`,
      convertedCents: dollarsFor(amountMinor, 'USDC'),
    }),
  };
  await report(outside, event, eventId);
  return event.depositId;
}

export const depositById = async ({ store }: Surroundings, id: string) =>
  (
    await store
      .selectFrom('outside.deposits')
      .select('event')
      .where('id', '=', id)
      .executeTakeFirstOrThrow()
  ).event;

export async function changeDeposit(
  outside: Surroundings,
  id: string,
  state: DepositState,
  returnReason?: DebitReturnReason,
): Promise<void> {
  const event = await depositById(outside, id);
  await report(outside, { ...event, state, returnReason, revision: event.revision + 1 });
}

export async function confirmDueDeposits(outside: Surroundings): Promise<void> {
  const due = await outside.store
    .selectFrom('outside.deposits')
    .select('id')
    .where('dueAt', '<=', outside.clock.now())
    .execute();
  for (const { id } of due) await changeDeposit(outside, id, 'completed');
}

/** A bank debit is held for two business days. Anything else that is pending confirms in seconds. */
const releaseOf = ({ rail }: DepositEvent, at: Date) =>
  rail === 'bank_debit'
    ? new Date(`${plusBusinessDays(at.toISOString().slice(0, 10), 2, () => false)}T22:00Z`)
    : addSeconds(at, CONFIRMATION_SECONDS);

export function report({ store, clock }: Surroundings, event: DepositEvent, eventId?: string) {
  const changedAt = clock.now();
  const dueAt = event.state === 'pending' ? releaseOf(event, changedAt) : null;
  return store.transaction().execute(async (tx) => {
    await recordDeposit(tx, { event, changedAt, dueAt });
    await emit(tx, 'payments', event, eventId);
  });
}

/** What a deposit has put into the customer's dollar account. */
const landedCents = ({
  state,
  originalCurrency,
  originalMinor,
  convertedCents = 0,
}: DepositEvent) =>
  Number(state === 'completed') * (originalCurrency === 'USD' ? originalMinor : convertedCents);

/** Saves a deposit's new state and moves its cash, without sending a webhook. */
export async function recordDeposit(
  tx: Store,
  row: { event: DepositEvent; changedAt: Date; dueAt?: Date | null },
): Promise<void> {
  const { depositId: id, customerId: account, revision } = row.event;
  const heldCents = await lockCash(tx, account);
  const before = await tx
    .selectFrom('outside.deposits')
    .select('event')
    .where('id', '=', id)
    .executeTakeFirst();
  if (before && before.event.revision >= revision) return;

  await tx
    .insertInto('outside.deposits')
    .values({ id, ...row })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  const cents = landedCents(row.event) - (before ? landedCents(before.event) : 0);
  // A returned bank debit takes the account no lower than zero.
  const leastCents = row.event.rail === 'bank_debit' ? -Math.max(heldCents, 0) : -Infinity;
  await moveCash(tx, { account, reference: id, cents: Math.max(cents, leastCents) });
}

export function dollarsFor(minor: number, currency: Currency): number {
  if (currency === 'EUR' || currency === 'MXN')
    return sourceCentsFor(minor, { currency, rate: bundledRateTable[currency] });
  return fixedCentsOf(minor, currency) ?? 0;
}
