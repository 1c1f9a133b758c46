import { createLog, openPool } from '@family/server';
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { throwawayDatabase } from '../support/test-world';

const read = (path) => String(gunzipSync(readFileSync(new URL(path, import.meta.url))));

/** What `record-release.ts` noted beside a release's database. */
export const recordingOf = (format) => JSON.parse(read(`${format}/recording.json.gz`));

/** A new database that holds what that release stored. */
export async function releasedDatabase(format) {
  const database = await throwawayDatabase({ empty: true });
  const pool = openPool(database.url, createLog('error'), 1);
  await pool.query(read(`${format}/database.sql.gz`));
  await pool.end();
  return database;
}
