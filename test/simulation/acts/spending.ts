import { partnerCardIdOf, recordPurchase, sign } from '@family/dev';
import { agree } from '../checks';
import { emit } from '../events';
import { monthOf, roomIn } from '../model/accounts';
import { exchange } from '../model/exchange';
import { authorize, newPurchase } from '../model/purchases';
import { amountFor, anyMember, apiOf } from './people';

// The card network. A purchase's `said` is its own record, which the stand-in also keeps.

export function atTheTill(
  run,
  member = (run.chance.percent(1) && run.formerMembers.at(-1)) || anyMember(run),
  cents = amountFor(run, member, { usualCents: 120_00 }),
) {
  const { chance } = run;
  const purchase = newPurchase(member);
  const facts = {
    purchaseId: chance.uuid(),
    cardId: partnerCardIdOf(member.card.id),
    merchant: chance.oneOf(['Corner Market', 'Juniper Pharmacy', 'Sampaguita Bakery']),
    merchantMinor: cents,
    merchantCurrency: 'USD',
  };
  return {
    cents,
    purchase: { ...purchase, cents, madeAt: run.now(), facts, said: purchase.heard },
  };
}

export function swipe(run) {
  const { purchase, cents } = atTheTill(run);
  return ask(
    run,
    purchase,
    { amountCents: cents, acceptsPartial: run.chance.percent(25) },
    'swipe',
  );
}

/** Often twice running, as someone would whose machine pays out too little at a time. */
export async function drawCash(run) {
  const member = anyMember(run);
  for (let left = run.chance.between(1, 2); left > 0; left -= 1) {
    const { purchase, cents } = atTheTill(run, member, run.chance.between(20_00, 400_00));
    const facts = { ...purchase.facts, mcc: '6011', surchargeCents: 4_43 };
    await ask(run, { ...purchase, facts, isCash: true }, { amountCents: cents }, 'draw cash');
  }
}

/**
 * Several purchases reach us at once, one of them twice. They are alike, so that the model knows
 * how many are approved, whichever come first.
 */
export async function swipeTogether(run) {
  const { chance } = run;
  const member = anyMember(run);
  const amountCents = Math.ceil(
    amountFor(run, member, { usualCents: 120_00 }) / chance.between(1, 3),
  );
  const attempts = Array.from({ length: chance.between(2, 6) }, () => {
    const { purchase } = atTheTill(run, member, amountCents);
    return { purchase, request: { ...purchase.facts, requestId: chance.uuid(), amountCents } };
  });

  const repeated = chance.between(0, attempts.length - 1);
  const answers = await Promise.all(
    [...attempts, attempts[repeated]].map(({ request }) => answerTo(run, request)),
  );
  agree('The answer to a request made twice at once', answers.pop(), answers[repeated]);
  if (new Set(answers).size > 1) run.faults.count('purchases raced for the last of the money');

  const approvedFirst = attempts
    .map((attempt, place) => ({ ...attempt, answer: answers[place] }))
    .toSorted((a, b) => a.answer.localeCompare(b.answer));
  for (const { purchase, request, answer } of approvedFirst) {
    agree(
      `One of several purchases of ${amountCents} cents`,
      answer,
      authorize(purchase, request, run.now()),
    );
    run.record(purchase.account, 'swipe together', answer);
    await reportAnswer(run, purchase, request, answer);
  }
}

/** A member spends, in parts, all the pesos that her app says are left. Rounding to cents must decline none. */
export async function spendAllPesos(run) {
  const { chance } = run;
  const member = chance.oneOf(
    run.open.flatMap(({ members }) => members).filter(({ limitPesos }) => limitPesos),
  );
  if (!member) return;
  const { local } = (await (await apiOf(run, member)).accounts.get({ id: member.account.id }))
    .spending;
  const { centsFor } = exchange(local.rate === '56.400000' ? 'work' : 'moved', 'PHP');
  let leftMinor = local.limitMinor - local.spentMinor;
  if (leftMinor < 1_00) return;
  // The rate may have moved by 0.8% since her limit was converted.
  const driftCents = Math.abs(centsFor(leftMinor) - roomIn(member, monthOf(member, run.now())));
  agree('Whether her pesos match her dollars', driftCents <= 20 + member.limitCents / 100, true);

  for (let parts = chance.between(1, 4); leftMinor >= 1_00; parts -= 1) {
    const merchantMinor = Math.max(Math.ceil(leftMinor / parts), 1_00);
    leftMinor -= merchantMinor;
    const { purchase, cents } = atTheTill(run, member, centsFor(merchantMinor));
    const facts = { ...purchase.facts, merchantMinor, merchantCurrency: 'PHP' };
    await ask(
      run,
      { ...purchase, facts },
      { amountCents: cents, fitsInPesos: true },
      'spend the last pesos',
    );
  }
}

export function clearUnasked(run) {
  const { purchase, cents } = atTheTill(run);
  run.faults.count('purchase cleared without asking');
  return report(run, purchase, { clearedCents: cents });
}

export async function growHold(run) {
  const purchase = run.chance.takeFrom(run.holds);
  if (purchase)
    await ask(run, purchase, { amountCents: run.chance.between(1, 60_00) }, 'grow a hold');
}

const endings = [
  [75, (held) => ({ heldCents: 0, clearedCents: held })],
  [10, (held, chance) => ({ heldCents: 0, clearedCents: chance.between(1, held + 20_00) })],
  [5, (held, chance) => ({ heldCents: chance.between(1, held) })],
  [10, () => ({ heldCents: 0 })],
];

/** It clears, for that amount or another, or shrinks, or expires. */
export async function settleHold(run) {
  const { chance } = run;
  const purchase = chance.takeFrom(run.holds);
  if (purchase)
    await report(run, purchase, chance.weighted(endings)(purchase.said.heldCents, chance));
}

/** One that has cleared is refunded, and one that came to nothing clears after all. */
export async function reopenPurchase(run) {
  const purchase = run.chance.takeFrom(run.finished);
  if (!purchase) return;
  const { clearedCents, refundedCents } = purchase.said;
  run.faults.count(clearedCents ? 'purchase refunded' : 'purchase cleared late');
  if (clearedCents)
    await report(run, purchase, { refundedCents: run.chance.between(refundedCents, clearedCents) });
  else await report(run, purchase, { clearedCents: purchase.cents });
}

async function answerTo({ world }, request) {
  const answer = JSON.parse(await world.postWebhook('authorizations', sign(request)));
  return answer?.partialCents ?? (answer?.approved ? 'approved' : String(answer?.reason));
}

export async function ask(run, purchase, { cover, fitsInPesos, ...asked }, operation) {
  const { chance } = run;
  const request = { ...purchase.facts, requestId: chance.uuid(), ...asked };
  const [asksAgain, answerLost] = [chance.percent(3), chance.percent(3)];
  if (asksAgain) run.faults.count('card request repeated');
  if (answerLost) run.faults.count('card answer lost');

  const verdict = authorize(purchase, { ...request, cover, fitsInPesos }, run.now());
  const isPartial = verdict === 'approved in part';
  const answered = isPartial ? purchase.approvals.at(-1) : request;
  // A till is not told which limit was reached.
  const reason = isPartial ? 'approved' : verdict.replace('cash_', '');
  for (let times = asksAgain ? 2 : 1; times > 0; times -= 1)
    agree(
      `A purchase of ${asked.amountCents} cents`,
      await answerTo(run, request),
      isPartial ? answered.amountCents : reason,
    );
  run.record(purchase.account, operation, verdict);

  await reportAnswer(run, purchase, answered, answerLost ? 'network' : reason);
  return verdict;
}

function reportAnswer(run, purchase, { requestId, amountCents }, reason) {
  const { requestIds, heldCents } = purchase.said;
  return report(run, purchase, {
    requestIds: [...requestIds, requestId],
    ...(reason === 'approved'
      ? { heldCents: heldCents + amountCents }
      : { declined: { reason, amountCents } }),
  });
}

async function report(run, purchase, changes) {
  const { facts, said } = purchase;
  const event = {
    type: 'purchase.updated',
    ...facts,
    ...said,
    ...changes,
    revision: said.revision + 1,
  };
  purchase.said = event;
  (event.heldCents > 0 ? run.holds : run.finished).push(purchase);
  run.purchasesById.set(facts.purchaseId, purchase);
  await recordPurchase(run.world.outside.store, { event, changedAt: new Date(run.now()) });
  emit(run, purchase, event);
}
