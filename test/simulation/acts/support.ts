import { formatFigure } from '@family/core';
import { answerCase } from '@family/server';
import assert from 'node:assert/strict';
import { operatorOf } from '../../support/operator';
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

/** An operator corrects a balance, up or down. A second operator approves a large correction. */
export async function correctBalance(run) {
  const { chance, world } = run;
  const account = chance.oneOf(run.open);
  const [cents, isUp] = [
    chance.between(1, chance.percent(80) ? 50_00 : 2_000_00),
    chance.percent(70),
  ];
  const sides = ['credits_and_losses', 'spendable'];
  const [debit, credit] = isUp ? sides : sides.toReversed();
  const said = await operatorOf(world).act(
    'adjust',
    formatFigure(cents, { currency: 'USD', locale: 'en-US' }),
    `--debit=${debit}`,
    `--credit=${credit}`,
    `--account=${account.id}`,
  );
  const [, proposal] = /approve-adjustment (\S+)/.exec(said) ?? [];
  const last = proposal ? await operatorOf(world, 'ana').act('approve-adjustment', proposal) : said;
  assert.match(last, /^Done\./);
  account.balanceCents += isUp ? cents : -cents;
  run.record(account, 'correct a balance', proposal ? 'approved' : 'ok');
}
