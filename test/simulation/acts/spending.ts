import { partnerCardIdOf, sign } from '@family/dev';
import { agree } from '../checks';
import { emit } from '../events';
import { authorize, hearOfPurchase, newPurchase } from '../model/purchases';
import { amountFor, anyMember } from './people';

// The card network. A purchase's `said` is its own record, which we learn only from its events.

function atTheTill(run) {
  const { chance, formerMembers } = run;
  const member = (chance.percent(1) && formerMembers.at(-1)) || anyMember(run);
  const cents = amountFor(run, member, { usualCents: 120_00 });
  const purchase = newPurchase(member);
  const facts = {
    purchaseId: chance.uuid(),
    cardId: partnerCardIdOf(member.card.id),
    merchant: chance.oneOf(['Corner Market', 'Juniper Pharmacy', 'Sampaguita Bakery']),
    merchantMinor: cents,
    merchantCurrency: 'USD',
  };
  return { cents, purchase: { ...purchase, facts, said: purchase.heard } };
}

export function swipe(run) {
  const { purchase, cents } = atTheTill(run);
  return ask(run, purchase, cents, 'swipe');
}

export function clearUnasked(run) {
  const { purchase, cents } = atTheTill(run);
  run.faults.count('purchase cleared without asking');
  report(run, purchase, { clearedCents: cents });
}

export async function growHold(run) {
  const purchase = run.chance.takeFrom(run.holds);
  if (purchase) await ask(run, purchase, run.chance.between(1, 60_00), 'grow a hold');
}

const endings = [
  [75, (held) => ({ heldCents: 0, clearedCents: held })],
  [10, (held, chance) => ({ heldCents: 0, clearedCents: chance.between(1, held + 20_00) })],
  [5, (held, chance) => ({ heldCents: chance.between(1, held) })],
  [10, () => ({ heldCents: 0 })],
];

/** It clears, for that amount or another, or shrinks, or expires. */
export function settleHold(run) {
  const { chance } = run;
  const purchase = chance.takeFrom(run.holds);
  if (purchase) report(run, purchase, chance.weighted(endings)(purchase.said.heldCents, chance));
}

/** One that has cleared is refunded, and one that came to nothing clears after all. */
export function reopenPurchase(run) {
  const purchase = run.chance.takeFrom(run.finished);
  if (!purchase) return;
  const { clearedCents, refundedCents } = purchase.said;
  run.faults.count(clearedCents ? 'purchase refunded' : 'purchase cleared late');
  if (clearedCents)
    report(run, purchase, { refundedCents: run.chance.between(refundedCents, clearedCents) });
  else report(run, purchase, { clearedCents: purchase.facts.merchantMinor });
}

async function ask(run, purchase, amountCents, operation) {
  const { chance, world } = run;
  const request = { ...purchase.facts, requestId: chance.uuid(), amountCents };
  const [asksAgain, answerLost] = [chance.percent(3), chance.percent(3)];
  if (asksAgain) run.faults.count('card request repeated');
  if (answerLost) run.faults.count('card answer lost');

  const verdict = authorize(purchase, request, run.now());
  for (const webhook of asksAgain ? [sign(request), sign(request)] : [sign(request)]) {
    const answer = JSON.parse(await world.postWebhook('authorizations', webhook));
    agree(
      `A purchase of ${amountCents} cents`,
      answer?.approved ? 'approved' : answer?.reason,
      verdict,
    );
  }
  run.record(purchase.account, operation, verdict);

  const { requestIds, heldCents } = purchase.said;
  const reason = answerLost ? 'network' : verdict;
  report(run, purchase, {
    requestIds: [...requestIds, request.requestId],
    ...(reason === 'approved'
      ? { heldCents: heldCents + amountCents }
      : { declined: { reason, amountCents } }),
  });
}

function report(run, purchase, changes) {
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
  emit(run, purchase, event, () => hearOfPurchase(purchase, event, run.now()));
}
