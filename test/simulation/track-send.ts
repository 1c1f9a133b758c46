import { chanceFrom } from '../support/chance';
import { debit } from './model/sends';

/** Debits a send in the model, and gives it its own source of chance. */
export function trackSend(run, member, order) {
  const number = run.sends.length;
  const made = debit(member, order, run.now());
  Object.assign(made, { number, chance: chanceFrom(`${run.seed}:send:${number}`) });
  run.sends.push(made);
  run.sendsById.set(made.id, made);
}
