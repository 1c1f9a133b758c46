import { sql } from 'kysely';
import type { Tx } from '../platform/database';
import { prepared } from '../platform/prepared';
import type { LedgerAccount } from '../platform/tables';
import { ledgerAccounts } from './chart';
import type { Posting } from './posting';

// A cash account is one that a partner keeps for us. It is named `platform` or `issuer`, or by a
// family account's id. Each movement that we post to one is listed in `unmatched_cash`, until
// reconciliation finds the same movement on the partner's statement.

/** The reference for movements that have no line on a statement, and show only in its balance. */
export const UNITEMISED = 'unitemised';

const sharedCashAccounts: Partial<Record<LedgerAccount, string>> = {
  platform_cash: 'platform',
  // The issuer's balance falls as soon as a purchase clears, so it equals these two together.
  issuer_cash: 'issuer',
  owed_to_issuer: 'issuer',
};

export const isFamilyCash = (cashAccount: string) =>
  cashAccount !== 'platform' && cashAccount !== 'issuer';

function cashMovementsOf({ account, entries, cashReference = UNITEMISED }: Posting) {
  return ledgerAccounts.flatMap((name) => {
    const cashAccount = name === 'family_cash' ? account?.id : sharedCashAccounts[name];
    const cents = entries[name];
    if (!cashAccount || !cents) return [];
    // The issuer's statement has lines only for purchases.
    const reference = name === 'issuer_cash' ? UNITEMISED : cashReference;
    return { cashAccount, reference, cents: -cents };
  });
}

export async function listForMatching(tx: Tx, at: Date, postings: Posting[]): Promise<void> {
  const movements = postings.flatMap(cashMovementsOf);
  if (movements.length === 0) return;
  await sql`
      insert into unmatched_cash (cash_account, reference, ours_cents, posted_at, since)
      select "cashAccount", reference, sum(cents), ${at}::timestamptz, ${at}::timestamptz
      from json_to_recordset(${JSON.stringify(movements)}) as ("cashAccount" text, reference text, cents bigint)
      group by 1, 2 having sum(cents) <> 0 order by 1, 2
      on conflict (cash_account, reference) do update set
        ours_cents = unmatched_cash.ours_cents + excluded.ours_cents, posted_at = excluded.posted_at ${prepared}`.execute(
    tx,
  );
}
