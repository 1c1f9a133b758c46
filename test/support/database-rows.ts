import { sql } from 'kysely';

/** Every row of every table but the stand-ins' own, as text. That includes the job queue. */
export async function storedRows({ services: { db } }) {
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
