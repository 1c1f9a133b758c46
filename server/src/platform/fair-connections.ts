import { DefaultConnectionProvider, type ConnectionProvider, type Driver } from 'kysely';
import PQueue from 'p-queue';
import pRetry from 'p-retry';
import { DatabaseError } from 'pg';
import { isOutdatedPlan } from './prepared';

// A statement that waits for a lock holds a connection, so one locked account could take the whole pool.
// Instead, PostgreSQL gives up on a lock quickly, and the statement or transaction is run again later.
// So a transaction's callback can run more than once, and must change nothing outside the database.

/** The pool option that makes PostgreSQL give up. */
export const briefLockWaits = { lock_timeout: 100 };

const LOCK_NOT_AVAILABLE = '55P03';
const RETRIES_AT_ONCE = 2;

const shouldRetry = (error: unknown) =>
  (error instanceof DatabaseError && error.code === LOCK_NOT_AVAILABLE) || isOutdatedPlan(error);

const forTenSeconds = { forever: true, minTimeout: 20, maxTimeout: 1_000, maxRetryTime: 10_000 };

/** Gives a connection to each statement or transaction, and retries those that could not get a lock. */
export function fairConnections(driver: Driver, share?: number): ConnectionProvider {
  const ready = driver.init();
  const pool = new DefaultConnectionProvider(driver);
  const running = share && new PQueue({ concurrency: share });
  const retrying = new PQueue({ concurrency: RETRIES_AT_ONCE });

  return {
    async provideConnection(use) {
      await ready;
      const run = () => pool.provideConnection(use);
      const attempt = () => (running ? running.add(run) : run());
      try {
        return await attempt();
      } catch (error) {
        if (!shouldRetry(error)) throw error;
        // First retries go ahead, so that those waiting on one account do not delay those for another.
        return pRetry((tries) => retrying.add(attempt, { priority: -tries }), {
          ...forTenSeconds,
          shouldRetry,
        });
      }
    },
  };
}
