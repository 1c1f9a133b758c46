import { sql } from 'kysely';
import type { Cipher } from './cipher';
import type { Database } from './database';
import { reencrypt } from './reencrypt';
import { hashDestinationKey, keyedHash, type KeyedHash } from './secrets';

// Stored hashes cannot be redone, so their key stays the first SECRET that the database was used with.
// It is kept encrypted, as are the hashes that could be guessed with it, such as those of PINs.

export async function readKeyedHash(db: Database): Promise<KeyedHash> {
  const { key } = await db.selectFrom('hashKey').select('key').executeTakeFirstOrThrow();
  return keyedHash(key);
}

/** Does the part of the migration to encryption that needs our secrets, unless it has been done. */
export async function finishEncrypting(
  db: Database,
  cipher: Cipher,
  secret: string,
): Promise<void> {
  if (await db.selectFrom('hashKey').select('id').executeTakeFirst()) return;

  await reencrypt(db, cipher);
  await db.transaction().execute(async (tx) => {
    const isFirst = await tx
      .insertInto('hashKey')
      .values({ key: secret })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!isFirst) return;

    // Format 1 stored each destination's key as its account number.
    for (const table of ['quotes', 'transfers'] as const) {
      const rows = await tx.selectFrom(table).select('destinationKey').distinct().execute();
      const keys = rows.map(({ destinationKey }) => destinationKey).filter(Boolean);
      const hashes = keys.map((key) => hashDestinationKey(keyedHash(secret), key));
      await sql`update ${sql.table(table)} set destination_key = hash
        from unnest(${keys}::text[], ${hashes}::text[]) as hashed (key, hash) where destination_key = key`.execute(
        tx,
      );
    }
  });
}
