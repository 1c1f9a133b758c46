import type { FastifyBaseLogger } from 'fastify';
import { sql, type CompiledQuery, type RawBuilder } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { PoolClient, QueryResult } from 'pg';
import { camelCase, openPool, queryBuilder } from './database';

/** Sends a statement at once, behind those not yet answered. PostgreSQL runs them in that order. */
export type Send = <Row>(statement: RawBuilder<Row>) => Promise<Row[]>;

export type Pipeline = ReturnType<typeof openPipeline>;

const STATEMENT_TIME_LIMIT_MS = 10_000;

/** Connections of their own, for transactions that wait for PostgreSQL twice: to read, and to commit. */
export function openPipeline(url: string, log: FastifyBaseLogger, connections: number) {
  const pool = openPool(url, log, connections, {
    pipeline: true,
    min: 1,
    statement_timeout: STATEMENT_TIME_LIMIT_MS,
    // For a PostgreSQL that has vanished without a word. The driver then drops the connection.
    query_timeout: STATEMENT_TIME_LIMIT_MS + 1_000,
  });
  const db = queryBuilder(pool);

  return {
    /** `decide` reads what it needs. The writes that it returns go out together with the commit. */
    async transaction<Result>(
      decide: (send: Send) => Promise<{ result: Result; writes: RawBuilder<unknown>[] }>,
    ): Promise<Result> {
      const client = await pool.connect();
      const send: Send = (statement) => sendOn(client, statement.compile(db));
      try {
        const [, { result, writes }] = await Promise.all([send(sql`begin`), decide(send)]);
        const ending = [...writes, sql`commit`].map((statement) => statement.compile(db));
        // After a write that fails, PostgreSQL takes the commit for a rollback. But of a write
        // whose values the driver cannot serialise, it would never hear.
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
  // What is sent together leaves in one write, which is most of a statement's cost to us.
  const { stream } = client.connection;
  stream.cork();
  queueMicrotask(() => stream.uncork());
  const result = await client.query({
    name: nameOf(query.sql),
    text: query.sql,
    values: [...query.parameters],
  });
  return (await camelCase.transformResult({ result, queryId: query.queryId })).rows;
}
