import { fixedCentsOf } from '@family/core';
import { lockAccount, type Locked } from '../../ledger/locks';
import { post } from '../../ledger/post';
import type { Database, Tx } from '../../platform/database';
import { backOff, forEachDue } from '../../platform/due-work';
import type { Clock } from '../../ports/clock';
import type { SweepStatus } from '../../ports/payments';
import type { Services } from '../../services';
import { closeChallenge, openChallenge } from '../partner-codes/open-challenges';
import { findDeposit, moveDeposit } from './apply-deposit-event';
import { depositValueOf, sweepRows, type SweepRow } from './sweep-rows';

/** Moves deposits from customers' accounts at the partner into our own, which funds all payouts. */
export const sweepDueDeposits = (services: Services, now: Date) =>
  forEachDue(services, { table: 'sweeps', now }, (id) => advance(services, id));

const sweepById = (db: Database, id: string) =>
  sweepRows(db).where('sweeps.id', '=', id).executeTakeFirstOrThrow();

const movementIdOf = ({ id, round }: SweepRow) => `sweep:${id}:${round}`;

const isOutstanding = ({ reportedState, pooledCents }: SweepRow) =>
  reportedState === 'completed' && pooledCents === null;

async function advance(services: Services, id: string): Promise<void> {
  const { db, clock } = services;
  const asked = await sweepById(db, id);
  const status = isOutstanding(asked) ? await askPartner(services, asked) : null;

  await db.transaction().execute(async (tx) => {
    const account = await lockAccount(tx, asked.accountId);
    const sweep = { ...(await sweepById(tx, id)), account };
    const overtaken = sweep.round !== asked.round || sweep.pooledCents !== null;
    const next = await follow(tx, clock, sweep, overtaken ? null : status);
    const attempts = sweep.attempts + 1;
    await tx
      .updateTable('sweeps')
      .set({
        attempts,
        dueAt: isOutstanding(sweep) ? backOff(clock.now(), attempts) : null,
        ...next,
      })
      .where('id', '=', id)
      .execute();
  });
}

/** Starts the sweep, or gets its status. A retry after a timeout reuses the idempotency key. */
function askPartner({ payments, timeLimit, log }: Services, sweep: SweepRow) {
  const { id, customerId, partnerAccountId, minor, currency } = sweep;
  const movementId = movementIdOf(sweep);
  return payments
    .sweepDeposit({ movementId, customerId, partnerAccountId, minor, currency }, timeLimit())
    .catch((error: unknown) => {
      log.warn({ err: error, depositId: id }, 'No answer about a sweep');
      return null;
    });
}

/** Applies the partner's status, and returns the changes to save on the sweep. */
async function follow(tx: Tx, clock: Clock, sweep: Locked<SweepRow>, status: SweepStatus | null) {
  const { id, userId, round, attempts } = sweep;
  if (!status) return {};
  if (status.state === 'challenged') {
    await openChallenge(tx, clock, {
      id,
      about: 'deposit',
      userId,
      movementId: movementIdOf(sweep),
    });
    return {};
  }
  if (status.state === 'failed') {
    // Each retry texts the customer a code. If they ignored the last, wait until they ask for one.
    const unanswered = status.reason === 'not_authorized' && attempts > 0;
    return { round: round + 1, ...(unanswered && { dueAt: null }) };
  }

  await closeChallenge(tx, id);
  if (status.state !== 'completed') return {};
  await book(tx, clock, sweep, status.pooledCents);
  return { pooledCents: status.pooledCents, dueAt: null };
}

/**
 * Credits a euro or peso deposit with the dollars that it converted to. A dollar or USDC deposit
 * was credited in full earlier, so we bear any difference.
 */
async function book(
  tx: Tx,
  clock: Clock,
  sweep: Locked<SweepRow>,
  pooledCents: number,
): Promise<void> {
  const promisedCents = fixedCentsOf(sweep.minor, sweep.currency);
  if (promisedCents === null) {
    const report = {
      ...sweep,
      ...(await depositValueOf(tx, { ...sweep, pooledCents })),
      depositId: sweep.partnerDepositId,
      originalMinor: sweep.minor,
      originalCurrency: sweep.currency,
    };
    await moveDeposit(tx, report, {
      known: await findDeposit(tx, sweep.partnerDepositId),
      holder: { accountId: sweep.accountId, userId: sweep.userId },
      account: sweep.account,
      now: clock.now(),
    });
  } else if (pooledCents !== promisedCents) {
    const exchange = pooledCents - promisedCents;
    const entries = { platform_cash: -exchange, exchange };
    await post(tx, clock.now(), [
      { kind: 'conversion', key: `sweep:${sweep.id}`, account: null, entries },
    ]);
  }
}
