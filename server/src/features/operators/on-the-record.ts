import type { Tx } from '../../platform/database';
import type { Services } from '../../services';

export interface Operator {
  operator: string;
  reason: string;
}

/** The act and its line in the log commit together, or neither does. */
export function onTheRecord<Result>(
  { db, clock }: Services,
  by: Operator,
  what: { act: string; subject: string },
  act?: (tx: Tx) => Promise<Result>,
) {
  return db.transaction().execute(async (tx) => {
    await tx
      .insertInto('operatorLog')
      .values({ operator: by.operator, reason: by.reason, ...what, at: clock.now() })
      .execute();
    return act?.(tx);
  });
}
