import { refuse } from '@family/core';
import { lockAccount } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import type { Clock } from '../../ports/clock';
import { notify } from '../notifications/notify';
import { credit, mostCreditCents } from './credits';
import { addMessage } from './open-case';
import { messagesOf } from './own-cases';

export interface CaseAnswer {
  caseId: string;
  answer: string;
  creditCents?: number;
}

/** Adds support's message and any credit to a case. Refuses a repeat, or a second credit. */
export async function answerCase(
  tx: Tx,
  clock: Clock,
  { caseId: id, answer, creditCents = 0 }: CaseAnswer,
): Promise<void> {
  const read = async () =>
    (await tx.selectFrom('cases').selectAll().where('id', '=', id).executeTakeFirst()) ??
    refuse('not_found');
  await lockAccount(tx, (await read()).accountId);
  const { userId, creditCents: creditedBefore } = await read();
  const now = clock.now();

  const last = (await messagesOf(tx, [id]).execute()).at(-1);
  if (last?.fromSupport && last.text === answer) refuse('case_answered');
  if (creditCents > 0 && creditedBefore > 0) refuse('case_credited');
  await addMessage(tx, { caseId: id, fromSupport: true, text: answer, sentAt: now });
  await tx.updateTable('cases').set({ answeredAt: now }).where('id', '=', id).execute();

  if (creditCents > 0) {
    const maxCents = await mostCreditCents(tx, id);
    if (creditCents > maxCents) refuse({ code: 'credit_too_large', maxCents });
    await credit(tx, id, creditCents, now);
  }
  await notify(tx, { about: 'case', id, userId, notices: [{ kind: 'case_answered', at: now }] });
}
