import { sql } from 'kysely';
import type { Cipher } from './cipher';
import type { Database } from './database';
import { reencrypt } from './reencrypt';
import { hashDestinationKey, keyedHash, randomToken, type KeyedHash } from './secrets';

// Stored hashes cannot be redone, so their key never changes. It is kept encrypted. In a database that
// format 1 has used, it is that release's SECRET, and in any other it is random.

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

  await reencrypt(db, {
    ...cipher,
    decrypt: (stored) => cipher.decrypt(stored, { isMigrating: true }),
  });
  const isUsed = await db.selectFrom('users').select('id').limit(1).executeTakeFirst();
  await db.transaction().execute(async (tx) => {
    const isFirst = await tx
      .insertInto('hashKey')
      .values({ key: isUsed ? secret : randomToken() })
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
