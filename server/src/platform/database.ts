import type { FastifyBaseLogger } from 'fastify';
import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type Transaction,
  type KyselyPlugin,
} from 'kysely';
import { Pool, TypeOverrides, types, type PoolConfig } from 'pg';
import { isEncrypted, type Cipher } from './cipher';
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

/** TCP keep-alive detects a dead connection in minutes, not hours. */
export const keepAlive = { keepAlive: true, keepAliveInitialDelayMillis: 5_000 };

export function openPool(
  url: string,
  log: FastifyBaseLogger,
  max: number,
  more?: PoolConfig,
): Pool {
  const pool = new Pool({
    connectionString: url,
    max,
    types: parsers,
    connectionTimeoutMillis: 10_000,
    ...keepAlive,
    // So that a server that vanishes does not keep an account locked.
    idle_in_transaction_session_timeout: 30_000,
    ...more,
  });
  // Without this listener, a dropped connection would crash the process. The pool reconnects.
  const report = (error: Error) => log.warn({ err: error }, 'Lost a database connection');
  return pool.on('error', () => {}).on('connect', (client) => client.on('error', report));
}

// Without the underscore, a column selected as `withinADay` comes back as `withinAday`.
export const camelCase = new CamelCasePlugin({
  maintainNestedObjectKeys: true,
  underscoreBetweenUppercaseLetters: true,
});

export const queryBuilder = <Tables = DB>(pool: Pool, plugins: KyselyPlugin[] = []) =>
  new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [...plugins, camelCase],
  });
