import { readableMerchant, refuse } from '@family/core';
import type { FastifyInstance } from 'fastify';
import { cleanPartnerText } from '../../platform/partner-text';
import type { Services } from '../../services';
import { createAuthorizer } from '../cards/batch-authorizations';
import { receiveWebhook, webhookSources } from './webhook-inbox';

const MAX_WEBHOOK_BYTES = 256 * 1024;

/** Serves partners' webhooks, outside the contract because signatures need the raw body. */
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

    for (const source of webhookSources) {
      scope.post<{ Body?: Buffer }>(
        `/webhooks/${source}`,
        { bodyLimit: MAX_WEBHOOK_BYTES },
        async ({ headers, body }) => {
          const webhook = body ? services[source].verifyWebhook({ headers, body }) : 'forged';
          if (webhook === 'forged') refuse('bad_signature');
          // Reply only after the webhook is stored. Until then the partner keeps retrying.
          await receiveWebhook(services, source, webhook);
          return {};
        },
      );
    }

    const authorizer = createAuthorizer(services, databaseUrl);
    scope.addHook('onReady', authorizer.warmUp);
    scope.addHook('onClose', authorizer.close);
    scope.post<{ Body?: Buffer }>(
      '/webhooks/authorizations',
      { bodyLimit: MAX_WEBHOOK_BYTES },
      async ({ headers, body }, reply) => {
        const request = body ? services.payments.readAuthorization({ headers, body }) : 'forged';
        if (request === 'forged') refuse('bad_signature');
        // A refund is always approved, even for an overdrawn account.
        if (request === 'refund') return services.payments.answerAuthorization({ reason: null });
        const decision = await authorizer.ask({
          ...request,
          merchant: readableMerchant(cleanPartnerText(request.merchant)),
        });
        // We answer only with a committed decision. If one commits after the deadline, the issuer's
        // report releases its hold.
        return decision
          ? services.payments.answerAuthorization(decision)
          : reply.status(503).send({ code: 'undecided' });
      },
    );
    done();
  });
}
