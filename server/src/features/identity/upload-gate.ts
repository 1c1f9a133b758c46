import { refuse } from '@family/core';
import { addMinutes } from 'date-fns';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { finished } from 'node:stream';
import { LARGEST_BODY } from '../../platform/http';
import type { Actor, Services } from '../../services';
import { admitUser } from '../sign-in/admit-request';

const MOST_AT_ONCE = 16;
const MOST_PER_USER = 2;
const PARTNER_CALLS = 4;

/** Photos are held in memory until answered, so before any is read its sender needs a session and a place. */
export function createUploadGate(services: Services) {
  const underWay = new Set<Actor>();

  return async ({ ip, headers, raw }: FastifyRequest, reply: FastifyReply): Promise<void> => {
    if (Number(headers['content-length']) <= LARGEST_BODY) return;
    const actor = await admitUser(services, { ip, authorization: headers.authorization });
    const own = [...underWay].filter(({ userId }) => userId === actor.userId);
    if (underWay.size >= MOST_AT_ONCE || own.length >= MOST_PER_USER)
      refuse({
        code: 'too_many_requests',
        until: addMinutes(services.clock.now(), 1).toISOString(),
      });
    underWay.add(actor);
    const free = () => underWay.delete(actor);
    finished(reply.raw, (hungUp) => {
      // Photos that arrived whole go on to the partners, whether or not their sender waits.
      if (hungUp && raw.complete)
        setTimeout(free, PARTNER_CALLS * services.settings.partnerTimeLimitMs).unref();
      else free();
    });
  };
}
