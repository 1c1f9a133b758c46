import { createLog, openPreparedPool } from '@family/server';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { throwawayDatabase } from '../support/test-world';

const database = await throwawayDatabase({ empty: true });
const pool = openPreparedPool(database.url, createLog('error'), 1);
afterAll(() => pool.end().then(database.drop));

const write = (...writes) =>
  pool.transaction(async (execute) => {
    for (const statement of writes) await execute(statement);
    return 'done';
  });
const insert = (note) => sql`insert into notes values (${note})`;
const stored = () => pool.transaction((execute) => execute(sql`table notes`));

beforeEach(async () => {
  await write(sql`drop table if exists notes`, sql`create table notes (note text unique)`);
});

test.each([
  ['breaks a constraint', insert('first'), 'duplicate key'],
  ['cannot be parsed', sql`insert into nowhere values (${'second'})`, 'does not exist'],
  ['has a value that cannot be sent', insert({ cents: 1n }), 'BigInt'],
  [
    'loses its connection',
    sql`select pg_terminate_backend(pg_backend_pid())`,
    /terminat|ECONNRESET/,
  ],
])('a write that %s commits nothing, and the next transaction works', async (_how, bad, cause) => {
  await expect(write(insert('first'), bad, insert('third'))).rejects.toThrow(cause);

  expect(await write(insert('later'))).toBe('done');
  expect(await stored()).toEqual([{ note: 'later' }]);
});
