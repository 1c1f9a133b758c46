import { sql, type PostgresPool } from 'kysely';
import { randomUUID } from 'node:crypto';
import { DatabaseError, type Pool, type PoolClient } from 'pg';

const MARK = '/* prepared */';

/**
 * Put at the end of a statement, it has each connection plan that statement only once. Planning often takes longer
 * than running. Use it only for frequent writes and lookups by key, where one plan suits every account.
 */
export const prepared = sql.raw(MARK);

/** Whether a statement failed because a migration has changed the columns that it returns. It can be run again. */
export const isOutdatedPlan = (error: unknown) =>
  error instanceof DatabaseError && error.routine === 'RevalidateCachedQuery';

const namesByText = new Map<string, string>();

async function run(client: PoolClient, text: string, values: unknown[]) {
  if (!text.endsWith(MARK)) return client.query(text, values);
  const name = namesByText.get(text) ?? randomUUID();
  namesByText.set(text, name);
  try {
    return await client.query({ name, text, values });
  } catch (error) {
    // After a value that it cannot send, the driver closes the statement but still thinks that it exists.
    if (isOutdatedPlan(error) || !(error instanceof DatabaseError)) namesByText.delete(text);
    throw error;
  }
}

/** The pool, as the query builder uses it. */
export const preparingPool = (pool: Pool): PostgresPool => ({
  end: () => pool.end(),
  // @ts-expect-error `query` lacks its second form, for cursors, which we do not use.
  async connect() {
    const client = await pool.connect();
    return {
      query: (text: string, values: unknown[]) => run(client, text, values),
      release: (isBroken?: boolean) => client.release(isBroken),
    };
  },
});
