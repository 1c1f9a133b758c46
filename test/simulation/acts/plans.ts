import { agree, outcomeOf } from '../checks';
import { exchange, feeOf } from '../model/exchange';
import { outcomeOfSend } from '../model/sends';
import { trackSend } from '../track-send';
import { anyMember, apiOf, confirmation } from './people';

const DAY = 24 * 60 * 60 * 1_000;

/** An owner replaces their automatic plan. Some leave no room for the rate to move. */
export async function authorizePlan(run) {
  const { chance } = run;
  const account = chance.oneOf(run.open);
  const [member] = account.members;
  const api = await apiOf(run, member);
  await deletePlan(run, account);

  const { minorFor, centsFor } = exchange('work', member.recipient.currency);
  const targetMinor = minorFor(chance.between(5_00, 900_00));
  const savingCents = chance.between(1, 200_00);
  const maxCents =
    centsFor(targetMinor) + feeOf(member) + savingCents + chance.oneOf([0, 0, 50_00]);
  const startsOn = new Date(run.now() + DAY).toISOString().slice(0, 10);
  const timing = chance.percent(60)
    ? { repeat: 'payday', aboveCents: chance.between(0, 600_00) }
    : { repeat: 'weekly', startsOn, nextAt: Date.parse(`${startsOn}T09:00Z`) };

  const jar = await api.jars.create({ accountId: account.id, name: 'Tuition' });
  const { id } = await api.plans.save({
    ...timing,
    id: chance.uuid(),
    accountId: account.id,
    sends: [{ recipientId: member.recipient.id, targetMinor }],
    savings: [{ jarId: jar.id, amountCents: savingCents }],
    automatic: { maxCents },
    timeZone: 'UTC',
    confirmation,
  });
  account.plan = { ...timing, id, member, targetMinor, savingCents, maxCents, pay: [] };
  run.record(account, 'authorize a plan');
}

export async function deletePlan(run, account) {
  if (account.plan)
    await (await apiOf(run, account.members[0])).plans.remove({ id: account.plan.id });
  account.plan = undefined;
}

/** Someone saves a plan that waits for a tap, sends it from two devices at once, and deletes it. */
export async function sendPlanByHand(run) {
  const { chance } = run;
  const member = anyMember(run);
  const market = exchange(run.world.outside.behaviour.rates, member.recipient.currency);
  if (!member.canSend || !market) return;
  const { plans } = await apiOf(run, member);
  const cents = chance.between(10_00, 500_00);
  const { id, occurrenceId } = await plans.save({
    id: chance.uuid(),
    accountId: member.account.id,
    sends: [{ recipientId: member.recipient.id, sourceCents: cents }],
    repeat: 'weekly',
    timeZone: 'UTC',
    confirmation,
  });

  const { items } = await plans.quote({ id, occurrenceId });
  const sending = [1, 2].map(() =>
    plans.send({ id, occurrenceId, quoteIds: [items[0].id], confirmation }),
  );
  const expected = outcomeOfSend(member, { cents, targetMinor: market.minorFor(cents) }, run.now());
  agree('A plan sent twice at once', await Promise.all(sending.map((call) => outcomeOf(call))), [
    expected,
    expected,
  ]);
  if (expected === 'ok')
    trackSend(run, member, {
      id: (await sending[0]).items[0].id,
      cents,
      feeCents: market.feeCents,
    });
  await plans.remove({ id });
  run.record(member.account, 'send a plan', expected);
}
