import { sign } from '@family/dev';
import assert from 'node:assert/strict';
import { hearOfDeposit } from './model/deposits';
import { hearOfPurchase } from './model/purchases';
import { hearOfPayout } from './model/sends';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

const delays = [
  [80, { mostMs: 0 }],
  [17, { mostMs: 5 * MINUTE, fault: 'event delayed by minutes' }],
  [3, { mostMs: 20 * DAY, fault: 'event delayed by days' }],
];

/** Tells the model of an event that has reached the server, by webhook or because it asked. */
export function hear(run, event) {
  if (event.type === 'deposit.landed') {
    const deposit = run.depositsById.get(event.depositId);
    hearOfDeposit(deposit, event);
    run.unconverted.add(deposit);
  } else if (event.type === 'purchase.updated') {
    hearOfPurchase(run.purchasesById.get(event.purchaseId), event, run.now());
  } else if (event.transferId) {
    hearOfPayout(run.sendsById.get(event.transferId), event.type.replace('payout.', ''));
  }
}

/** Puts a partner's event about `subject` on its way, unless it is lost. */
export function emit(run, subject, event) {
  const { chance, faulty } = run;
  if (faulty && chance.percent(3)) {
    run.faults.count('event lost');
    return;
  }
  subject.emitted = (subject.emitted ?? 0) + 1;
  const message = { id: chance.uuid(), place: subject.emitted, subject, event };
  const copies = faulty && chance.percent(5) ? chance.between(2, 3) : 1;
  for (let copy = 0; copy < copies; copy += 1) {
    const { mostMs, fault } = faulty ? chance.weighted(delays) : { mostMs: 0 };
    if (fault) run.faults.count(fault);
    run.inTransit.push({ message, dueAt: run.now() + chance.between(0, mostMs) });
  }
}

/** Takes over the stand-ins' events about payouts and collections, in an order that no race decides. */
export async function collectEvents(run) {
  const rows = await run.world.outside.store.deleteFrom('outside.outbox').returningAll().execute();
  const issuer = { number: -1, account: {} };
  const said = rows
    .map((row) => ({ ...row, subject: run.sendsById.get(row.event.transferId) ?? issuer }))
    .toSorted((a, b) => a.subject.number - b.subject.number || a.seq - b.seq);
  for (const { subject, event } of said) emit(run, subject, event);
}

/** Delivers any one event that is due, and returns whether there was one. */
export async function deliverOne(run) {
  const now = run.now();
  const arriving = run.chance.oneOf(run.inTransit.filter(({ dueAt }) => dueAt <= now));
  if (!arriving) return false;
  run.inTransit.splice(run.inTransit.indexOf(arriving), 1);

  const { id, event, subject, place } = arriving.message;
  const post = () => run.world.postWebhook('payments', sign({ id, event }));
  const twice = run.faulty && run.chance.percent(2);
  const replies = await Promise.all(twice ? [post(), post()] : [post()]);
  assert(!replies.includes(null), `The server did not take ${JSON.stringify(event)}`);
  hear(run, event);

  if (twice) run.faults.count('event delivered twice at once');
  if (place < subject.newestArrived) run.faults.count('event overtaken by a later one');
  else subject.newestArrived = place;
  if (run.arrived.has(id)) run.faults.count('event repeated');
  else run.record(subject.account, 'event', event.type);
  run.arrived.set(id, run.arrived.get(id) ?? now);
  return true;
}
