import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';

const { world, person } = await startApi();
await person({ balanceCents: 50_00 });

const posting = (entries) => `
  with posting as (insert into postings (key, posted_at) values ('test', now()) returning id)
  insert into entries (posting_id, book, amount_cents, posted_at)
  select id, name::book, cents, now() from posting, (values ${entries}) as given (name, cents)`;

test.each([
  ['an unbalanced posting', posting(`('fees', 5), ('bank_partner', -4)`), 'must sum to zero'],
  [
    'a customer entry without an account',
    posting(`('fees', 5), ('customer', -5)`),
    'check constraint',
  ],
  [
    'a second posting for one cause',
    'insert into postings (key, posted_at) select key, now() from postings',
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
