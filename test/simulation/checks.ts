import { audit, reconcileNow } from '@family/server';
import assert from 'node:assert/strict';
import { requireNone } from '../support/long-runs';
import { partnerFaults } from '../support/partner-faults';
import { savedIn } from './model/accounts';

export function agree(about, product, model) {
  const [found, predicted] = [JSON.stringify(product), JSON.stringify(model)];
  assert(found === predicted, `${about} is ${found}, and the model says ${predicted}`);
}

/** What `describe` makes of a call's reply, or the refusal's code. */
export const outcomeOf = (call, describe = (_reply) => 'ok') =>
  call.then(describe, (error) => error.refusal?.code ?? Promise.reject(error));

/** From the database, since nobody can sign in to a closed account. */
export async function checkBalances({ world, accounts }) {
  requireNone(world.errors);
  const rows = await world.services.db
    .selectFrom('accounts')
    .select(['id', 'balanceCents'])
    .execute();
  const balances = new Map(rows.map(({ id, balanceCents }) => [id, balanceCents]));
  for (const [number, { id, balanceCents }] of accounts.entries())
    if (balances.get(id) !== balanceCents) {
      const latest = await world.services.db
        .selectFrom('transactions')
        .select(['type', 'rail', 'state', 'amountCents', 'occurredAt'])
        .where('accountId', '=', id)
        .orderBy('seq', 'desc')
        .limit(4)
        .execute();
      agree(
        `After ${JSON.stringify(latest.map(Object.values))}, the balance of account ${number}`,
        balances.get(id),
        balanceCents,
      );
    }
}

/** Settlement must have left each family's money in its own account at the partner. */
async function checkCash({ world, accounts }) {
  const rows = await world.outside.store.selectFrom('outside.cash').selectAll().execute();
  const cash = new Map(rows.map(({ account, cents }) => [account, cents]));
  // Once the partner has deleted a former customer, nothing can be settled. Their cash is still compared with our books.
  const deleted = await world.services.db
    .selectFrom('users')
    .select('customerId')
    .where('customerClosed', '=', true)
    .execute();
  for (const [number, { customerId, balanceCents, heldCents, jars, closed }] of accounts.entries())
    if (!closed || !deleted.some((user) => user.customerId === customerId))
      agree(
        `The cash of account ${number}`,
        cash.get(customerId) ?? 0,
        Math.max(balanceCents + heldCents + savedIn({ jars }), 0),
      );
  agree('What reconciliation finds', await reconcileNow(world.services), []);
}

export async function checkSettled(run) {
  const { db } = run.world.services;
  requireNone([...(await audit(db)), ...(await partnerFaults(db))]);
  const { doneThrough } = await db
    .selectFrom('dailyTasks')
    .selectAll()
    .where('id', '=', 'audit')
    .executeTakeFirstOrThrow();
  agree(
    'Whether the daily audit is up to date',
    run.now() - doneThrough <= 24 * 60 * 60 * 1_000,
    true,
  );
  agree(
    'What the daily audits found',
    await db.selectFrom('auditFaults').select('fault').execute(),
    [],
  );
  agree(
    'The sends that were paid without their code',
    run.sends.filter((send) => send.wasPaidWithoutCode).length,
    0,
  );
  await checkBalances(run);
  await checkCash(run);

  // Older events have been deleted.
  const keptFrom = run.now() - 90 * 24 * 60 * 60 * 1_000;
  const events = await db
    .selectFrom('partnerEvents')
    .select(['id', 'attempts'])
    .where('id', 'like', 'payments:%')
    .where('receivedAt', '>=', new Date(keptFrom))
    .execute();
  agree(
    'The number of events taken',
    events.length,
    [...run.arrived.values()].filter((at) => at >= keptFrom).length,
  );
  agree(
    'The events applied more than once',
    events.filter(({ attempts }) => attempts > 1),
    [],
  );

  const transfers = await db.selectFrom('transfers').select(['id', 'state']).execute();
  agree('The number of transfers', transfers.length, run.sends.length);
  for (const { id, state } of transfers)
    agree(`Transfer ${id}`, state, run.sendsById.get(id).state);
}
