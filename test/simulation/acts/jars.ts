import { agree, outcomeOf } from '../checks';
import { moveToJar } from '../model/accounts';
import { apiOf, confirmation } from './people';

/** Mostly an amount that is there to move, and sometimes all of it or a cent more. */
export async function moveSavings(run) {
  const { chance } = run;
  const account = chance.oneOf(run.open);
  const api = await apiOf(run, account.members[0]);
  const name = chance.oneOf(['Tuition', 'Roof']);
  const { id } = await api.jars.create({ accountId: account.id, name });

  const goesIn = chance.percent(55);
  const mostCents = Math.max(goesIn ? account.balanceCents : (account.jars[name] ?? 0), 0);
  const amountCents = Math.max(
    chance.percent(85)
      ? chance.between(0, Math.floor(mostCents / 2))
      : mostCents + chance.between(0, 1),
    1,
  );
  const move = { id, moveId: chance.uuid(), amountCents, confirmation };
  const tap = () => outcomeOf(goesIn ? api.jars.deposit(move) : api.jars.withdraw(move));

  const expected = amountCents > mostCents ? 'too_much_to_move' : 'ok';
  for (const outcome of await Promise.all(chance.percent(20) ? [tap(), tap()] : [tap()]))
    agree(`A move of ${amountCents} cents`, outcome, expected);
  if (expected === 'ok') moveToJar(account, name, goesIn ? amountCents : -amountCents);
  run.record(account, 'move savings', expected);
}
