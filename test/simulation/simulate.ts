import { normalBehaviour } from '@family/dev';
import { throwawayDatabase } from '../support/test-world';
import { debitBank, endDebitHold, spendThenReturnDebit } from './acts/bank-debits';
import { freezeCard, orderPlastic, replaceCard, unfreezeCard } from './acts/cards';
import { closeAccount, finishClosing } from './acts/closing';
import { helpRelative } from './acts/deputies';
import { disputePurchase, endDispute } from './acts/disputes';
import {
  changeLimit,
  giveExtra,
  invite,
  lookAtAccount,
  openAccount,
  removeMember,
} from './acts/family';
import { moveSavings } from './acts/jars';
import { authorizePlan, deletePlan, sendPlanByHand } from './acts/plans';
import { decideDeposit, receive, reverseDeposit } from './acts/receiving';
import {
  cancelSend,
  giveCode,
  returnSend,
  send,
  sendSavings,
  sendToOwnWallet,
} from './acts/sending';
import {
  clearUnasked,
  drawCash,
  growHold,
  reopenPurchase,
  settleHold,
  spendAllPesos,
  swipe,
  swipeTogether,
} from './acts/spending';
import { correctBalance, giveCredit } from './acts/support';
import { checkSettled } from './checks';
import { deliverOne } from './events';
import { startRun } from './run';
import { HOUR, passSeconds, wait } from './time';

const FAMILIES = 6;

/** What happens next, by weight. */
const acts = [
  [220, swipe],
  [20, swipeTogether],
  [15, drawCash],
  [255, settleHold],
  [20, disputePurchase],
  [6, endDispute],
  [15, growHold],
  [15, reopenPurchase],
  [5, clearUnasked],
  [60, receive],
  [15, decideDeposit],
  [4, reverseDeposit],
  [16, debitBank],
  [20, endDebitHold],
  [6, spendThenReturnDebit],
  [20, moveSavings],
  [8, authorizePlan],
  [80, send],
  [3, sendSavings],
  [6, sendPlanByHand],
  [40, giveCode],
  [4, spendAllPesos],
  [4, giveExtra],
  [2, orderPlastic],
  [3, giveCredit],
  [4, correctBalance],
  [8, sendToOwnWallet],
  [20, cancelSend],
  [5, returnSend],
  [60, lookAtAccount],
  [12, changeLimit],
  [20, helpRelative],
  [4, freezeCard],
  [10, unfreezeCard],
  [1, replaceCard],
  [9, invite],
  [4, removeMember],
  [2, closeAccount],
  [15, finishClosing],
  [30, wait],
];

async function step(run) {
  if (run.open.length < FAMILIES) await openAccount(run);
  else if (!(await deliverOne(run))) await run.chance.weighted(acts)(run);
}

/** The faults stop, and every event and retry gets the time that it needs. */
async function calmDown(run) {
  run.faulty = false;
  for (const account of run.open) await deletePlan(run, account);
  await run.world.behave({ ...normalBehaviour, events: 'hold' });
  for (const hours of [1, 1, 21 * 24, 1, 24]) {
    await passSeconds(run, hours * HOUR);
    while (await deliverOne(run));
  }
}

/** Lives through at least `steps` operations, and throws at the first violation. */
export async function simulate({ seed, steps, onStep = (_run) => {} }) {
  const database = await throwawayDatabase();
  let run;
  try {
    run = await startRun(seed, database.url);
    while (run.steps < steps) {
      await step(run);
      onStep(run);
    }
    await calmDown(run);
    await checkSettled(run);
    return { ...run, trace: run.trace.digest('hex').slice(0, 16) };
  } catch (cause) {
    const replay = `npm run simulate -- --seed ${seed} --steps ${steps}`;
    throw new Error(`Stopped after step ${run?.steps ?? 0}. To replay it: ${replay}`, { cause });
  } finally {
    await run?.world.close();
    await database.drop();
  }
}
