import { prepared } from '@family/server';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { atOnce } from '../support/outcomes';

const { world } = await startApi();
const { db } = world.services;

const write = (...writes) =>
  db.transaction().execute(async (tx) => {
    for (const statement of writes) await statement.execute(tx);
    return 'done';
  });
const insert = (word) => sql`insert into words values (${word}) ${prepared}`;
const stored = async () => (await sql`table words ${prepared}`.execute(db)).rows;

beforeEach(async () => {
  await write(sql`drop table if exists words`, sql`create table words (word text unique)`);
});

test.each([
  ['breaks a constraint', insert('first'), 'duplicate key'],
  ['cannot be parsed', sql`insert into nowhere values (${'second'}) ${prepared}`, 'does not exist'],
  ['has a value that cannot be sent', insert({ cents: 1n }), 'BigInt'],
  [
    'loses its connection',
    sql`select pg_terminate_backend(pg_backend_pid())`,
    /terminat|ECONNRESET/,
  ],
])('a write that %s commits nothing, and the next transaction works', async (_how, bad, cause) => {
  await expect(write(insert('first'), bad, insert('third'))).rejects.toThrow(cause);
  expect(await write(insert('later'))).toBe('done');
  expect(await stored()).toEqual([{ word: 'later' }]);
});

test("a prepared statement goes on working after another server's migration has added a column", async () => {
  await write(insert('first'));
  await atOnce(10, stored);
  await write(sql`alter table words add letters integer default 5`);
  for (const rows of await atOnce(10, stored))
    expect(rows).toEqual([{ word: 'first', letters: 5 }]);
});
