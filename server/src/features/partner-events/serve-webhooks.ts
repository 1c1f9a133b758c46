import { refuse } from '@family/core';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../../services';
import { takeEvent } from './take-event';

const LARGEST_WEBHOOK = 256 * 1024;

/** Plain routes, outside the contract: they need the raw body, and all the speed there is. */
export async function serveWebhooks(http: FastifyInstance, services: Services): Promise<void> {
  await http.register((scope, _options, done) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, parsed) =>
      parsed(null, body),
    );

    for (const source of ['payments', 'verification'] as const) {
      scope.post<{ Body?: Buffer }>(
        `/webhooks/${source}`,
        { bodyLimit: LARGEST_WEBHOOK },
        async ({ headers, body }) => {
          const read = body ? services[source].readWebhook({ headers, body }) : 'forged';
          if (read === 'forged') refuse('bad_signature');
          // Acknowledged only after the commit. Until then the partner keeps sending it.
          if (read.event) await takeEvent(services, `${source}:${read.id}`, read.event);
          return {};
        },
      );
    }
    done();
  });
}
