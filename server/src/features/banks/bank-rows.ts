import {
  accountEndingReturns,
  bankLabelOf,
  corridors,
  noDestination,
  plusBusinessDays,
  PROOF_TRIES,
  refuse,
  type LinkedBank,
  type RecipientDetails,
} from '@family/core';
import { sql, type InferResult } from 'kysely';
import { lockAccount, type Locked } from '../../ledger/locks';
import { bankHolidaysOf } from '../../platform/bank-holidays';
import type { Database, Tx } from '../../platform/database';
import { dayOf } from '../../platform/days';
import type { Actor } from '../../services';
import { requireAccess } from '../membership/access';
import { ownerOf } from '../membership/members';
import { notify, type Notice } from '../notifications/notify';

/** ACH runs on the Federal Reserve's days, in Eastern time. */
export const bankingDayOf = (moment: Date) => dayOf(moment, corridors.USD.timeZone);

export const plusBankingDays = (moment: Date, days: number) =>
  plusBusinessDays(bankingDayOf(moment), days, bankHolidaysOf('US'));

export const bankRows = (db: Database) =>
  db
    .selectFrom('linkedBanks')
    .selectAll()
    .select(
      sql<boolean>`exists (
        select from deposits join bank_debits on deposit_id = deposits.id
        where deposits.account_id = linked_banks.account_id and bank_id = linked_banks.id
          and return_reason = any(${accountEndingReturns})
      )`.as('isEnded'),
    );

export type BankRow = InferResult<ReturnType<typeof bankRows>>[number];

/** Locks the account of one of the actor's own banks. */
export async function lockOwnBank(tx: Tx, actor: Actor, id: string): Promise<Locked<BankRow>> {
  const read = async () =>
    (await bankRows(tx).where('id', '=', id).where('state', '<>', 'removed').executeTakeFirst()) ??
    refuse('not_found');
  const account = await lockAccount(tx, (await read()).accountId);
  await requireAccess(tx, actor, account.id, 'manage');
  return { ...(await read()), account };
}

export const showBank = (row: BankRow): LinkedBank => ({
  ...row,
  ...row.destination,
  state: row.isEnded || row.state === 'removed' ? 'failed' : row.state,
  triesLeft: PROOF_TRIES - row.wrongCodes,
  codeExpectedOn: plusBankingDays(row.createdAt, 2),
});

/** A bank as the partner knows it: an account in the owner's legal name. */
export async function bankAtPartner(db: Database, { accountId, destination }: BankRow) {
  const owner = await ownerOf(db, accountId);
  const { legalName, country } = await db
    .selectFrom('users')
    .select(['legalName', 'country'])
    .where('id', '=', owner.id)
    .executeTakeFirstOrThrow();
  const bank: RecipientDetails = {
    ...noDestination,
    ...destination,
    name: legalName ?? '',
    nickname: null,
    country: country ?? 'US',
    currency: 'USD',
    payoutType: 'bank',
  };
  return { customerId: owner.customerId, bank };
}

export async function announceBank(tx: Tx, bank: BankRow, notice?: Notice): Promise<void> {
  const { id, accountId } = bank;
  const notices = notice ? [{ ...notice, name: bankLabelOf(showBank(bank)) }] : [];
  await notify(tx, { about: 'bank', id, userId: (await ownerOf(tx, accountId)).id, notices });
}
