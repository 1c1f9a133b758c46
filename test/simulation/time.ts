import { advanceDuePlans, convertNewDeposits, releaseTransfer } from '@family/server';
import { dueWork } from '../../server/src/all-features';
import { advanceDueDeletions } from '../../server/src/features/leaving/advance-due-deletions';
import { agree, checkBalances } from './checks';
import { collectEvents } from './events';
import { convertLimit, isEmpty } from './model/accounts';
import { convert } from './model/deposits';
import { releaseIfTooOld } from './model/purchases';
import { earn } from './model/rewards';
import { giveUpIfTooOld } from './model/sends';
import { runPlans } from './plan-runs';

export const HOUR = 60 * 60;
const hourOf = (ms) => Math.floor(ms / HOUR / 1_000);

/** Jumps ahead, as if the server had been down meanwhile, and runs what has fallen due. `onArrival` updates the model first. */
export async function passSeconds(run, seconds, onArrival = () => {}) {
  const from = run.now();
  await run.world.outside.clock.moveBy(seconds * 1_000);
  for (const account of run.accounts) run.rewardsPaid += earn(account, from, run.now());
  for (const member of run.accounts.flatMap(({ members }) => members))
    convertLimit(member, run.world.outside.behaviour.rates, run.now());
  onArrival();
  await followDelays(run);

  // The daily tasks fall due on the hour, and each check of them costs a query.
  const isNewHour = hourOf(run.now()) > hourOf(from);
  // Plans run last, once the model has heard of all that the other tasks did.
  const { services, runPartners } = run.world;
  await runPartners();
  for (const work of dueWork) {
    const isDeletions = work.run === advanceDueDeletions;
    if (work.run !== advanceDuePlans && (isNewHour || !work.isBulk || isDeletions))
      await work.run(services, new Date(run.now()));
    // At once, since a later task can find money that arrives after the closing.
    if (isDeletions) await followClosures(run);
  }
  await runPartners();
  await releaseHeldSends(run);
  // A poll can find a deposit that needs converting, which the next run would do.
  await convertNewDeposits(run.world.services);
  for (const deposit of run.unconverted) convert(deposit);
  for (const purchase of run.checkedHolds) releaseIfTooOld(purchase, run.now());
  run.unconverted.clear();
  run.checkedHolds.clear();
  await runPlans(run);
  await collectEvents(run);
  await checkBalances(run);
  // The owner of an account that has just closed is erased a minute later.
  if (run.isErasureDue) await passSeconds(run, 61);
}

/** The model does not predict which sends are held for an operator. Once released, they count as delayed. */
async function releaseHeldSends(run) {
  const { db, clock } = run.world.services;
  for (const { id } of await db
    .selectFrom('transfers')
    .select('id')
    .where('inReview', '=', true)
    .execute()) {
    await db.transaction().execute((tx) => releaseTransfer(tx, clock, id));
    run.faults.count('send held for an operator');
  }
}

/** The model does not predict which sends the server has called delayed, only what then becomes of them. */
async function followDelays(run) {
  const delayed = await run.world.services.db
    .selectFrom('transfers')
    .select('id')
    .where('dueAt', '<=', new Date(run.now()))
    .where('delayed', '=', true)
    .execute();
  for (const { id } of delayed) giveUpIfTooOld(run.sendsById.get(id), run.now());
}

/** The model does not predict when an account closes, only that it must be empty then. */
async function followClosures(run) {
  const requests = await run.world.services.db
    .selectFrom('deletionRequests')
    .innerJoin('accounts', 'ownerId', 'userId')
    .select(['accounts.id', 'state'])
    .execute();
  const states = new Map(requests.map(({ id, state }) => [id, state]));

  // Late events still reach a closed account.
  for (const account of run.closing.filter(({ id }) => states.get(id) === 'done')) {
    agree('Whether a closed account is empty', true, isEmpty(account));
    account.closed = true;
  }
  run.closing = run.closing.filter(({ closed }) => !closed);
  run.isErasureDue = requests.some(({ state }) => state === 'processing');
}

/** Time passes, and the market and the payout partner change their moods. */
export function wait(run) {
  const { weighted, between } = run.chance;
  // prettier-ignore
  const [rates, payouts, mostSeconds] = [
    weighted([[70, 'work'], [27, 'moved'], [3, 'fail']]),
    weighted([[82, 'deliver'], [8, 'refuse'], [10, 'stall']]),
    weighted([[66, 30], [14, 5 * 60], [15, 12 * HOUR], [5, 4 * 24 * HOUR]]),
  ];
  Object.assign(run.world.outside.behaviour, { rates, payouts });
  if (rates === 'fail') run.faults.count('rates down');
  if (payouts !== 'deliver') run.faults.count(`partner told to ${payouts}`);
  return passSeconds(run, between(1, mostSeconds));
}
