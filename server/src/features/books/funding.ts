import { postOnce } from '../../ledger/post';
import type { Posting } from '../../ledger/posting';
import { readTrialBalance } from '../../ledger/trial-balance';
import type { Tx } from '../../platform/database';
import { rejectCommand } from '../../platform/operator-mistake';
import type { Clock } from '../../ports/clock';
import { retryRefusedSettlements } from '../settlement/settle';
import { retryUnfundedTransfers } from '../transfers/advance-due-transfers';
import { coverageOf } from './reports';

// An operator moves this money at the bank, and then records it here.

export interface Funding {
  cents: number;
  /** The bank partner's id for the transaction. Recording it a second time is refused. */
  reference: string;
}

async function record(
  tx: Tx,
  clock: Clock,
  reference: string,
  posting: Pick<Posting, 'kind' | 'entries'>,
) {
  const key = `${posting.kind}:${reference}`;
  const isNew = await postOnce(tx, clock.now(), {
    ...posting,
    key,
    account: null,
    cashReference: reference,
  });
  if (!isNew) rejectCommand('Money with that reference has already been recorded.');
}

/** Records money that the company paid into the platform's account, and retries what lacked cash. */
export async function recordCapital(
  tx: Tx,
  clock: Clock,
  { cents, reference }: Funding,
): Promise<void> {
  await record(tx, clock, reference, {
    kind: 'capital',
    entries: { platform_cash: -cents, capital: cents },
  });
  await retryRefusedSettlements(tx, clock.now());
  await retryUnfundedTransfers(tx, clock.now());
}

/** Records money that was sent from the platform's account to the card issuer. */
export async function recordIssuerFunding(
  tx: Tx,
  clock: Clock,
  { cents, reference }: Funding,
): Promise<void> {
  await record(tx, clock, reference, {
    kind: 'issuer_funding',
    entries: { issuer_cash: -cents, platform_cash: cents },
  });
  if (coverageOf(await readTrialBalance(tx)).platformCents < 0)
    rejectCommand(
      "That is more than the platform's account holds. Check the amount, or record capital first.",
    );
}
