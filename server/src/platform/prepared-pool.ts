import { randomUUID } from 'node:crypto';
import type { FastifyBaseLogger } from 'fastify';
import { sql, type CompiledQuery, type RawBuilder } from 'kysely';
import type { PoolClient, QueryResult } from 'pg';
import { camelCase, openPool, queryBuilder, type Tx } from './database';

// Card decisions have a pool of their own, so that other work never makes them wait for a connection.
// Its statements are prepared: each connection parses and plans one only once, which makes decisions
// about a sixth faster. A prepared statement must list the columns that it returns, because `select *`
// fails as soon as a migration adds a column.

export type Execute = <Row>(statement: RawBuilder<Row>) => Promise<Row[]>;

export type PreparedPool = ReturnType<typeof openPreparedPool>;

/** Runs a statement in an ordinary transaction, or in one from this pool. */
export const rowsOf = async <Row>(tx: Tx | Execute, statement: RawBuilder<Row>) =>
  typeof tx === 'function' ? tx(statement) : (await statement.execute(tx)).rows;

const STATEMENT_TIME_LIMIT_MS = 10_000;

export function openPreparedPool(url: string, log: FastifyBaseLogger, connections: number) {
  const pool = openPool(url, log, connections, {
    min: 1,
    statement_timeout: STATEMENT_TIME_LIMIT_MS,
    // If PostgreSQL stops responding altogether, the driver times out and drops the connection.
    query_timeout: STATEMENT_TIME_LIMIT_MS + 1_000,
  });
  const db = queryBuilder(pool);

  return {
    async transaction<Result>(work: (execute: Execute) => Promise<Result>): Promise<Result> {
      const client = await pool.connect();
      const execute: Execute = (statement) => executePrepared(client, statement.compile(db));
      try {
        await execute(sql`begin`);
        const result = await work(execute);
        await execute(sql`commit`);
        client.release();
        return result;
      } catch (error) {
        // Closing the connection rolls back, and discards any statement that failed to prepare.
        client.release(true);
        throw error;
      }
    },
    end: () => pool.end(),
  };
}

const statementNames = new Map<string, string>();

async function executePrepared(
  client: PoolClient,
  query: CompiledQuery,
): Promise<QueryResult['rows']> {
  const name = statementNames.get(query.sql) ?? randomUUID();
  statementNames.set(query.sql, name);
  const result = await client.query({ name, text: query.sql, values: [...query.parameters] });
  return (await camelCase.transformResult({ result, queryId: query.queryId })).rows;
}
