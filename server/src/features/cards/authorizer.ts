import type { AuthorizationRequest } from '../../ports/partner-events';
import type { Services } from '../../services';
import { authorize } from './authorize';
import type { Decision } from './decide-in-turn';

const LARGEST_BATCH = 200;
const BUSY_RETRY_MS = 5;

interface Waiting {
  request: AuthorizationRequest;
  answer: (decision: Decision | null) => void;
  answered: boolean;
}

/**
 * Group commit: requests that arrive while one batch is being decided form the next, so a busy
 * server shares each commit among many and an idle one adds no wait. A request that is not decided
 * by its deadline resolves to null.
 */
export function createAuthorizer(services: Services) {
  const queue: Waiting[] = [];
  let draining = false;

  function enqueue(...more: Waiting[]) {
    queue.push(...more);
    if (!draining) void drain();
  }

  async function drain() {
    draining = true;
    while (queue.length > 0) await decide(queue.splice(0, LARGEST_BATCH));
    draining = false;
  }

  async function decide(taken: Waiting[]): Promise<void> {
    const batch = taken.filter(({ answered }) => !answered);
    if (batch.length === 0) return;
    try {
      const answers = await authorize(
        services,
        batch.map(({ request }) => request),
      );
      for (const [place, answer] of answers.entries())
        if (answer !== 'busy') batch[place]?.answer(answer);
      if (answers.includes('busy')) setTimeout(enqueue, BUSY_RETRY_MS, ...batch);
    } catch (error) {
      if (batch.length > 1) {
        // Halving finds the one bad request, and lets the rest through.
        await decide(batch.splice(0, batch.length / 2));
        return decide(batch);
      }
      services.log.error({ err: error }, 'Could not decide a purchase');
      batch[0]?.answer(null);
    }
  }

  return (request: AuthorizationRequest) =>
    new Promise<Decision | null>((resolve) => {
      const waiting: Waiting = { request, answer, answered: false };
      const deadline = setTimeout(answer, services.settings.authorizationDeadlineMs, null);
      function answer(decision: Decision | null) {
        clearTimeout(deadline);
        waiting.answered = true;
        resolve(decision);
      }
      enqueue(waiting);
    });
}
