import { refuse } from '@family/core';
import type { FastifyInstance } from 'fastify';
import { storable } from '../../platform/storable';
import type { Services } from '../../services';
import { createAuthorizer } from '../cards/authorizer';
import { takeEvent } from './take-event';

const LARGEST_WEBHOOK = 256 * 1024;

/** Plain routes, outside the contract: they need the raw body, and all the speed there is. */
export async function serveWebhooks(
  http: FastifyInstance,
  services: Services,
  databaseUrl: string,
): Promise<void> {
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

    const authorizer = createAuthorizer(services, databaseUrl);
    scope.addHook('onClose', authorizer.close);
    scope.post<{ Body?: Buffer }>(
      '/webhooks/authorizations',
      { bodyLimit: LARGEST_WEBHOOK },
      async ({ headers, body }, reply) => {
        const request = body ? services.payments.readAuthorization({ headers, body }) : 'forged';
        if (request === 'forged') refuse('bad_signature');
        // Money coming back is welcome, above all to an account that is overdrawn.
        if (request === 'refund') return services.payments.answerAuthorization(null);
        const decision = await authorizer.ask({ ...request, merchant: storable(request.merchant) });
        // Only a committed decision is answered. Should one commit too late, the issuer's event undoes it.
        return decision
          ? services.payments.answerAuthorization(decision.reason)
          : reply.status(503).send({ code: 'undecided' });
      },
    );
    done();
  });
}
