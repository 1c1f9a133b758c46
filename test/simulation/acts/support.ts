import { answerCase } from '@family/server';
import { apiOf } from './people';

/** Support answers a question with a goodwill credit. */
export async function giveCredit(run) {
  const { db, clock } = run.world.services;
  const account = run.chance.oneOf(run.open);
  const { cases } = await apiOf(run, account.members[0]);
  const { id } = await cases.open({
    accountId: account.id,
    kind: 'other',
    message: `Question ${run.steps}`,
  });
  const creditCents = run.chance.between(1, 100_00);
  await db
    .transaction()
    .execute((tx) => answerCase(tx, clock, { caseId: id, answer: 'Sorry.', creditCents }));
  account.balanceCents += creditCents;
  run.record(account, 'credit from support');
}
