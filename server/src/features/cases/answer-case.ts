import { refuse } from '@family/core';
import { lockAccount } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import type { Clock } from '../../ports/clock';
import { notify } from '../notifications/notify';
import { credit, mostCreditCents } from './credits';
import { provisionalCentsOf, settleDispute } from './dispute-credits';
import { addMessage } from './open-case';
import { messagesOf } from './own-cases';

export interface CaseAnswer {
  caseId: string;
  answer: string;
  creditCents?: number;
}

/** Locks the case's account, and refuses a repeated answer or a credit that is not allowed. */
export async function lockAndCheckAnswer(
  tx: Tx,
  { caseId: id, answer, creditCents = 0 }: CaseAnswer,
) {
  const read = async () =>
    (await tx.selectFrom('cases').selectAll().where('id', '=', id).executeTakeFirst()) ??
    refuse('not_found');
  const account = await lockAccount(tx, (await read()).accountId);
  const locked = { ...(await read()), account };

  const last = (await messagesOf(tx, [id]).execute()).at(-1);
  if (last?.fromSupport && last.text === answer) refuse('case_answered');
  if (creditCents > 0) {
    const provisionalCents = await provisionalCentsOf(tx, id);
    if (locked.creditCents > provisionalCents) refuse('case_credited');
    const maxCents = (await mostCreditCents(tx, locked)) + provisionalCents;
    if (creditCents > maxCents) refuse({ code: 'credit_too_large', maxCents });
  }
  return locked;
}

/** Adds support's message and any credit to a case, and tells the person. */
export async function answerCase(tx: Tx, clock: Clock, given: CaseAnswer): Promise<void> {
  const { caseId: id, answer, creditCents = 0 } = given;
  const { userId, account } = await lockAndCheckAnswer(tx, given);
  const now = clock.now();

  await addMessage(tx, { caseId: id, fromSupport: true, text: answer, sentAt: now });
  await tx.updateTable('cases').set({ answeredAt: now }).where('id', '=', id).execute();
  // An earlier answer that still waits for approval must not arrive after this one.
  await tx.deleteFrom('proposedCredits').where('caseId', '=', id).execute();
  const addedCents = creditCents && creditCents - (await settleDispute(tx, id));
  if (addedCents) await credit(tx, { id, account }, addedCents, now);
  await notify(tx, { about: 'case', id, userId, notices: [{ kind: 'case_answered', at: now }] });
}
