import { refuse } from '@family/core';
import type { FastifyInstance } from 'fastify';
import { storable } from '../../platform/storable';
import type { Services } from '../../services';
import { createAuthorizer } from '../cards/authorizer';
import { takeEvent } from './take-event';

const LARGEST_WEBHOOK = 256 * 1024;

/**
 * Serves the partners' webhooks. They are outside the contract, because signatures need the raw
 * body and card decisions need speed.
 */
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
          // Reply only after the event is committed. Until then the partner keeps retrying.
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
        // A refund is always approved, even for an overdrawn account.
        if (request === 'refund') return services.payments.answerAuthorization(null);
        const decision = await authorizer.ask({ ...request, merchant: storable(request.merchant) });
        // We answer only with a committed decision. If one commits after the deadline, the issuer's
        // report releases its hold.
        return decision
          ? services.payments.answerAuthorization(decision.reason)
          : reply.status(503).send({ code: 'undecided' });
      },
    );
    done();
  });
}
