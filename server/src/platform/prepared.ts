import type { PostgresPool } from 'kysely';
import { randomUUID } from 'node:crypto';
import { DatabaseError, type Pool, type PoolClient } from 'pg';

/** Lists of different lengths make different statements, and each connection keeps all that it is given. */
const MOST_PREPARED = 1_000;

const names = new Map<string, string>();

function nameOf(text: string): string | undefined {
  if (!names.has(text) && names.size < MOST_PREPARED) names.set(text, randomUUID());
  return names.get(text);
}

const RESULT_TYPE_CHANGED = '0A000';

/** A newer server's migration has added a column, so everything is prepared afresh. */
function forgetIfOutdated(error: unknown): never {
  if (error instanceof DatabaseError && error.code === RESULT_TYPE_CHANGED) names.clear();
  throw error;
}

/** Has each connection parse and plan a statement once, which often costs more than running it. */
export const runPrepared = (client: PoolClient, text: string, values: unknown[]) =>
  // Without values it may be several statements, which cannot be prepared.
  client
    .query({ text, values, name: values.length > 0 ? nameOf(text) : undefined })
    .catch(forgetIfOutdated);

export const preparing = (pool: Pool): PostgresPool => ({
  end: () => pool.end(),
  async connect() {
    const client = await pool.connect();
    const query = (text: string, values: unknown[]) => runPrepared(client, text, values);
    return Object.assign(Object.create(null), { query, release: () => client.release() });
  },
});
