import { finished } from 'node:stream';
import { refuse } from '@family/core';
import { addMinutes } from 'date-fns';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { MAX_BODY_BYTES } from '../../platform/http';
import type { Actor, Services } from '../../services';
import { authenticateRequest } from '../sign-in/authenticate-request';

const MAX_AT_ONCE = 16;
const MAX_PER_USER = 2;
const PARTNER_CALLS = 4;

/** Limits concurrent photo uploads, which use memory. It checks the session before reading. */
export function createUploadGate(services: Services) {
  const underWay = new Set<Actor>();

  return async ({ ip, headers, raw }: FastifyRequest, reply: FastifyReply): Promise<void> => {
    if (Number(headers['content-length']) <= MAX_BODY_BYTES) return;
    const actor = await authenticateRequest(services, { ip, authorization: headers.authorization });
    const own = [...underWay].filter(({ userId }) => userId === actor.userId);
    if (underWay.size >= MAX_AT_ONCE || own.length >= MAX_PER_USER)
      refuse({
        code: 'too_many_requests',
        until: addMinutes(services.clock.now(), 1).toISOString(),
      });
    underWay.add(actor);
    const free = () => underWay.delete(actor);
    finished(reply.raw, (hungUp) => {
      // A complete upload is still submitted if its sender disconnects, so it keeps its slot.
      if (hungUp && raw.complete)
        setTimeout(free, PARTNER_CALLS * services.settings.partnerTimeLimitMs).unref();
      else free();
    });
  };
}
