import type { Push } from '@family/server';
import { misbehave } from './behaviour';
import type { Surroundings } from './surroundings';

/** Keeps each message for the sandbox to show. */
export const pushStandIn = ({ store, behaviour }: Surroundings): Push => ({
  async send(messages) {
    await misbehave(behaviour.push);
    const kept = await store
      .insertInto('outside.pushes')
      .values(messages.map(({ channelId: _channel, ...shown }) => shown))
      .returning('id')
      .execute();
    return kept.map(({ id }) => ({ ticket: String(id) }));
  },
  findGone: () => Promise.resolve([]),
});
