import { moveToJar } from './accounts';
import { exchange, feeOf } from './exchange';
import { outcomeOfSend } from './sends';

const HOUR = 60 * 60 * 1_000;
const WEEK = 7 * 24 * HOUR;
const PATIENCE = 72 * HOUR;

const newRun = () => ({ tryAt: 0, tries: 0 });

/** A deposit has been credited for the first time. `worthCents` reads what it is worth at any later moment. */
export function hearOfMoney({ plan }, worthCents) {
  if (plan && worthCents() > plan.aboveCents) {
    plan.pay.push(worthCents);
    plan.due = newRun();
  } else if (plan?.due?.lacksMoney) plan.due.tryAt = 0;
}

/** Tries a plan's run if it is time to. Returns its outcome, and the cents to send if that is `ok`. */
export function tryPlan(plan, market, now) {
  for (; plan.nextAt <= now; plan.nextAt += WEEK) plan.due = newRun();
  if (!plan.nextAt && !plan.pay.some((worthCents) => worthCents() > plan.aboveCents))
    plan.due = null;
  const { due } = plan;
  if (!due || due.tryAt > now) return null;
  const { balanceCents } = plan.member.account;
  if (due.lacksMoney && now - due.since < PATIENCE && balanceCents <= due.balanceCents) {
    due.tryAt = now + HOUR / 6;
    return null;
  }

  const cents = exchange(market, plan.member.recipient.currency)?.centsFor(plan.targetMinor);
  const outcome = outcomeOfRun(plan, cents, now);
  if (outcome === 'ok') {
    moveToJar(plan.member.account, 'Tuition', plan.savingCents);
    Object.assign(plan, { due: null, pay: [] });
    return { outcome, cents };
  }

  due.since ??= now;
  due.tries += 1;
  const isPatient = now - due.since < PATIENCE;
  due.lacksMoney = isPatient && outcome === 'insufficient_balance';
  due.tryAt = Infinity;
  if (due.lacksMoney) Object.assign(due, { balanceCents, tryAt: now + HOUR / 6 });
  if (isPatient && outcome === 'rates_unavailable')
    due.tryAt = now + Math.min(2_500 * 2 ** due.tries, HOUR);
  return { outcome };
}

function outcomeOfRun({ member, savingCents, maxCents, targetMinor }, cents, now) {
  if (member.account.isInEu) return 'plan_needs_code';
  if (cents === undefined) return 'rates_unavailable';
  const costCents = cents + feeOf(member) + savingCents;
  if (costCents > maxCents) return 'plan_too_costly';
  const outcome = outcomeOfSend(member, { cents, targetMinor }, now);
  return outcome === 'ok' && costCents > member.account.balanceCents
    ? 'insufficient_balance'
    : outcome;
}
