import { Refused } from '@family/core';
import type { FastifyInstance } from 'fastify';

/** Refuses any request that did not come over HTTPS, directly or through a trusted proxy. */
export function requireHttps(http: FastifyInstance): void {
  http.addHook('onRequest', ({ protocol }, _reply, done) =>
    done(protocol === 'https' ? undefined : new Refused({ code: 'https_required' })),
  );
}
