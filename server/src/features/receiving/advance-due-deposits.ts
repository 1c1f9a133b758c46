import { fixedCentsOf } from '@family/core';
import type { Locked } from '../../ledger/locks';
import { post } from '../../ledger/post';
import type { Tx } from '../../platform/database';
import { backOff, forEachDue } from '../../platform/due-work';
import { warnOf } from '../../platform/log';
import { cleanPartnerEvent } from '../../platform/partner-text';
import { meaningOf } from '../../ports/partner-error';
import { canNeverMove } from '../../ports/payments';
import type { Services } from '../../services';
import { askToLogIn } from '../customers/partner-logins';
import { openChallenge } from '../partner-codes/open-challenges';
import { applyDepositEvent } from './apply-deposit-event';
import {
  awaitsConversion,
  depositById,
  depositRows,
  lockDeposit,
  newConversionId,
  nextPollAt,
  type DepositRow,
} from './deposit-rows';
import { moveDeposit } from './move-deposit';

/** Converts deposits that arrived in another currency, and polls the partner about open ones. */
export const advanceDueDeposits = (services: Services) =>
  forEachDue(services, 'deposits', async (id) => {
    const deposit = await depositById(services.db, id);
    await (awaitsConversion(deposit) ? convert(services, deposit) : poll(services, deposit));
  });

/** Converts the deposits that have just arrived, without waiting for the scheduler. */
export async function convertNewDeposits(services: Services): Promise<void> {
  const untried = await depositRows(services.db)
    .where('dueAt', 'is not', null)
    .where('attempts', '=', 0)
    .execute();
  for (const deposit of untried.filter(awaitsConversion)) await convert(services, deposit);
}

async function poll({ db, clock, log, payments, timeLimit }: Services, deposit: DepositRow) {
  const { id, partnerDepositId, reportedState } = deposit;
  const event = await payments
    .findPayment(partnerDepositId, timeLimit())
    .catch(warnOf(log, 'No answer about a deposit', { depositId: id }));
  if (event?.type === 'deposit.landed')
    await db.transaction().execute((tx) => applyDepositEvent(tx, clock, cleanPartnerEvent(event)));

  const attempts = deposit.attempts + 1;
  await db
    .updateTable('deposits')
    .set({ attempts, dueAt: nextPollAt(deposit, attempts, clock.now()) })
    // A change of state has already set the next due time.
    .where((eb) => eb.and({ id, reportedState }))
    .execute();
}

/** Starts the conversion, or gets its status. A retry after a timeout reuses the idempotency key. */
async function convert({ db, clock, log, payments, timeLimit }: Services, asked: DepositRow) {
  const { id, userId, customerId, minor, currency, conversionId: movementId } = asked;
  if (!movementId) throw new Error(`Deposit ${id} has no conversion id`);
  const status = await payments
    .convertDeposit({ movementId, customerId, minor, currency }, timeLimit())
    .catch(async (error: unknown) => {
      if (meaningOf(error).reason === 'not_authorized')
        await db.transaction().execute((tx) => askToLogIn(tx, userId, clock.now()));
      return warnOf(log, 'No answer about a conversion', { depositId: id })(error);
    });

  await db.transaction().execute(async (tx) => {
    const deposit = await lockDeposit(tx, asked);
    if (deposit.conversionId !== movementId || deposit.convertedCents !== null) return;
    if (status?.state === 'completed')
      return book(tx, deposit, { movementId, ...status }, clock.now());
    if (!awaitsConversion(deposit)) return;

    if (status?.state === 'challenged')
      await openChallenge(tx, clock, { id, about: 'deposit', userId, movementId });
    const attempts = deposit.attempts + 1;
    const isOver = canNeverMove(status);
    // Each retry texts the customer a code. If they ignored the last, wait until they ask for one.
    const askedForCode = await tx
      .selectFrom('challenges')
      .select('id')
      .where('id', '=', id)
      .executeTakeFirst();
    const unanswered = isOver && askedForCode && attempts > 1;
    await tx
      .updateTable('deposits')
      .set({
        attempts,
        conversionId: isOver ? newConversionId() : movementId,
        dueAt: unanswered ? null : backOff(clock.now(), attempts),
      })
      .where('id', '=', id)
      .execute();
  });
}

/**
 * Credits a euro or peso deposit with the dollars that it converted to. A USDC deposit was credited
 * in full earlier, so we bear any difference.
 */
async function book(
  tx: Tx,
  known: Locked<DepositRow>,
  {
    movementId,
    receivedCents,
    partnerTransactionId,
  }: { movementId: string; receivedCents: number; partnerTransactionId: string },
  now: Date,
): Promise<void> {
  const valueCents = fixedCentsOf(known.minor, known.currency) ?? receivedCents;
  await moveDeposit(tx, { ...known, convertedCents: receivedCents }, { known, now });
  await tx
    .updateTable('deposits')
    .set({ partnerConversionId: partnerTransactionId })
    .where('id', '=', known.id)
    .execute();
  await post(tx, now, [
    {
      kind: 'conversion',
      key: `conversion:${known.id}`,
      account: known.account,
      entries: {
        family_cash: -receivedCents,
        unconverted_deposits: valueCents,
        exchange: receivedCents - valueCents,
      },
      cashReference: movementId,
    },
  ]);
}
