import { createPublicKey } from 'node:crypto';
import type { CardIssuer } from '../../ports/card-issuer';
import type { Webhook, WebhookSource } from '../../ports/partner-events';
import { answerAuthorization, authorizationRequestOf } from './authorizations';
import { cardCalls } from './cards';
import { lithicChecks } from './checks';
import { lithicClient } from './client';
import { collectionEventOf, lithicHistory } from './history';
import { registerHolder, updateHolder } from './holders';
import { findPurchase, purchaseEventOf } from './transactions';

export interface LithicSettings {
  baseUrl: string;
  apiKey: string;
  /** The secret that verifies events sent to `/webhooks/payments`. */
  webhookSecret: string;
  /** The secret that verifies requests sent to `/webhooks/authorizations`. */
  authorizationSecret: string;
  /** Lithic's RSA key for PIN blocks, as PEM. */
  pinPublicKey: string;
}

/** The webhook's id. Lithic follows Standard Webhooks, so a retry keeps the same id. */
const messageIdOf = ({ headers }: Webhook) => String(headers['webhook-id']);

export function lithicCards(settings: LithicSettings): CardIssuer & WebhookSource {
  const client = lithicClient(settings);
  return {
    registerCardHolder: (customer, signal) => registerHolder(client, customer, signal),
    updateCardHolder: (holder, signal) => updateHolder(client, holder, signal),
    ...cardCalls(client, createPublicKey(settings.pinPublicKey)),
    ...lithicHistory(client),
    ...lithicChecks(client),
    findPurchase: (purchaseId, signal) => findPurchase(client, purchaseId, signal),

    readAuthorization(webhook) {
      if (!client.isSigned(webhook, settings.authorizationSecret)) return 'forged';
      const message = client.parseWebhook(webhook.body);
      return message.event_type === 'card_authorization.approval_request'
        ? authorizationRequestOf(message, messageIdOf(webhook))
        : 'forged';
    },
    answerAuthorization,

    verifyWebhook: (webhook) =>
      client.isSigned(webhook, settings.webhookSecret)
        ? { id: messageIdOf(webhook), body: webhook.body }
        : 'forged',

    readEvent(body) {
      const message = client.parseWebhook(body);
      if (message.event_type === 'funding_event.created') return collectionEventOf(message);
      return message.event_type === 'card_transaction.updated'
        ? purchaseEventOf(message)
        : { type: 'unknown', partnerType: String(message.event_type) };
    },
  };
}
