import { Refused } from '@family/core';
import type { FastifyInstance } from 'fastify';

/** Refuses what came neither over our own TLS nor, by a trusted proxy's word, over its. */
export function insistOnTls(http: FastifyInstance): void {
  http.addHook('onRequest', ({ protocol }, _reply, done) =>
    done(protocol === 'https' ? undefined : new Refused({ code: 'https_required' })),
  );
}
