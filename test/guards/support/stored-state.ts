import { sql } from 'kysely';
import { decryptedRows, storedRows } from '../../support/database-rows';
import { jobsTried } from '../../support/notices';

/** A refused request rightly counts towards a rate limit, and a timer renews and deletes job leases. */
const bookkeeping = ['public.rate_limits', 'public.job_leases'];

/** Every stored row that a refused request must leave alone. */
async function storedState(world) {
  // Mail and pushes mark their rows as they go out.
  await jobsTried(world);
  return new Set(
    (await storedRows(world))
      .filter(({ source }) => !bookkeeping.includes(source))
      .map(({ source, line }) => `${source} ${line}`),
  );
}

/** Every row of ours as JSON, in which a hash is hex and so cannot look like odd text. */
export async function storedText(world) {
  const { db } = world.services;
  const { rows: tables } =
    await sql`select tablename from pg_tables where schemaname = 'public'`.execute(db);
  const all = tables.map(
    ({ tablename }) =>
      sql`select to_json(stored)::text as line from ${sql.table(tablename)} stored`,
  );
  const { rows } = await sql.join(all, sql` union all `).execute(db);
  return [...rows, ...(await decryptedRows(world, 'hex'))].map(({ line }) => line);
}

/** The rows that came, went or changed while `act` ran. */
export async function changesBy(world, act) {
  const before = await storedState(world);
  await act();
  const after = await storedState(world);
  return [...before, ...after].filter((row) => before.has(row) !== after.has(row));
}

/** Copies every table. The result puts the copies back, far sooner than a new family could be made. */
export async function checkpoint(world) {
  const { db } = world.services;
  async function run(...statements) {
    await jobsTried(world);
    await sql.raw(statements.flat().join(';')).execute(db);
  }
  const { rows: tables } = await sql`
    select format('%I.%I', table_schema, table_name) as name,
      format('outside.%I', 'saved_' || table_schema || '_' || table_name) as copy,
      string_agg(quote_ident(column_name), ',') as columns
    from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema in ('public', 'outside') and table_type = 'BASE TABLE' and is_generated = 'NEVER'
    group by table_schema, table_name`.execute(db);
  await run(
    tables.map(
      ({ name, copy, columns }) => `create table ${copy} as select ${columns} from ${name}`,
    ),
  );

  // Foreign keys are checked when a statement ends, so within one the tables' order is free.
  const together = (change) =>
    `with ${tables.map((table, place) => `t${place} as (${change(table)})`).join()} select`;
  // The ledger's triggers refuse deletions.
  const { rows: guarded } = await sql`
    select distinct tgrelid::regclass::text as name from pg_trigger
    where not tgisinternal and pg_table_is_visible(tgrelid)`.execute(db);
  const triggers = (how) => guarded.map(({ name }) => `alter table ${name} ${how} trigger user`);
  return () =>
    run(
      triggers('disable'),
      together(({ name }) => `delete from ${name}`),
      together(
        ({ name, copy, columns }) =>
          `insert into ${name} (${columns}) overriding system value table ${copy}`,
      ),
      'set constraints all immediate',
      triggers('enable'),
    );
}
