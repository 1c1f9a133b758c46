import { refuse } from '@family/core';
import { lockAccount } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import type { Clock } from '../../ports/clock';
import { notify } from '../notifications/notify';
import { credit, mostCreditCents } from './credits';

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
    .set({ answer, answeredAt: now })
    .where('id', '=', id)
    .where('answeredAt', 'is', null)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) refuse('case_answered');

  if (creditCents > 0) {
    const maxCents = await mostCreditCents(tx, id);
    if (creditCents > maxCents) refuse({ code: 'credit_too_large', maxCents });
    await credit(tx, { id, userId, accountId }, creditCents, now);
  }
  await notify(tx, { about: 'case', id, userId, notices: [{ kind: 'case_answered', at: now }] });
}
