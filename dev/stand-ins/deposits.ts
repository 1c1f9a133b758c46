import { randomUUID } from 'node:crypto';
import {
  fixedCentsOf,
  sourceCentsFor,
  type Currency,
  type DepositRail,
  type DepositState,
} from '@family/core';
import { bundledRateTable, type DepositEvent } from '@family/server';
import { addSeconds } from 'date-fns';
import type { Surroundings } from './surroundings';
import { emit } from './webhooks';

const CONFIRMATION_SECONDS = 8;

const currencyOf = { ach: 'USD', wire: 'USD', sepa: 'EUR', spei: 'MXN', usdc: 'USDC' } as const;

export interface Payment {
  rail: DepositRail;
  /** In the rail's own currency. */
  amountMinor: number;
  sender?: string;
  memo?: string;
  /** A `pending` one confirms by itself. A `held` USDC payment came by the wrong network. */
  state?: DepositState;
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
    ...(rail === 'usdc' && { network: state === 'held' ? 'Tron' : 'Base' }),
  };
  await report(outside, event, eventId);
  return event.depositId;
}

export async function changeDeposit(
  outside: Surroundings,
  id: string,
  state: DepositState,
): Promise<void> {
  const { event } = await outside.store
    .selectFrom('outside.deposits')
    .select('event')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  await report(outside, { ...event, state, revision: event.revision + 1 });
}

export async function confirmDueDeposits(outside: Surroundings): Promise<void> {
  const due = await outside.store
    .selectFrom('outside.deposits')
    .select('id')
    .where('dueAt', '<=', outside.clock.now())
    .execute();
  for (const { id } of due) await changeDeposit(outside, id, 'completed');
}

function report({ store, clock }: Surroundings, event: DepositEvent, eventId?: string) {
  const dueAt = event.state === 'pending' ? addSeconds(clock.now(), CONFIRMATION_SECONDS) : null;
  return store.transaction().execute(async (tx) => {
    await tx
      .insertInto('outside.deposits')
      .values({ id: event.depositId, event, dueAt })
      .onConflict((conflict) =>
        event.revision === 1
          ? conflict.doNothing()
          : conflict.column('id').doUpdateSet({ event, dueAt }),
      )
      .execute();
    await emit(tx, 'payments', event, eventId);
  });
}

export function dollarsFor(minor: number, currency: Currency): number {
  if (currency === 'EUR' || currency === 'MXN')
    return sourceCentsFor(minor, bundledRateTable[currency]);
  return fixedCentsOf(minor, currency) ?? 0;
}
