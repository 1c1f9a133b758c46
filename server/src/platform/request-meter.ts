import { refuse } from '@family/core';
import { sql } from 'kysely';
import type { Clock } from '../ports/clock';
import type { Database } from './database';
import type { KeyedHash } from './secrets';

// Requests are counted here, and added to the count that all servers share a block at a time. So
// ordinary use writes nothing, and each further server lets at most one block too many through.

const BLOCK = 50;
const MINUTE_MS = 60_000;

/** Counts one request, and refuses it if `subject` has made `most` in this minute of the clock. */
export type RequestMeter = (subject: string, most: number) => Promise<void>;

interface Tally {
  requests: number;
  /** As of the latest block, which may still be on its way to the database. */
  isSpent: Promise<boolean>;
}

const unused: Tally = { requests: 0, isSpent: Promise.resolve(false) };

export function requestMeter(db: Database, clock: Clock, hash: KeyedHash): RequestMeter {
  let minute = { endsAt: new Date(0), tallies: new Map<string, Tally>() };

  function thisMinute() {
    const end = (Math.floor(clock.now().getTime() / MINUTE_MS) + 1) * MINUTE_MS;
    if (end !== minute.endsAt.getTime()) minute = { endsAt: new Date(end), tallies: new Map() };
    return minute;
  }

  async function addBlock(subject: string, expiresAt: Date): Promise<number> {
    const { uses } = await db
      .insertInto('rateLimits')
      .values({ key: hash('requests', subject, expiresAt.toISOString()), uses: BLOCK, expiresAt })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet({ uses: sql`rate_limits.uses + excluded.uses` }),
      )
      .returning('uses')
      .executeTakeFirstOrThrow();
    return uses;
  }

  return async (subject, most) => {
    const { endsAt, tallies } = thisMinute();
    const { requests, isSpent: wasSpent } = tallies.get(subject) ?? unused;
    const isSpent =
      requests > 0 && requests % BLOCK === 0
        ? wasSpent.then(async (spent) => spent || (await addBlock(subject, endsAt)) >= most)
        : wasSpent;
    // A failed write fails the request that made it, and not the rest of the minute's.
    tallies.set(subject, { requests: requests + 1, isSpent: isSpent.catch(() => false) });
    if (await isSpent) refuse({ code: 'too_many_requests', until: endsAt.toISOString() });
  };
}
