/** `ok`, or the refusal's code. */
export const outcome = ({ status, body }) => (status === 200 ? 'ok' : body.code);

/** How many replies had each outcome. */
export function tally(replies) {
  const counts = {};
  for (const each of replies.map(outcome)) counts[each] = (counts[each] ?? 0) + 1;
  return counts;
}

export const atOnce = (count, act) =>
  Promise.all(Array.from({ length: count }, (_, index) => act(index)));

export async function inTurn(count, act) {
  const results = [];
  for (let index = 0; index < count; index += 1) results.push(await act(index));
  return results;
}

/** Someone's activity, newest first, as pairs of type and amount. */
export const movements = async (who, query?) =>
  (await who.activity(query)).map(({ type, amountCents }) => [type, amountCents]);

/** So many seconds from now on the world's clock, as the API writes it. */
export const secondsOn = (world, seconds) =>
  new Date(world.outside.clock.now().getTime() + seconds * 1_000).toISOString();

/** `approved`, or why a purchase was declined. */
export const verdict = ({ approved, reason }) => (approved ? 'approved' : reason);

/** Someone's activity, oldest first, as type, amount and state. */
export const story = async (who) =>
  (await who.activity())
    .map(({ type, amountCents, state }) => [type, amountCents, state])
    .toReversed();

/** On a stopped clock, rows that are listed by age come in any order. */
export const byId = (rows) => rows.toSorted((a, b) => a.id.localeCompare(b.id));
