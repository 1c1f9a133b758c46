import { agree, outcomeOf } from '../checks';
import { countAgainst, monthOf, roomIn } from '../model/accounts';
import { stated } from './family';
import { apiOf, confirmation } from './people';
import { ask, atTheTill } from './spending';

/** A member is declined for her limit, a deputy adds the rest or covers the bill, and she tries again. */
export async function helpRelative(run) {
  const { chance } = run;
  const account = chance.oneOf(run.open.filter(({ members }) => members.length > 2));
  if (!account) return;
  const [owner, ...others] = account.members;
  const [member, deputy] = [chance.takeFrom(others), chance.takeFrom(others)];
  const [month, deputyMonth] = [member, deputy].map((each) => monthOf(each, run.now()));
  if (member.limitCents === null) return;

  const billCents = Math.max(roomIn(member, month), 0) + chance.between(1, 300_00);
  const merchant = `Hospital no. ${run.steps}`;
  function pay(operation, cover?) {
    const { purchase } = atTheTill(run, member, billCents);
    return ask(
      run,
      { ...purchase, facts: { ...purchase.facts, merchant } },
      { amountCents: billCents, cover },
      operation,
    );
  }
  if ((await pay('swipe')) !== 'limit') return;

  await (
    await apiOf(run, owner)
  ).family.setTerms({ id: deputy.id, ...stated(deputy), visibility: 'everything', isDeputy: true });
  const { id } = await run.world.services.db
    .selectFrom('limitRequests')
    .select('id')
    .where('reason', '=', merchant)
    .executeTakeFirstOrThrow();
  const { limitRequests } = await apiOf(run, deputy);
  const covers = chance.percent(60);
  const cents = covers ? billCents + Math.ceil(billCents / 50) : billCents - roomIn(member, month);
  const outcome = await outcomeOf(
    covers
      ? limitRequests.cover({ id, confirmation })
      : limitRequests.grant({ id, amountCents: cents, confirmation }),
  );
  agree("A deputy's gift", outcome, cents > roomIn(deputy, deputyMonth) ? 'over_own_limit' : 'ok');
  run.record(account, covers ? 'deputy covers' : 'deputy gives', outcome);
  if (outcome !== 'ok') return;

  if (covers) {
    if ((await pay('pay a covered bill', { deputy, deputyMonth, maxCents: cents })) !== 'approved')
      await limitRequests.withdrawCover({ id });
  } else {
    countAgainst(deputy, deputyMonth, cents);
    member.extraByMonth[month] = (member.extraByMonth[month] ?? 0) + cents;
    await pay('swipe');
  }
}
