import type { FastifyBaseLogger } from 'fastify';
import { sql, type RawBuilder } from 'kysely';
import type { PoolClient, QueryResult } from 'pg';
import { camelCase, openPool, queryBuilder } from './database';
import { runPrepared } from './prepared';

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
  });
  const db = queryBuilder(pool);

  const senderOn =
    (client: PoolClient): Send =>
    (statement): Promise<QueryResult['rows']> => {
      // Not async, so that a statement that cannot be compiled keeps the commit from being sent.
      const { sql: text, parameters, queryId } = statement.compile(db);
      // What is sent together leaves in one write, which is most of a statement's cost to us.
      const { stream } = client.connection;
      stream.cork();
      queueMicrotask(() => stream.uncork());
      return runPrepared(client, text, [...parameters])
        .then((result) => camelCase.transformResult({ result, queryId }))
        .then(({ rows }) => rows);
    };

  return {
    /** `decide` reads what it needs. The writes that it returns go out together with the commit. */
    async transaction<Result>(
      decide: (send: Send) => Promise<{ result: Result; writes: RawBuilder<unknown>[] }>,
    ): Promise<Result> {
      const client = await pool.connect();
      const send = senderOn(client);
      try {
        const [, { result, writes }] = await Promise.all([send(sql`begin`), decide(send)]);
        // After a write that fails, PostgreSQL takes the commit for a rollback.
        await Promise.all([...writes, sql`commit`].map(send));
        return result;
      } catch (error) {
        await send(sql`rollback`);
        throw error;
      } finally {
        client.release();
      }
    },
    end: () => pool.end(),
  };
}
