import { createPublicKey } from 'node:crypto';
import type { CardIssuer } from '../../ports/card-issuer';
import type { Webhook, WebhookSource } from '../../ports/partner-events';
import { answerAuthorization, authorizationRequestOf } from './authorizations';
import { cardCalls } from './cards';
import { lithicClient } from './client';
import { registerHolder } from './holders';
import { purchaseEventOf } from './transactions';

export interface LithicSettings {
  baseUrl: string;
  apiKey: string;
  /** Signs the events of the subscription that points at `/webhooks/payments`. */
  webhookSecret: string;
  /** Signs the requests to `/webhooks/authorizations`. */
  authorizationSecret: string;
  /** Lithic's RSA key for PIN blocks, as PEM. */
  pinPublicKey: string;
}

/** Standard Webhooks, which Lithic signs by, keeps this the same when a message is sent again. */
const messageIdOf = ({ headers }: Webhook) => String(headers['webhook-id']);

export function lithicCards(settings: LithicSettings): CardIssuer & WebhookSource {
  const client = lithicClient(settings);
  return {
    registerCardHolder: (customer, signal) => registerHolder(client, customer, signal),
    ...cardCalls(client, createPublicKey(settings.pinPublicKey)),

    readAuthorization(webhook) {
      const message = client.verify(webhook, settings.authorizationSecret);
      return message?.event_type === 'card_authorization.approval_request'
        ? authorizationRequestOf(message, messageIdOf(webhook))
        : 'forged';
    },
    answerAuthorization,

    readWebhook(webhook) {
      const message = client.verify(webhook, settings.webhookSecret);
      if (!message) return 'forged';
      const id = messageIdOf(webhook);
      return message.event_type === 'card_transaction.updated'
        ? { id, event: purchaseEventOf(message) }
        : { id };
    },
  };
}
