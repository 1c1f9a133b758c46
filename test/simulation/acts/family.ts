import { customerIdOf } from '@family/dev';
import { agree, outcomeOf } from '../checks';
import { monthOf, newAccount, newMember, savedIn, spentIn } from '../model/accounts';
import { endMembership } from '../model/leaving';
import { anyMember, apiOf, confirmation, newPerson, settleIn, verify } from './people';

const anyTerms = ({ chance }) => ({
  limitCents: chance.percent(25) ? null : chance.between(0, 6_000_00),
  canSend: chance.percent(85),
});

export const stated = ({ limitCents, canSend }) => ({
  monthlyLimit: limitCents === null ? null : { minor: limitCents, currency: 'USD' },
  canSend,
  visibility: 'balance',
  confirmation,
});

export async function openAccount(run) {
  const person = newPerson(run);
  const { accounts } = await verify(run, person);
  const account = { ...newAccount(accounts[0].id), customerId: customerIdOf(person.userId) };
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
    await settleIn(run, { ...person, ...newMember(account, person), id });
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
  const terms = anyTerms(run);
  await (await apiOf(run, owner)).family.setTerms({ id: member.id, ...stated(terms) });
  if ((terms.limitCents ?? Infinity) < (member.limitCents ?? Infinity))
    member.extraByMonth[monthOf(member, run.now())] = 0;
  Object.assign(member, terms, member === owner && { canSend: true });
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
