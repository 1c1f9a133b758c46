import { sql } from 'kysely';
import type { Clock } from '../ports/clock';
import { PartnerError } from '../ports/partner-error';
import type { Database } from './database';

export const recordPartnerProblem = (db: Database, problem: string, now: Date) =>
  db
    .insertInto('partnerProblems')
    .values({ problem, firstAt: now, lastAt: now })
    .onConflict((conflict) =>
      conflict
        .column('problem')
        .doUpdateSet({ times: sql`partner_problems.times + 1`, lastAt: now }),
    )
    .execute();

/** Wraps a partner's port, so that each error that needs an operator is listed for them. */
export function withOperatorErrorsRecorded<Port extends object>(
  port: Port,
  { db, clock }: { db: Database; clock: Clock },
): Port {
  async function list(error: unknown): Promise<never> {
    if (error instanceof PartnerError && error.meaning.kind === 'needs_operator')
      await recordPartnerProblem(db, error.message.replace(/ to request \S+$/, ''), clock.now());
    throw error;
  }

  return new Proxy(port, {
    get(_, name) {
      const member: unknown = Reflect.get(port, name);
      if (typeof member !== 'function') return member;
      return (...given: unknown[]) => {
        const result: unknown = member(...given);
        return result instanceof Promise ? result.catch(list) : result;
      };
    },
  });
}
