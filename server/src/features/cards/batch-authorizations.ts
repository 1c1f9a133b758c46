import { openPool, queryBuilder, statementsLimitedTo } from '../../platform/database';
import type { Decision } from '../../ports/card-issuer';
import type { AuthorizationRequest } from '../../ports/partner-events';
import type { Services } from '../../services';
import { authorize, prepareStatements } from './authorize';

const MAX_BATCH_SIZE = 200;
const BUSY_RETRY_MS = 5;
/** Several batches run at once, so that this process and PostgreSQL work in parallel. It gains about a quarter. */
const MAX_CONCURRENT_BATCHES = 3;
const MIN_CONCURRENT_BATCH_SIZE = 10;
/** A batch slower than this is probably waiting for a lock, so another may start beside it. */
const SLOW_BATCH_MS = 50;

interface Waiting {
  request: AuthorizationRequest;
  answer: (decision: Decision | null) => void;
  answered: boolean;
}

/**
 * Batches card decisions. Requests that arrive while one batch is being decided form the next, so a
 * busy server shares each commit among many and an idle one adds no delay. A request that misses
 * its deadline resolves to null.
 */
export function createAuthorizer({ clock, log, settings }: Services, databaseUrl: string) {
  // A pool of their own, so that other work never makes a decision wait for a connection.
  const db = queryBuilder(
    openPool(databaseUrl, log, MAX_CONCURRENT_BATCHES, {
      min: 1,
      ...statementsLimitedTo(2 * settings.authorizationDeadlineMs),
    }),
  );
  const queue = new Set<Waiting>();
  const cardsUnderWay = new Set<string>();
  let batches = 0;

  function enqueue(...more: Waiting[]) {
    for (const waiting of more) queue.add(waiting);
    void decideNext();
  }

  async function decideNext(least = batches > 0 ? MIN_CONCURRENT_BATCH_SIZE : 1) {
    if (batches === MAX_CONCURRENT_BATCHES) return;
    // Skip cards that are already in a running batch, since their accounts are locked.
    const batch = [...queue]
      .filter(({ request }) => !cardsUnderWay.has(request.cardId))
      .slice(0, MAX_BATCH_SIZE);
    if (batch.length < least) return;

    batches += 1;
    for (const waiting of batch) {
      queue.delete(waiting);
      cardsUnderWay.add(waiting.request.cardId);
    }
    const slowBatchTimer = setInterval(() => void decideNext(1), SLOW_BATCH_MS);
    await decide(batch);
    clearInterval(slowBatchTimer);
    batches -= 1;
    for (const { request } of batch) cardsUnderWay.delete(request.cardId);
    void decideNext();
  }

  async function decide(taken: Waiting[]): Promise<void> {
    const batch = taken.filter(({ answered }) => !answered);
    if (batch.length === 0) return;
    try {
      const answers = await authorize(
        { db, clock, settings },
        batch.map(({ request }) => request),
      );
      for (const [index, answer] of answers.entries())
        if (answer !== 'busy') batch[index]?.answer(answer);
      const busy = batch.filter(({ answered }) => !answered);
      if (busy.length > 0) setTimeout(enqueue, BUSY_RETRY_MS, ...busy);
    } catch (error) {
      if (batch.length > 1) {
        // Split the batch in half and retry, until the request that fails is alone.
        await decide(batch.splice(0, batch.length / 2));
        return decide(batch);
      }
      log.error({ err: error }, 'Could not decide a purchase');
      batch[0]?.answer(null);
    }
  }

  const ask = (request: AuthorizationRequest) =>
    new Promise<Decision | null>((resolve) => {
      const waiting: Waiting = { request, answer, answered: false };
      const deadline = setTimeout(answer, settings.authorizationDeadlineMs, null);
      function answer(decision: Decision | null) {
        clearTimeout(deadline);
        waiting.answered = true;
        queue.delete(waiting);
        resolve(decision);
      }
      enqueue(waiting);
    });

  return { ask, warmUp: () => prepareStatements(db, clock.now()), close: () => db.destroy() };
}
