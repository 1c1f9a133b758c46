import { PROOF_CENTS } from '@family/core';
import { addDays, addHours } from 'date-fns';
import { lockAccount, type Locked } from '../../ledger/locks';
import { post } from '../../ledger/post';
import type { Secrets } from '../../platform/cipher';
import type { Database, Tx } from '../../platform/database';
import { backOff, forEachDue } from '../../platform/due-work';
import { warnOf } from '../../platform/log';
import { keyedHash } from '../../platform/secrets';
import type { PayoutStatus } from '../../ports/payments';
import type { Services } from '../../services';
import { announceBank, bankAtPartner, bankRows, type BankRow } from './bank-rows';

/** A bank returns a payment to an account that does not exist within two banking days. */
const DAYS_TO_WATCH = 8;

/** The code is derived from the bank's id with our current secret, so it is never stored. */
export const proofCodeOf = (
  { settings }: Services,
  bankId: string,
  { secret }: Secrets = settings,
) => String(keyedHash(secret)('bank-proof', bankId).readUIntBE(0, 6) % 1_000_000).padStart(6, '0');

const movementIdOf = ({ id, lapsedProofs }: BankRow) =>
  ['proof', id, lapsedProofs].filter(Boolean).join(':');

/** Pays each new bank its $1.00, and watches for that payment coming back. */
export const payDueProofs = (services: Services) =>
  forEachDue(services, 'linkedBanks', async (id) => {
    const { db, clock, log, payments, timeLimit } = services;
    const read = (from: Database) => bankRows(from).where('id', '=', id).executeTakeFirstOrThrow();
    const asked = await read(db);
    const payment = {
      ...(await bankAtPartner(db, asked)),
      movementId: movementIdOf(asked),
      mayStart: asked.state !== 'removed',
      cents: PROOF_CENTS,
    };
    const status = await payments
      .payFromPlatform({ ...payment, description: `CODE${proofCodeOf(services, id)}` }, timeLimit())
      .catch(warnOf(log, "No answer about a bank's proof", { bankId: id }));

    await db.transaction().execute(async (tx) => {
      const account = await lockAccount(tx, asked.accountId);
      await record(tx, { ...(await read(tx)), account }, status, clock.now());
    });
  });

async function record(
  tx: Tx,
  bank: Locked<BankRow>,
  status: PayoutStatus | null,
  now: Date,
): Promise<void> {
  const { id, account, proofCostCents: bookedCents } = bank;
  const isPaid = status?.state === 'pending' || status?.state === 'completed';
  const hasFailed = status?.state === 'failed' || status?.state === 'returned';
  const costCents = hasFailed
    ? 0
    : (bookedCents ?? (isPaid ? (status.costCents ?? PROOF_CENTS) : null));

  const cents = (costCents ?? 0) - (bookedCents ?? 0);
  if (cents !== 0)
    await post(tx, now, [
      {
        kind: 'bank_proof',
        key: `${movementIdOf(bank)}:${cents > 0 ? 'paid' : 'returned'}`,
        account,
        entries: { platform_cash: cents, credits_and_losses: -cents },
        cashReference: movementIdOf(bank),
      },
    ]);

  const attempts = bank.attempts + 1;
  // A payment that lapsed on our side says nothing about the bank, so it is made again.
  const hasLapsed =
    hasFailed &&
    bank.state === 'proving' &&
    (status.reason === 'not_started' || status.reason === 'our_fault');
  const isOver =
    (hasFailed && !hasLapsed) ||
    (status?.state === 'completed' && now > addDays(bank.createdAt, DAYS_TO_WATCH));
  const next = isPaid ? addHours(now, 6) : backOff(now, attempts);
  const failsProof = hasFailed && !hasLapsed && bank.state === 'proving';
  await tx
    .updateTable('linkedBanks')
    .set({
      proofCostCents: hasLapsed ? null : costCents,
      lapsedProofs: bank.lapsedProofs + Number(hasLapsed),
      attempts,
      dueAt: isOver ? null : next,
      state: failsProof ? 'failed' : bank.state,
    })
    .where('id', '=', id)
    .execute();
  if (failsProof) await announceBank(tx, bank, { kind: 'bank_failed', at: now });
}
