import { readdir, readFile } from 'node:fs/promises';
import { Migrator, sql, type Migration } from 'kysely';
import { migrationsFolder } from '../paths';
import type { Database } from './database';

/** Applies what is new in `migrations/`, under a lock, so servers can start together. */
export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('Could not migrate the database', { cause: error });
}

async function getMigrations() {
  const migrations: Record<string, Migration> = {};
  for (const file of await readdir(migrationsFolder)) {
    if (!file.endsWith('.sql')) continue;
    migrations[file] = {
      async up(db) {
        await sql.raw(await readFile(migrationsFolder + file, 'utf8')).execute(db);
      },
    };
  }
  return migrations;
}
