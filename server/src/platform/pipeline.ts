import type { FastifyBaseLogger } from 'fastify';
import { sql, type CompiledQuery, type RawBuilder } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { PoolClient, QueryResult } from 'pg';
import { camelCase, openPool, queryBuilder } from './database';

/** Sends a statement without waiting for earlier ones to finish. PostgreSQL runs them in order. */
export type Send = <Row>(statement: RawBuilder<Row>) => Promise<Row[]>;

export type Pipeline = ReturnType<typeof openPipeline>;

const STATEMENT_TIME_LIMIT_MS = 10_000;

/**
 * A separate pool for card decisions, in the driver's pipeline mode. A transaction on it takes two
 * round trips: one for its reads, and one for its writes and the commit.
 */
export function openPipeline(url: string, log: FastifyBaseLogger, connections: number) {
  const pool = openPool(url, log, connections, {
    pipeline: true,
    min: 1,
    statement_timeout: STATEMENT_TIME_LIMIT_MS,
    // If PostgreSQL stops responding altogether, the driver times out and drops the connection.
    query_timeout: STATEMENT_TIME_LIMIT_MS + 1_000,
  });
  const db = queryBuilder(pool);

  return {
    /** `decide` does the reads, and returns the writes to send together with the commit. */
    async transaction<Result>(
      decide: (send: Send) => Promise<{ result: Result; writes: RawBuilder<unknown>[] }>,
    ): Promise<Result> {
      const client = await pool.connect();
      const send: Send = (statement) => sendOn(client, statement.compile(db));
      try {
        const [, { result, writes }] = await Promise.all([send(sql`begin`), decide(send)]);
        const ending = [...writes, sql`commit`].map((statement) => statement.compile(db));
        // A write that fails in PostgreSQL turns the commit into a rollback. But a write with a
        // parameter that `pg` cannot serialise is never sent, so the others would commit without it.
        if (!ending.every(({ parameters }) => parameters.every(isPlain)))
          throw new TypeError('A pipelined write takes only plain values');
        await Promise.all(ending.map((query) => sendOn(client, query)));
        client.release();
        return result;
      } catch (error) {
        await send(sql`rollback`).then(
          () => client.release(),
          () => client.release(true),
        );
        throw error;
      }
    },
    end: () => pool.end(),
  };
}

const isPlain = (value: unknown): boolean =>
  Array.isArray(value) ? value.every(isPlain) : value instanceof Date || Object(value) !== value;

const statementNames = new Map<string, string>();

/**
 * Each connection parses and plans a named statement only once. A named statement must list the
 * columns that it returns: with `select *` it would fail as soon as a migration added a column.
 */
function nameOf(text: string): string {
  const name = statementNames.get(text) ?? randomUUID();
  statementNames.set(text, name);
  return name;
}

async function sendOn(client: PoolClient, query: CompiledQuery): Promise<QueryResult['rows']> {
  const result = await client.query({
    name: nameOf(query.sql),
    text: query.sql,
    values: [...query.parameters],
  });
  return (await camelCase.transformResult({ result, queryId: query.queryId })).rows;
}
