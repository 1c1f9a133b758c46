import { randomUUID } from 'node:crypto';
import { refuse } from '@family/core';
import type { Database, Tx } from '../../platform/database';
import type { Clock } from '../../ports/clock';
import { answerCase, lockAndCheckAnswer, type CaseAnswer } from './answer-case';

// A large credit needs two operators: one proposes it, and another approves it. Until then the
// person sees neither the credit nor the answer that goes with it.

/**
 * Answers a case at once, unless the credits for its payment would then exceed `limitCents`. In that
 * event it returns the id of a new proposal, which replaces any earlier one.
 */
export async function answerOrPropose(
  tx: Tx,
  clock: Clock,
  proposal: Required<CaseAnswer> & { proposedBy: string },
  limitCents: number,
): Promise<string | null> {
  const { refId } = await lockAndCheckAnswer(tx, proposal);
  const cases = await tx
    .selectFrom('cases')
    .select('creditCents')
    .where('refId', '=', refId)
    .execute();
  const totalCents = cases.reduce((cents, each) => cents + each.creditCents, proposal.creditCents);
  if (proposal.creditCents === 0 || totalCents <= limitCents) {
    await answerCase(tx, clock, proposal);
    return null;
  }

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
  await lockAndCheckAnswer(tx, proposal);
  // This refuses if the proposal was replaced while we waited for the lock.
  await deleteProposal(tx, id);
  await answerCase(tx, clock, proposal);
}

export async function deleteProposal(tx: Tx, id: string): Promise<void> {
  const { numDeletedRows } = await tx
    .deleteFrom('proposedCredits')
    .where('id', '=', id)
    .executeTakeFirst();
  if (numDeletedRows === 0n) refuse('not_found');
}
