import { buffer } from 'node:stream/consumers';
import type { Mail } from '@family/server';
import { misbehave } from './behaviour';
import type { Surroundings } from './surroundings';

/** Keeps each message for the sandbox's inbox. */
export const mailStandIn = ({ store, behaviour }: Surroundings): Mail => ({
  async send({ attachment, ...message }) {
    await misbehave(behaviour.mail);
    await store
      .insertInto('outside.mail')
      .values({ ...message, pdf: attachment && (await buffer(attachment.content)) })
      .execute();
  },
});
