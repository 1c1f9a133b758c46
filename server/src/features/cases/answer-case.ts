import { refuse } from '@family/core';
import { lockAccount } from '../../ledger/locks';
import { post } from '../../ledger/post';
import type { Tx } from '../../platform/database';
import type { Clock } from '../../ports/clock';
import { notify } from '../notifications/notify';

export interface CaseAnswer {
  caseId: string;
  answer: string;
  creditCents?: number;
}

/** A case is answered once, and so credited once. */
export async function answerCase(
  tx: Tx,
  clock: Clock,
  { caseId: id, answer, creditCents = 0 }: CaseAnswer,
): Promise<void> {
  const { userId, accountId } =
    (await tx.selectFrom('cases').selectAll().where('id', '=', id).executeTakeFirst()) ??
    refuse('not_found');
  await lockAccount(tx, accountId);
  const now = clock.now();
  const { numUpdatedRows } = await tx
    .updateTable('cases')
    .set({ answer, creditCents, answeredAt: now })
    .where('id', '=', id)
    .where('answeredAt', 'is', null)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) refuse('case_answered');

  if (creditCents > 0) {
    const credit = { accountId, userId, refId: id, counterparty: '', amountCents: creditCents };
    await post(tx, now, [
      {
        key: `case:${id}`,
        rows: [{ ...credit, type: 'reversal', rail: 'support', state: 'posted' }],
        books: { support_credits: -creditCents },
      },
    ]);
    await notify(tx, { about: 'deposit', id, userId, accountId });
  }
  await notify(tx, { about: 'case', id, userId, notices: [{ kind: 'case_answered', at: now }] });
}
