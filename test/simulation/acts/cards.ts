import { passSeconds } from '../time';
import { anyMember, apiOf, confirmation } from './people';

export async function freezeCard(run) {
  const member = anyMember(run);
  await (await apiOf(run, member)).cards.freeze({ id: member.card.id });
  member.card.frozen = true;
  run.record(member.account, 'freeze a card');
}

export async function unfreezeCard(run) {
  const member = run.open.flatMap(({ members }) => members).find(({ card }) => card.frozen);
  if (!member) return;
  await (await apiOf(run, member)).cards.unfreeze({ id: member.card.id, confirmation });
  member.card.frozen = false;
  run.record(member.account, 'unfreeze a card');
}

export async function replaceCard(run) {
  const member = anyMember(run);
  const { id } = await (
    await apiOf(run, member)
  ).cards.replace({ id: member.card.id, confirmation });
  member.card.cancelled = true;
  member.card = { id };
  await passSeconds(run, 0);
  run.record(member.account, 'replace a card');
}
