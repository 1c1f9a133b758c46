import { bdo } from '../../support/recipients';
import { agree, outcomeOf } from '../checks';
import { moveToJar, savedIn } from '../model/accounts';
import { exchange } from '../model/exchange';
import { beginClosing } from '../model/leaving';
import { payRewards, unpaidCents } from '../model/rewards';
import { trackSend } from '../track-send';
import { apiOf, confirmation } from './people';
import { payIn } from './receiving';

/** Mostly the emptiest account, and without waiting for anything that is under way. */
export function closeAccount(run) {
  const { chance, open } = run;
  const [emptiest] = open.toSorted((a, b) => a.balanceCents - b.balanceCents);
  return withdrawAll(run, chance.percent(70) ? emptiest : chance.oneOf(open), 'close');
}

/** Money has moved since they asked to close, so they withdraw it, or pay what they owe. */
export async function finishClosing(run) {
  const account = run.chance.oneOf(run.closing.filter(({ balanceCents }) => balanceCents !== 0));
  if (!account) return;
  if (account.balanceCents > 0) await withdrawAll(run, account, 'withdraw again');
  else
    await payIn(run, account, { rail: 'wire', cents: -account.balanceCents, state: 'completed' });
}

async function withdrawAll(run, account, operation) {
  const market = run.world.outside.behaviour.rates;
  if (market === 'fail') return;
  const [owner] = account.members;
  const { leaving, accounts, recipients } = await apiOf(run, owner);
  agree('Whether deletion is requested', (await leaving.status()).state !== null, account.closing);
  const cents = account.balanceCents + savedIn(account) + unpaidCents(account);
  // To a bank in the Philippines, which takes any amount.
  const pesos = exchange(market, 'PHP');
  const paysOut = cents > 0 && pesos.minorFor(cents) >= pesos.leastMinor;
  owner.ownBank ??= await recipients.create({ ...bdo, accountNumber: '0000552087' });
  const quote = paysOut && (await leaving.quote({ recipientId: owner.ownBank.id }));
  const how = quote ? { quoteId: quote.id } : { leaveRemainder: true };
  const outcome = await outcomeOf(leaving.request({ ...how, confirmation }));
  if (quote) agree('A closing payout', [quote.sourceCents, outcome], [cents, 'ok']);
  else agree('A closing', outcome, cents < 0 ? 'balance_owed' : 'ok');

  if (outcome === 'ok') {
    if (unpaidCents(account) > 0) payRewards(account);
    account.plan = undefined;
    for (const name of Object.keys(account.jars)) moveToJar(account, name, -account.jars[name]);
    if (paysOut) {
      const { items } = await accounts.transactions({ id: account.id, type: 'send', limit: '1' });
      trackSend(run, owner, { id: items[0].refId, cents, feeCents: 0, closing: true });
    } else account.balanceCents = 0;
    if (run.open.includes(account))
      run.closing.push(...run.open.splice(run.open.indexOf(account), 1));
    beginClosing(account);
  }
  run.record(account, operation, outcome);
}
