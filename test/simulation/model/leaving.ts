import { cancel } from './sends';

export function endMembership(member) {
  const { members } = member.account;
  members.splice(members.indexOf(member), 1);
  member.card.cancelled = true;
  for (const send of member.sends) cancel(send);
}

export function beginClosing(account) {
  const [owner, ...others] = account.members;
  account.closing = true;
  owner.card.cancelled = true;
  for (const member of others) endMembership(member);
}
