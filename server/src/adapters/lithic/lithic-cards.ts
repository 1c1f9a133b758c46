import { object, string } from 'yup';
import type { CardIssuer } from '../../ports/card-issuer';
import type { Webhook, WebhookSource } from '../../ports/partner-events';
import { approvalCalls, approvalEventOf } from './approvals';
import { answerAuthorization, authorizationRequestOf } from './authorizations';
import { cardCalls } from './cards';
import { lithicChecks } from './checks';
import { lithicClient } from './client';
import { disputeCalls } from './disputes';
import { collectionEventOf, lithicHistory } from './history';
import { registerHolder, updateHolder } from './holders';
import { hostedFieldsOf } from './hosted-fields';
import { findPurchase, purchaseEventOf } from './transactions';

export interface LithicSettings {
  baseUrl: string;
  apiKey: string;
  /** The secret that verifies events sent to `/webhooks/payments`. */
  webhookSecret: string;
  /** The secret that verifies requests sent to `/webhooks/authorizations`. */
  authorizationSecret: string;
  /** The source of Lithic's `lithic-embed` library, as one ES module. */
  embedModule: string;
  /** Lithic's id for the design of our plastic card. */
  plasticProductId: string;
}

/** The webhook's id. Lithic follows Standard Webhooks, so a retry keeps the same id. */
const messageIdOf = ({ headers }: Webhook) => String(headers['webhook-id']);

const pinUpdated = object({
  event_type: string().oneOf(['card.pin_updated']).required(),
  card_token: string().required(),
});

export function lithicCards(settings: LithicSettings): CardIssuer & WebhookSource {
  const client = lithicClient(settings);
  return {
    registerCardHolder: (customer, signal) => registerHolder(client, customer, signal),
    updateCardHolder: (holder, signal) => updateHolder(client, holder, signal),
    ...cardCalls(client, settings.plasticProductId),
    ...approvalCalls(client),
    ...disputeCalls(client),
    hostedFields: hostedFieldsOf(settings),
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
      if (message.event_type === 'three_ds_authentication.challenge')
        return approvalEventOf(message);
      if (message.event_type === 'dispute.updated')
        return { type: 'dispute.changed', purchaseId: message.transaction_token };
      if (message.event_type === 'card.shipped')
        return {
          type: 'card.changed',
          cardId: message.card_token,
          shipment: { trackingNumber: message.tracking_number },
        };
      const unknownToSdk: unknown = message;
      if (pinUpdated.isValidSync(unknownToSdk))
        return { type: 'card.changed', cardId: unknownToSdk.card_token };
      return message.event_type === 'card_transaction.updated'
        ? purchaseEventOf(message)
        : { type: 'unknown', partnerType: String(message.event_type) };
    },
  };
}
