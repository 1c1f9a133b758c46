import { buffer } from 'node:stream/consumers';
import type { Mail } from '@family/server';
import type { FastifyBaseLogger } from 'fastify';
import { misbehave } from './behaviour';
import type { Surroundings } from './surroundings';

/** Writes to the log, and keeps each message for the sandbox's inbox. */
export const mailStandIn = ({ store, behaviour }: Surroundings, log: FastifyBaseLogger): Mail => ({
  async send({ attachment, ...message }) {
    await misbehave(behaviour.mail);
    await store
      .insertInto('outside.mail')
      .values({ ...message, pdf: attachment && (await buffer(attachment.content)) })
      .execute();
    log.info(`Mail to ${message.to}: ${message.subject}`);
  },
});
