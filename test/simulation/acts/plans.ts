import { exchange } from '../model/exchange';
import { FEE_CENTS } from '../model/sends';
import { apiOf, confirmation } from './people';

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
  const maxCents = centsFor(targetMinor) + FEE_CENTS + savingCents + chance.oneOf([0, 0, 50_00]);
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
