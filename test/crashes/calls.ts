import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { requireNone } from '../support/long-runs';

const PATIENCE_MS = 60_000;

export const oneOf = (items) => items[randomInt(items.length)];
export const percent = (likelihood) => randomInt(100) < likelihood;

/** Calls either server, and returns its reply or what went wrong. */
async function attempt({ servers, tally }, call) {
  const urls = servers.flatMap(({ url }) => url ?? []);
  const reply =
    urls.length > 0
      ? await call(oneOf(urls)).catch((error) => ({ body: String(error.cause ?? error) }))
      : { body: 'No server was listening' };
  if (reply.status < 500) return { reply };
  tally.count('calls left without an answer');
  return { reply: null, failure: JSON.stringify(reply) };
}

/** Null means that nobody knows whether the call took effect. */
export const tryOnce = async (trial, call) => (await attempt(trial, call)).reply;

export async function untilAnswered(trial, call) {
  let last;
  await untilNone(trial, async () => {
    last = await attempt(trial, call);
    return last.reply ? [] : [`A call was never answered. Its last try got ${last.failure}`];
  });
  return last.reply;
}

/** Waits for `findFaults` to find nothing, and throws with what it still finds if that takes too long. */
export async function untilNone({ signal }, findFaults) {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    signal.throwIfAborted();
    const faults = await findFaults();
    if (faults.length === 0 || Date.now() > deadline) return requireNone(faults);
    await sleep(100);
  }
}
