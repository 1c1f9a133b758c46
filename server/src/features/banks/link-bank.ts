import {
  destinationKey,
  MAX_BANKS_A_YEAR,
  PROOF_TRIES,
  refuse,
  type BankFields,
  type LinkedBanks,
} from '@family/core';
import { subYears } from 'date-fns';
import { lockAccount, lockUser } from '../../ledger/locks';
import { fallbackOf } from '../../platform/cipher';
import type { Actor, Services } from '../../services';
import { refuseIfDeletionRequested } from '../membership/deletion-requests';
import { announceBank, bankRows, lockOwnBank, showBank } from './bank-rows';
import { readDebitContext, withLimit } from './debit-context';
import { cancelUnsentDebits } from './dispatch-debits';
import { proofCodeOf } from './pay-proofs';

/** Saves a bank, whose proof is then paid by a scheduled task. A repeat returns the bank that was saved. */
export function linkBank(
  { db, clock }: Services,
  actor: Actor,
  fields: BankFields & { accountId: string },
) {
  const { accountId, name, routingNumber, accountNumber, accountType } = fields;
  const destination = { routingNumber, accountNumber, accountType };

  return db.transaction().execute(async (tx) => {
    await lockUser(tx, actor.userId);
    await lockAccount(tx, accountId);
    const now = clock.now();
    const { status, isStopped } = await readDebitContext(tx, actor, { accountId, now });
    if (status !== 'active') refuse('account_frozen');
    if (isStopped) refuse('debits_stopped');
    await refuseIfDeletionRequested(tx, actor.userId);

    const known = await bankRows(tx).where('accountId', '=', accountId).execute();
    const same = known
      .map(showBank)
      .find(
        (bank) => bank.state !== 'failed' && destinationKey(bank) === destinationKey(destination),
      );
    if (same) return same;
    if (known.filter(({ createdAt }) => createdAt > subYears(now, 1)).length >= MAX_BANKS_A_YEAR)
      refuse({ code: 'too_many_banks', most: MAX_BANKS_A_YEAR });

    const saved = await tx
      .insertInto('linkedBanks')
      .values({ accountId, name, destination, state: 'proving', dueAt: now, createdAt: now })
      .returningAll()
      .executeTakeFirstOrThrow();
    const bank = { ...saved, isEnded: false };
    await announceBank(tx, bank, { kind: 'bank_added', at: now });
    return showBank(bank);
  });
}

export async function proveBank(
  services: Services,
  actor: Actor,
  { id, code }: { id: string; code: string },
) {
  // The refusal is thrown after the commit, or it would roll back the count of wrong codes.
  const bank = await services.db.transaction().execute(async (tx) => {
    const known = await lockOwnBank(tx, actor, id);
    if (known.state !== 'proving') return showBank(known);

    const isRight =
      code === proofCodeOf(services, id) ||
      code === proofCodeOf(services, id, fallbackOf(services.settings));
    const wrongCodes = known.wrongCodes + Number(!isRight);
    const unproved = wrongCodes < PROOF_TRIES ? 'proving' : 'failed';
    const outcome = { wrongCodes, state: isRight ? 'proved' : unproved } as const;
    await tx.updateTable('linkedBanks').set(outcome).where('id', '=', id).execute();
    await announceBank(tx, known);
    return showBank({ ...known, ...outcome });
  });
  return bank.state === 'proved'
    ? bank
    : refuse({ code: 'bank_code_wrong', triesLeft: bank.state === 'failed' ? 0 : bank.triesLeft });
}

export function removeBank({ db, clock }: Services, actor: Actor, { id }: { id: string }) {
  return db.transaction().execute(async (tx) => {
    const bank = await lockOwnBank(tx, actor, id);
    await tx.updateTable('linkedBanks').set({ state: 'removed' }).where('id', '=', id).execute();
    await cancelUnsentDebits(tx, { bankId: id }, clock.now());
    await announceBank(tx, bank);
  });
}

export async function listBanks(
  services: Services,
  actor: Actor,
  { accountId }: { accountId: string },
): Promise<LinkedBanks> {
  const { db, clock, settings } = services;
  const context = await readDebitContext(db, actor, { accountId, now: clock.now() });
  const rows = await bankRows(db)
    .where('accountId', '=', accountId)
    .where('state', '<>', 'removed')
    .orderBy('createdAt')
    .execute();
  return { ...withLimit(context, settings), items: rows.map(showBank) };
}
