import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, DatabaseError, escapeIdentifier } from 'pg';
import { NotSetUp } from './long-run';

const NO_SUCH_DATABASE = '3D000';

class NoPostgres extends NotSetUp {
  constructor(cause: unknown) {
    const why = cause instanceof Error && cause.message ? ` (${cause.message})` : '';
    super(
      `PostgreSQL did not let us in${why}: start it, or set DATABASE_URL to an address like postgres://user:password@localhost:5432/family_dev.`,
    );
  }
}

/** A database on the server that `DATABASE_URL` names, or else wherever a bare `psql` would go. */
export function databaseUrlFor(name: string): string {
  const { DATABASE_URL, PGHOST, PGUSER, PGPORT = '5432' } = process.env;
  const url = new URL(DATABASE_URL || 'postgres://');
  url.pathname = `/${name}`;
  if (!DATABASE_URL) {
    // `pg` reads the other PG* variables itself, but defaults to TCP and to $USER.
    const socket = ['/var/run/postgresql', '/tmp'].find((folder) =>
      existsSync(`${folder}/.s.PGSQL.${PGPORT}`),
    );
    url.searchParams.set('host', PGHOST ?? socket ?? 'localhost');
    url.searchParams.set('user', PGUSER ?? userInfo().username);
  }
  return url.href;
}

export async function ensureDatabase(url: string): Promise<void> {
  try {
    await run(url, 'select 1');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === NO_SUCH_DATABASE))
      throw new NoPostgres(error);
    await createDatabase(url);
  }
}

export const createDatabase = (url: string, template = 'template1') =>
  administer(url, (name) => `create database ${name} template ${escapeIdentifier(template)}`);

export function sandboxDatabaseUrl(): string {
  // `pg` takes its default user from $USER, which can be unset.
  process.env.PGUSER ??= userInfo().username;
  return process.env.DATABASE_URL || databaseUrlFor('family_dev');
}

/** For a throwaway database: commits no longer wait for the disk. */
export const skipDiskSync = (url: string) =>
  administer(url, (name) => `alter database ${name} set synchronous_commit = off`);

export const dropDatabase = (url: string) =>
  administer(url, (name) => `drop database if exists ${name} with (force)`);

function administer(url: string, statement: (name: string) => string): Promise<void> {
  const server = new URL(url);
  const name = decodeURIComponent(server.pathname.slice(1));
  server.pathname = '/postgres';
  return run(server.href, statement(escapeIdentifier(name)));
}

async function run(url: string, statement: string): Promise<void> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 5_000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}
