import { sql } from 'kysely';

/** Every row of every table as text, job queue included, to show what is kept nowhere. */
export async function everythingStored({ services: { db } }) {
  const { rows: tables } = await sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname in ('public', 'graphile_worker')`.execute(db);
  const all = tables.map(({ name }) => `select stored::text as line from ${name} as stored`);
  return db.transaction().execute(async (tx) => {
    // So that text kept in a bytea column shows as text.
    await sql`set local bytea_output = 'escape'`.execute(tx);
    const { rows } = await sql.raw(all.join(' union all ')).execute(tx);
    return rows.map(({ line }) => line).join('\n');
  });
}
