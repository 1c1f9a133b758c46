import { randomUUID } from 'node:crypto';
import { refuse } from '@family/core';
import type { Database, Tx } from '../../platform/database';
import type { Clock } from '../../ports/clock';
import { answerCase, lockAndCheckAnswer, type CaseAnswer } from './answer-case';

// A large credit needs two operators: one proposes it, and another approves it. Until then the
// person sees neither the credit nor the answer that goes with it.

/** Replaces the case's earlier proposal. The id is new, so nobody approves what they have not seen. */
export async function proposeCredit(
  tx: Tx,
  clock: Clock,
  proposal: Required<CaseAnswer> & { proposedBy: string },
): Promise<string> {
  await lockAndCheckAnswer(tx, proposal);
  const row = { ...proposal, id: randomUUID(), proposedAt: clock.now() };
  await tx
    .insertInto('proposedCredits')
    .values(row)
    .onConflict((conflict) => conflict.column('caseId').doUpdateSet(row))
    .execute();
  return row.id;
}

export const readProposal = async (db: Database, id: string) =>
  (await db.selectFrom('proposedCredits').selectAll().where('id', '=', id).executeTakeFirst()) ??
  refuse('not_found');

/** Checks the credit again, since the payment may have been refunded meanwhile, and then gives it. */
export async function approveCredit(
  tx: Tx,
  clock: Clock,
  id: string,
  approvedBy: string,
): Promise<void> {
  const proposal = await readProposal(tx, id);
  if (proposal.proposedBy === approvedBy) refuse('needs_second_operator');
  await answerCase(tx, clock, proposal);
  await deleteProposal(tx, id);
}

export async function deleteProposal(tx: Tx, id: string): Promise<void> {
  const { numDeletedRows } = await tx
    .deleteFrom('proposedCredits')
    .where('id', '=', id)
    .executeTakeFirst();
  if (numDeletedRows === 0n) refuse('not_found');
}
