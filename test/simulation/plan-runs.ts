import { advanceDuePlans } from '@family/server';
import { agree } from './checks';
import { feeOf } from './model/exchange';
import { tryPlan } from './model/plans';
import { trackSend } from './track-send';

/** Runs the due plans as two servers would, and checks that exactly those that the model expects have gone. */
export async function runPlans(run) {
  const { services, outside } = run.world;
  await Promise.all([1, 2].map(() => advanceDuePlans(services)));
  const made = await services.db
    .selectFrom('transfers')
    .select(['id', 'accountId'])
    .where('dueAt', 'is not', null)
    .where('occurrenceId', 'is not', null)
    .execute();

  for (const account of run.accounts.filter(({ plan }) => plan)) {
    const tried = tryPlan(account.plan, outside.behaviour.rates, run.now());
    const sent = made.filter(
      ({ id, accountId }) => accountId === account.id && !run.sendsById.has(id),
    );
    agree(
      `The transfers of a plan whose run is ${tried?.outcome ?? 'not due'}`,
      sent.length,
      Number(tried?.outcome === 'ok'),
    );
    for (const { id } of sent)
      trackSend(run, account.plan.member, {
        id,
        cents: tried.cents,
        feeCents: feeOf(account.plan.member),
      });
    if (tried) run.record(account, 'automatic run', tried.outcome);
  }
}
