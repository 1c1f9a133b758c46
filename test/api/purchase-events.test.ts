import { audit } from '@family/server';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { tally } from '../support/outcomes';
import {
  authorizationRequest,
  postAuthorization,
  postEvent,
  purchaseEvent,
} from '../support/partners';

const { world, url, person } = await startApi();

/** A hold of $40 that grows by $15 and shrinks by $5, and then ends as `ending` says. */
function messagesOf(who, ending) {
  const first = authorizationRequest(who, 40_00);
  const second = authorizationRequest(who, 15_00, { purchaseId: first.purchaseId });
  const requestIds = [first.requestId, second.requestId];
  const later = [{ heldCents: 55_00 }, { heldCents: 50_00 }, ...ending].map((amounts, index) =>
    purchaseEvent(first, { ...amounts, requestIds, revision: index + 2 }),
  );
  return [first, second, purchaseEvent(first, { heldCents: 40_00 }), ...later];
}

const deliver = (message) => (message.type ? postEvent : postAuthorization)(url, message);

const once = [0, 1, 2, 3, 4, 5, 6];
const orders = fc
  .array(fc.constantFrom(...once), { maxLength: 4 })
  .chain((again) =>
    fc.shuffledSubarray([...once, ...again], { minLength: once.length + again.length }),
  );

test.each([
  [
    'clears and is partly refunded',
    42_00,
    [{ clearedCents: 52_00 }, { clearedCents: 52_00, refundedCents: 10_00 }],
  ],
  ['expires and clears late', 48_00, [{}, { clearedCents: 48_00 }]],
  ['shrinks and expires', 0, [{ heldCents: 20_00 }, {}]],
])(
  'a purchase that %s costs %i cents, however its messages are shuffled, repeated and overlapped',
  async (_what, cents, ending) => {
    const maria = await person({ balanceCents: 9_000_00 });
    await fc.assert(
      fc.asyncProperty(orders, fc.integer({ min: 1, max: 3 }), async (order, together) => {
        const before = await maria.get(`/v1/accounts/${maria.accountId}`);
        const messages = messagesOf(maria, ending);
        const replies = [];
        for (let at = 0; at < order.length; at += together)
          replies.push(
            ...(await Promise.all(
              order.slice(at, at + together).map((index) => deliver(messages[index])),
            )),
          );

        const after = await maria.get(`/v1/accounts/${maria.accountId}`);
        expect(tally(replies)).toEqual({ ok: order.length });
        expect(before.balanceCents - after.balanceCents).toBe(cents);
        expect(after.spending.spentCents - before.spending.spentCents).toBe(cents);
        expect((await maria.activity()).filter(({ state }) => state !== 'posted')).toEqual([]);
        expect(await audit(world.services.db)).toEqual([]);
      }),
      { seed: 20_270_315, numRuns: 20 },
    );
  },
);
