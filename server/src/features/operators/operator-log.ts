import type { Tx } from '../../platform/database';
import type { Services } from '../../services';

export interface Operator {
  operator: string;
  reason: string;
}

/** Runs an operator's command and writes its log line in the same transaction. */
export function withOperatorLog<Result>(
  { db, clock }: Services,
  { operator, reason }: Operator,
  what: { act: string; subject: string },
  act?: (tx: Tx) => Promise<Result>,
) {
  return db.transaction().execute(async (tx) => {
    await tx
      .insertInto('operatorLog')
      .values({ operator, reason, ...what, at: clock.now() })
      .execute();
    return act?.(tx);
  });
}
