import { refuse } from '@family/core';
import { postOnce } from '../../ledger/post';
import type { Posting } from '../../ledger/posting';
import type { Tx } from '../../platform/database';
import type { Clock } from '../../ports/clock';
import { retryRefusedSettlements } from '../settlement/settle';
import { retryUnfundedTransfers } from '../transfers/advance-due-transfers';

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
  const key = `funding:${reference}`;
  const isNew = await postOnce(tx, clock.now(), {
    ...posting,
    key,
    account: null,
    cashReference: reference,
  });
  if (!isNew) refuse('already_recorded');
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
export const recordIssuerFunding = (tx: Tx, clock: Clock, { cents, reference }: Funding) =>
  record(tx, clock, reference, {
    kind: 'issuer_funding',
    entries: { issuer_cash: -cents, platform_cash: cents },
  });
