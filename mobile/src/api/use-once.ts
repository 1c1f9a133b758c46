import { Refused } from '@family/core';
import { differenceInHours } from 'date-fns';
import { useDraft } from './drafts';
import { newId } from './new-id';

/**
 * Gives a request an idempotency key, and saves it until the server has answered. After a lost reply, even a
 * restart, the same request within a day reuses the key.
 */
export function useOnce(name: string) {
  const unanswered = useDraft<{ key: string; request: string; at: number }>(name);

  function earlierKey(request: object) {
    const tried = unanswered.read();
    return tried?.request === JSON.stringify(request) &&
      differenceInHours(Date.now(), tried.at) < 24
      ? tried.key
      : undefined;
  }

  return {
    isRetry: (request: object) => earlierKey(request) !== undefined,

    async send<Reply>(request: object, call: (key: string) => Promise<Reply>): Promise<Reply> {
      const earlier = earlierKey(request);
      const key = earlier ?? newId();
      unanswered.write({ key, request: JSON.stringify(request), at: Date.now() });
      const reply = await call(key).catch((error: unknown) => {
        if (error instanceof Refused && !earlier) unanswered.clear();
        throw error;
      });
      unanswered.clear();
      return reply;
    },
  };
}
