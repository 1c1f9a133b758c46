import { randomUUID } from 'node:crypto';
import { lockAccount, post } from '@family/server';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';

const { world, person } = await startApi();
await person({ balanceCents: 50_00 });

const posting = (entries) => `
  with posting as (insert into postings (key, kind, posted_at) values ('test', 'adjustment', now()) returning id)
  insert into entries (posting_id, ledger_account, amount_cents, posted_at)
  select id, name::ledger_account, cents, now() from posting, (values ${entries}) as given (name, cents)`;

test.each([
  ['an unbalanced posting', posting(`('fees', 5), ('platform_cash', -4)`), 'must sum to zero'],
  [
    'a customer entry without an account',
    posting(`('fees', 5), ('spendable', -5)`),
    'check constraint',
  ],
  [
    "a family's cash without an account",
    posting(`('fees', 5), ('family_cash', -5)`),
    'check constraint',
  ],
  [
    'a posting without a kind',
    `insert into postings (key, posted_at) values ('test', now())`,
    'not-null',
  ],
  [
    'a second posting for one cause',
    'insert into postings (key, kind, posted_at) select key, kind, now() from postings',
    'duplicate key',
  ],
  ['to change an entry', 'update entries set amount_cents = -amount_cents', 'never changes'],
  ['to delete an entry', 'delete from entries', 'never changes'],
  ['to empty the entries', 'truncate entries', 'never changes'],
  ['to redate a posting', 'update postings set posted_at = now()', 'never changes'],
  ['to delete a posting', 'delete from postings', 'never changes'],
  [
    'to change a posted transaction',
    `update transactions set counterparty = 'Other'`,
    'never changes',
  ],
  [
    'to change an amount under cover of blanking a name',
    `update transactions set counterparty = '', amount_cents = 1`,
    'never changes',
  ],
  ['to delete a posted transaction', 'delete from transactions', 'never changes'],
  ['to empty the transactions', 'truncate transactions cascade', 'never changes'],
])('PostgreSQL refuses %s', async (_what, statement, error) => {
  await expect(sql.raw(statement).execute(world.services.db)).rejects.toThrow(error);
});

test('one account keeps several balances, and each entry records its own balance', async () => {
  const { db } = world.services;
  const { accountId } = await person();
  const [tuition, roof] = [randomUUID(), randomUUID()];
  await db.transaction().execute(async (tx) => {
    const account = await lockAccount(tx, accountId);
    const intoJar = (jarId, cents) => ({
      kind: 'adjustment',
      key: randomUUID(),
      account,
      jarId,
      entries: { jar: cents, credits_and_losses: -cents },
    });
    const now = world.outside.clock.now();
    await post(tx, now, [intoJar(tuition, 30_00), intoJar(roof, 5_00), intoJar(tuition, -10_00)]);
    await post(tx, now, [intoJar(roof, 1_00)]);
  });

  const entries = await db
    .selectFrom('entries')
    .select(['jarId', 'balanceCents'])
    .where('accountId', '=', accountId)
    .orderBy('seq')
    .execute();
  expect(entries.map(Object.values)).toEqual([
    [tuition, 30_00],
    [roof, 5_00],
    [tuition, 20_00],
    [roof, 6_00],
  ]);
});
