import { sampleIdentity } from '@family/dev';
import { agree, outcomeOf } from '../checks';
import { countAgainst, monthOf, roomIn } from '../model/accounts';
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

const PLASTIC_CENTS = 5_00;

export async function orderPlastic(run) {
  const member = anyMember(run);
  const { account } = member;
  const month = monthOf(member, run.now());
  const { cards } = await apiOf(run, member);
  const ordering = cards.orderPlastic({
    accountId: account.id,
    country: 'US',
    address: sampleIdentity.address,
    confirmation,
  });
  const outcome = await outcomeOf(ordering);
  const withinLimit = PLASTIC_CENTS > account.balanceCents ? 'insufficient_balance' : 'ok';
  agree(
    'An order for a plastic card',
    outcome,
    PLASTIC_CENTS > roomIn(member, month) ? 'monthly_limit' : withinLimit,
  );
  if (outcome === 'ok') {
    account.balanceCents -= PLASTIC_CENTS;
    countAgainst(member, month, PLASTIC_CENTS);
    await passSeconds(run, 0);
    await cards.reportLost({ id: (await ordering).id });
  }
  run.record(account, 'order a plastic card', outcome);
}
