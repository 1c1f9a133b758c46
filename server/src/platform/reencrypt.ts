import { sql } from 'kysely';
import type { Cipher } from './cipher';
import type { Database } from './database';
import { encryptedColumns } from './encrypted-columns';

const PAGE_SIZE = 500;

/** Encrypts with the current key every value that has another, or none. Servers can keep running. Returns how many there were. */
export async function reencrypt(db: Database, cipher: Cipher): Promise<number> {
  let count = 0;
  for (const [table, columns] of Object.entries(encryptedColumns))
    for (const column of columns) count += await reencryptColumn(db, cipher, { table, column });
  return count;
}

async function reencryptColumn(
  db: Database,
  cipher: Cipher,
  names: { table: string; column: string },
): Promise<number> {
  const [table, column] = [sql.table(names.table), sql.ref(names.column)];
  let after = sql`true`;
  let count = 0;
  for (;;) {
    // Read as text, which the driver does not decrypt.
    const { rows } = await sql<{ id: unknown; stored: string }>`
      select id, encode(${column}, 'hex') as stored from ${table}
      where ${after} and substring(${column} from 9 for 4) <> ${cipher.keyId}
      order by id limit ${PAGE_SIZE}`.execute(db);
    if (rows.length === 0) return count;

    // One row at a time, so that no lock is held for long. A row that has changed meanwhile is left alone.
    for (const { id, stored } of rows) {
      const before = Buffer.from(stored, 'hex');
      await sql`update ${table} set ${column} = ${cipher.encrypt(cipher.decrypt(before))}
        where id = ${id} and ${column} = ${before}`.execute(db);
    }
    count += rows.length;
    after = sql`id > ${rows.at(-1)?.id}`;
  }
}
