import assert from 'node:assert/strict';
import { sign } from '@family/dev';
import { hearOfPayout } from './model/sends';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

const delays = [
  [80, { mostMs: 0 }],
  [17, { mostMs: 5 * MINUTE, fault: 'event delayed by minutes' }],
  [3, { mostMs: 20 * DAY, fault: 'event delayed by days' }],
];

/** Puts a partner's event about `subject` on its way. `hear` tells the model whenever it arrives. */
export function emit(run, subject, event, hear) {
  const { chance, faulty } = run;
  subject.emitted = (subject.emitted ?? 0) + 1;
  const message = { id: chance.uuid(), place: subject.emitted, subject, event, hear };
  const copies = faulty && chance.percent(5) ? chance.between(2, 3) : 1;
  for (let copy = 0; copy < copies; copy += 1) {
    const { mostMs, fault } = faulty ? chance.weighted(delays) : { mostMs: 0 };
    if (fault) run.faults.count(fault);
    run.inTransit.push({ message, dueAt: run.now() + chance.between(0, mostMs) });
  }
}

/** Takes over what the payout stand-in has to say, in an order that no race decides. */
export async function collectPayoutEvents(run) {
  const rows = await run.world.outside.store.deleteFrom('outside.outbox').returningAll().execute();
  const said = rows
    .map((row) => ({ ...row, send: run.sendsById.get(row.event.transferId) }))
    .toSorted((a, b) => a.send.number - b.send.number || a.seq - b.seq);
  for (const { send, event } of said)
    emit(run, send, event, () => hearOfPayout(send, event.type.replace('payout.', '')));
}

/** Delivers any one event that is due, and returns whether there was one. */
export async function deliverOne(run) {
  const now = run.now();
  const arriving = run.chance.oneOf(run.inTransit.filter(({ dueAt }) => dueAt <= now));
  if (!arriving) return false;
  run.inTransit.splice(run.inTransit.indexOf(arriving), 1);

  const { id, event, subject, place, hear } = arriving.message;
  const post = () => run.world.postWebhook('payments', sign({ id, event }));
  const twice = run.faulty && run.chance.percent(2);
  const replies = await Promise.all(twice ? [post(), post()] : [post()]);
  assert(!replies.includes(null), `The server did not take ${JSON.stringify(event)}`);
  hear();

  if (twice) run.faults.count('event delivered twice at once');
  if (place < subject.newestArrived) run.faults.count('event overtaken by a later one');
  else subject.newestArrived = place;
  if (run.arrived.has(id)) run.faults.count('event repeated');
  else run.record(subject.account, 'event', event.type);
  run.arrived.add(id);
  return true;
}
