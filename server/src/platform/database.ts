import type { FastifyBaseLogger } from 'fastify';
import {
  CamelCasePlugin,
  DefaultQueryExecutor,
  Kysely,
  PostgresDialect,
  type KyselyPlugin,
  type Transaction,
} from 'kysely';
import { Pool, TypeOverrides, types, type ClientConfig, type PoolConfig } from 'pg';
import { isEncrypted, type Cipher } from './cipher';
import { fairConnections } from './fair-connections';
import { preparingPool } from './prepared';
import type { DB } from './tables';

export type Database = Kysely<DB>;
export type Tx = Transaction<DB>;

const parsers = new TypeOverrides();
// Keep SQL dates as strings. As a `Date`, a birthday would shift with the server's time zone.
parsers.setTypeParser(types.builtins.DATE, (day) => day);
parsers.setTypeParser(types.builtins.INT8, (digits) => {
  const integer = Number(digits);
  if (!Number.isSafeInteger(integer)) throw new RangeError(`Not a safe integer: ${digits}`);
  return integer;
});

/** Pool options with which the driver decrypts each encrypted value that it reads. */
export function decryptReads(cipher: Cipher): PoolConfig {
  const decrypting = new TypeOverrides(parsers);
  const parseBytes: (text: string) => Buffer = types.getTypeParser(types.builtins.BYTEA);
  decrypting.setTypeParser(types.builtins.BYTEA, (text) => {
    const bytes = parseBytes(text);
    return isEncrypted(bytes) ? cipher.decrypt(bytes) : bytes;
  });
  return { types: decrypting };
}

/** Options with which a connection is closed if PostgreSQL has not answered a query in time. */
export const answeringWithin = (ms: number): ClientConfig => ({
  connectionTimeoutMillis: Math.min(ms, 10_000),
  query_timeout: ms,
  // Only in this mode does the driver close the connection after a timeout. It would otherwise be reused.
  pipeline: true,
  keepAlive: true,
  keepAliveInitialDelayMillis: 5_000,
});

/** Options with which PostgreSQL cancels a slow statement, and the driver gives up a second later. */
export const statementsLimitedTo = (ms: number): ClientConfig => ({
  ...answeringWithin(ms + 1_000),
  statement_timeout: ms,
  // Compiling a statement that sums a few thousand rows takes ten times as long as running it.
  options: '-c jit=off',
  // So that a server that vanishes does not keep an account locked.
  idle_in_transaction_session_timeout: Math.min(ms, 30_000),
});

export function openPool(
  url: string,
  log: FastifyBaseLogger,
  max: number,
  more?: PoolConfig,
): Pool {
  const pool = new Pool({ connectionString: url, max, types: parsers, ...more });
  // Without this listener, a dropped connection would crash the process. The pool reconnects.
  const report = (error: Error) => log.warn({ err: error }, 'Lost a database connection');
  return pool.on('error', () => {}).on('connect', (client) => client.on('error', report));
}

// Without the underscore, a column selected as `withinADay` comes back as `withinAday`.
const camelCase = new CamelCasePlugin({
  maintainNestedObjectKeys: true,
  underscoreBetweenUppercaseLetters: true,
});

/** A query builder on a pool. With `share`, it uses at most that many of the pool's connections at once. */
export function queryBuilder<Tables = DB>(
  pool: Pool,
  { plugins = [], share }: { plugins?: KyselyPlugin[]; share?: number } = {},
) {
  const dialect = new PostgresDialect({ pool: preparingPool(pool) });
  const driver = dialect.createDriver();
  const executor = new DefaultQueryExecutor(
    dialect.createQueryCompiler(),
    dialect.createAdapter(),
    fairConnections(driver, share),
    [...plugins, camelCase],
  );
  return new Kysely<Tables>({ config: { dialect }, dialect, driver, executor });
}
