import { APP_VERSION_HEADER, refuse } from '@family/core';
import type { FastifyInstance } from 'fastify';

/** Refuses every call from an app below this version. Callers that name no version are let through. */
export function refuseOutdatedApps(http: FastifyInstance, minimum?: string): void {
  if (!minimum) return;
  const versions = new Intl.Collator('en', { numeric: true });
  http.addHook('onRequest', ({ headers }, _reply, done) => {
    const version = headers[APP_VERSION_HEADER];
    if (typeof version === 'string' && versions.compare(version, minimum) < 0)
      refuse('app_outdated');
    done();
  });
}
