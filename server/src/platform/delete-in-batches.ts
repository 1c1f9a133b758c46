import { type RawBuilder, sql } from 'kysely';
import type { Database } from './database';
import type { DB } from './tables';

const BATCH = 5_000;

/** Deletes any number of rows in short statements, so that none reaches the time limit. An index must cover `isOld`. */
export async function deleteInBatches(
  { db, stopping }: { db: Database; stopping: AbortSignal },
  table: keyof DB,
  isOld: RawBuilder<boolean>,
): Promise<void> {
  const rows = sql.table(table);
  const deleteBatch = sql`
    delete from ${rows} where ctid = any(array(select ctid from ${rows} where ${isOld} limit ${BATCH}))`;
  while (!stopping.aborted) if (!(await deleteBatch.execute(db)).numAffectedRows) return;
}
