import { customerIdOf } from '@family/dev';
import { agree, outcomeOf } from '../checks';
import { monthOf, newAccount, newMember, savedIn, spentIn } from '../model/accounts';
import { exchange } from '../model/exchange';
import { endMembership } from '../model/leaving';
import { anyMember, apiOf, confirmation, newPerson, settleIn, verify } from './people';

/** A member's limit is sometimes in pesos. Then `limitCents` is what it converts to today. */
function anyTerms({ chance, world }, { isOwner = false } = {}) {
  const limitCents = chance.percent(25) ? null : chance.between(0, 6_000_00);
  const pesos =
    limitCents && !isOwner && chance.percent(40) && exchange(world.outside.behaviour.rates, 'PHP');
  const limitPesos = pesos ? chance.between(100_00, 200_000_00) : null;
  return {
    limitCents: pesos ? pesos.centsFor(limitPesos) : limitCents,
    limitPesos,
    canSend: chance.percent(85),
  };
}

export const stated = ({ limitCents, limitPesos, canSend }) => ({
  monthlyLimit:
    limitCents === null
      ? null
      : { minor: limitPesos ?? limitCents, currency: limitPesos ? 'PHP' : 'USD' },
  canSend,
  visibility: 'balance',
  confirmation,
});

export async function openAccount(run) {
  const person = { ...newPerson(run), isInEu: run.accounts.length % 4 === 1 };
  const { accounts } = await verify(run, person);
  const account = {
    ...newAccount(accounts[0].id),
    customerId: customerIdOf(person.userId),
    isInEu: person.isInEu,
  };
  run.accounts.push(account);
  run.open.push(account);
  const { items } = await person.api.family.list({ accountId: account.id });
  await settleIn(run, { ...person, ...newMember(account, person), id: items[0].id });
  run.record(account, 'open an account');
}

export async function invite(run) {
  const account = run.chance.oneOf(run.open);
  const person = { ...newPerson(run), ...anyTerms(run) };
  const { family } = await apiOf(run, account.members[0]);
  const inviting = family.invite({
    accountId: account.id,
    email: person.email,
    country: 'PH',
    ...stated(person),
  });
  const outcome = await outcomeOf(inviting);
  agree('An invitation', outcome, account.members.length < 5 ? 'ok' : 'family_full');

  if (outcome === 'ok') {
    const { id } = await inviting;
    await (await apiOf(run, person)).family.accept({ id, timeZone: person.timeZone });
    await verify(run, person);
    const member = { ...person, ...newMember(account, person), id };
    await settleIn(run, { ...member, convertedIn: monthOf(member, run.now()) });
  }
  run.record(account, 'invite', outcome);
}

export async function removeMember(run) {
  const member = anyMember(run);
  const { id, account } = member;
  const [owner] = account.members;
  const leaves = run.chance.percent(30);
  const { family } = await apiOf(run, leaves ? member : owner);
  const outcome = await outcomeOf(
    leaves ? family.leave({ accountId: account.id }) : family.remove({ id, confirmation }),
  );
  agree('A removal', outcome, member === owner ? 'owner_stays' : 'ok');

  if (outcome === 'ok') {
    endMembership(member);
    run.formerMembers.push(member);
  }
  run.record(account, leaves ? 'leave' : 'remove', outcome);
}

export async function changeLimit(run) {
  const member = anyMember(run);
  const [owner] = member.account.members;
  const terms = anyTerms(run, { isOwner: member === owner });
  await (await apiOf(run, owner)).family.setTerms({ id: member.id, ...stated(terms) });
  const unit = terms.limitPesos && member.limitPesos ? 'limitPesos' : 'limitCents';
  const month = monthOf(member, run.now());
  if ((terms[unit] ?? Infinity) < (member[unit] ?? Infinity)) member.extraByMonth[month] = 0;
  Object.assign(member, terms, { convertedIn: month }, member === owner && { canSend: true });
  run.record(member.account, 'change a limit');
}

export async function lookAtAccount(run) {
  const member = anyMember(run);
  const { account } = member;
  const { balanceCents, savedCents, spending } = await (
    await apiOf(run, member)
  ).accounts.get({ id: account.id });
  agree(
    'The money shown',
    [balanceCents, savedCents ?? savedIn(account)],
    [account.balanceCents, savedIn(account)],
  );
  agree("The month's spending", spending.spentCents, spentIn(member, monthOf(member, run.now())));
  run.record(account, 'look at the account');
}

export async function giveExtra(run) {
  const member = anyMember(run);
  if (member.limitCents === null) return;
  const [cents, month] = [run.chance.between(1, 200_00), monthOf(member, run.now())];
  const { limitRequests } = await apiOf(run, member.account.members[0]);
  await limitRequests.giveExtra({
    id: member.id,
    extraId: run.chance.uuid(),
    minor: cents,
    currency: 'USD',
    confirmation,
  });
  member.extraByMonth[month] = (member.extraByMonth[month] ?? 0) + cents;
  run.record(member.account, 'give extra');
}
