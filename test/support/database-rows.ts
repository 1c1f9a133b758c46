import { encryptedColumns } from '@family/server';
import { sql } from 'kysely';
import { expect } from 'vitest';

/** The plain values of the encrypted columns, with bytes as text. */
export async function decryptedRows({ services: { db } }, encoding = 'utf8') {
  const readable = (value) =>
    Buffer.isBuffer(value) ? value.toString(encoding) : JSON.stringify(value);
  const found = [];
  for (const [table, columns] of Object.entries(encryptedColumns)) {
    const source = `public.${table.replace(/[A-Z]/g, '_$&').toLowerCase()}`;
    for (const row of await db
      .selectFrom(table)
      .select(['id', ...columns])
      .execute())
      found.push({ source, line: Object.values(row).map(readable).join() });
  }
  return found;
}

/** All that the server could read back. */
export const storedRows = async (world) => [
  ...(await dumpedRows(world)),
  ...(await decryptedRows(world)),
];

/** Every row of every table but the stand-ins' own, as a dump has it. That includes the job queue. */
async function dumpedRows({ services: { db } }) {
  const { rows: tables } = await sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('outside', 'pg_catalog', 'information_schema')`.execute(db);
  const all = tables.map(
    ({ name }) => `select '${name}' as source, stored::text as line from ${name} as stored`,
  );
  return db.transaction().execute(async (tx) => {
    // So that text kept in a bytea column shows as text.
    await sql`set local bytea_output = 'escape'`.execute(tx);
    return (await sql.raw(all.join(' union all ')).execute(tx)).rows;
  });
}

/** To show what is kept nowhere. */
export const everythingStored = async (world) =>
  (await storedRows(world)).map(({ line }) => line).join('\n');

/** Where a dump shows the sample people's birth dates or streets, or the numbers of these accounts. */
export async function detailsInDump(world, accounts) {
  const numbers = accounts.flatMap(({ accountNumber, iban, clabe, mobile, walletAddress }) =>
    [accountNumber, iban, clabe, mobile, walletAddress].filter(Boolean),
  );
  expect(numbers.length).toBeGreaterThan(3);
  const rows = await dumpedRows(world);
  return ['1988-04-12', '1961-09-03', '12 Sample Avenue', '8 Sample Street', ...numbers].flatMap(
    (detail) =>
      rows
        .filter(({ line }) => line.includes(detail))
        .map(({ source }) => `${detail} in ${source}`),
  );
}
