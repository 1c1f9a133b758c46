import { upi } from '../../support/recipients';
import { returnPayout } from '@family/dev';
import { agree, outcomeOf } from '../checks';
import { collectEvents } from '../events';
import { exchange, feeOf } from '../model/exchange';
import { cancel, outcomeOfSend } from '../model/sends';
import { passSeconds } from '../time';
import { trackSend } from '../track-send';
import { amountFor, anyMember, apiOf, confirmation } from './people';

export async function send(run) {
  const member = anyMember(run);
  const usualCents = run.chance.percent(80) ? 400_00 : run.chance.oneOf([3_00, 6_000_00]);
  const cents = amountFor(run, member, { usualCents, feeCents: feeOf(member) });
  run.record(member.account, 'send', await quoteAndConfirm(run, member, cents));
}

/** More than one day allows, in parts. */
export async function sendSavings(run) {
  const account = run.open.find(({ balanceCents }) => balanceCents > 11_000_00);
  if (!account) return;
  for (const cents of [5_000_00, 4_900_00, 100_00 + run.chance.between(0, 1)])
    run.record(account, 'send', await quoteAndConfirm(run, account.members[0], cents));
}

/** A member moves money to the one wallet that the owner has approved, even without permission to send. */
export async function sendToOwnWallet(run) {
  const member = run.chance.oneOf(run.open.flatMap(({ members }) => members.slice(1)));
  if (!member) return;
  const [owner] = member.account.members;
  member.wallet ??= await linkWallet(run, owner, member);
  const cents = amountFor(run, member, { usualCents: 400_00, feeCents: 1_99 });
  run.record(
    member.account,
    'send to own wallet',
    await quoteAndConfirm(run, member, cents, member.wallet),
  );
}

async function linkWallet(run, owner, member) {
  const { recipients, family } = await apiOf(run, owner);
  const wallet = await recipients.create({ ...upi, upiId: `member${run.steps}@okaxis` });
  await family.link({
    id: member.id,
    recipientId: wallet.id,
    maySend: true,
    confirmation,
  });
  const { spending } = await (await apiOf(run, member)).accounts.get({ id: member.account.id });
  return { ...wallet, id: spending.ownRecipientId };
}

export async function quoteAndConfirm(run, member, wantedCents, recipient = member.recipient) {
  const maySend = member.canSend || recipient === member.wallet;
  const { chance, world } = run;
  const { transfers } = await apiOf(run, member);
  const market = exchange(world.outside.behaviour.rates, recipient.currency);
  const ask = (typed) =>
    transfers.quote({ accountId: member.account.id, recipientId: recipient.id, ...typed });

  if (!maySend || !market) {
    const outcome = await outcomeOf(ask({ sourceCents: 50_00 }));
    agree('A quote', outcome, maySend ? 'rates_unavailable' : 'not_allowed');
    return outcome;
  }

  const { minorFor, centsFor } = market;
  const inDollars = chance.percent(60);
  const isOdd = !inDollars && recipient.currency !== 'USDC';
  const targetMinor = minorFor(wantedCents) + (isOdd ? chance.between(0, 20) : 0);
  const sourceCents = inDollars ? wantedCents : centsFor(targetMinor);
  const quote = await ask(inDollars ? { sourceCents } : { targetMinor });
  agree('A quote', [quote.sourceCents, quote.targetMinor], [sourceCents, targetMinor]);
  return confirm(run, member, { ...quote, recipient, feeCents: market.feeCents });
}

async function confirm(
  run,
  member,
  { id: quoteId, sourceCents: cents, targetMinor, recipient, feeCents },
) {
  const { chance } = run;
  const [id, dawdles, tapsTwice] = [chance.uuid(), chance.percent(2), chance.percent(5)];
  if (dawdles) await passSeconds(run, 31);
  if (tapsTwice) run.faults.count('send confirmed twice at once');

  const expected = dawdles
    ? 'quote_expired'
    : outcomeOfSend(member, { cents, targetMinor, recipient }, run.now());
  const tap = () => outcomeOf(member.api.transfers.create({ id, quoteId, confirmation }));
  for (const outcome of await Promise.all(tapsTwice ? [tap(), tap()] : [tap()]))
    agree(`A send of ${cents} cents`, outcome, expected);
  if (expected === 'ok') trackSend(run, member, { id, cents, feeCents });
  return expected;
}

/** One of the latest, or one that a timeout has left in doubt. */
export async function cancelSend(run) {
  const inDoubt = run.sends
    .slice(-50)
    .filter(({ state, dispatched }) => dispatched && state === 'pending');
  const chosen =
    (run.chance.percent(70) && run.chance.oneOf(inDoubt)) || run.chance.oneOf(run.sends.slice(-5));
  if (!chosen || chosen.account.closed) return;
  const { id, member, account } = chosen;
  const { transfers } = await apiOf(
    run,
    account.members.includes(member) ? member : account.members[0],
  );
  const outcome = await outcomeOf(transfers.cancel({ id }), ({ state }) => state);
  agree('A cancellation', outcome, cancel(chosen));
  run.record(account, 'cancel', outcome);
}

/** The recipient's bank sends one back, up to weeks after it was paid. */
export async function returnSend(run) {
  const paid = run.chance.oneOf(run.sends.slice(-200).filter(({ state }) => state === 'completed'));
  if (!paid) return;
  await returnPayout(run.world.outside, paid.id);
  await collectEvents(run);
}

/** An owner in the EU gives the code that the partner texted about a send. Some mistype it, and some are too late. */
export async function giveCode(run) {
  const { chance, world } = run;
  const waiting = run.sends
    .slice(-50)
    .filter(
      ({ isChallenged, isCodeGiven, state }) => isChallenged && !isCodeGiven && state === 'pending',
    );
  const chosen = chance.oneOf(waiting);
  if (!chosen) return;
  const { id, account } = chosen;
  const texted = await world.outside.store
    .selectFrom('outside.codes')
    .innerJoin('outside.payouts', 'transferId', 'purpose')
    .select(['code', 'state'])
    .where('purpose', '=', id)
    .executeTakeFirstOrThrow();
  const code = chance.percent(85)
    ? texted.code
    : texted.code.replace(/^./, (digit) => (Number(digit) + 1) % 10);

  const outcome = await outcomeOf(
    (await apiOf(run, account.members[0])).challenges.answer({ id, code }),
  );
  const atThePartner = code === texted.code && texted.state === 'challenged' ? 'ok' : 'code_wrong';
  agree("A send's code", outcome, chosen.unwanted ? 'not_found' : atThePartner);
  chosen.isCodeGiven = outcome === 'ok';
  run.record(account, 'give a code', outcome);
  await collectEvents(run);
}
