import { randomUUID } from 'node:crypto';
import type { PartnerEvent, Webhook, WebhookSource } from '@family/server';
import { Webhook as Signer } from 'standardwebhooks';
import type { Source, Store } from './store';
import type { Surroundings } from './surroundings';

const signer = new Signer(btoa('a secret for stand-ins only'));

/** Posts a webhook to the server, and gives the reply if it was acknowledged. */
export type PostWebhook = (
  to: Source | 'authorizations',
  webhook: Webhook,
) => Promise<string | null>;

export function sign(payload: object): Webhook {
  const body = JSON.stringify(payload);
  const messageId = randomUUID();
  // Signatures age by the real clock, wherever ours has been moved to.
  const sentAt = new Date();
  return {
    body: Buffer.from(body),
    headers: {
      'content-type': 'application/json',
      'webhook-id': messageId,
      'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1_000)),
      'webhook-signature': signer.sign(messageId, sentAt, body),
    },
  };
}

/** What `sign` was given. */
export function verified({ headers, body }: Webhook) {
  const signed: Record<string, string> = {};
  for (const name of ['webhook-id', 'webhook-timestamp', 'webhook-signature'])
    signed[name] = String(headers[name]);
  try {
    signer.verify(body, signed, { jsonParse: false });
    return JSON.parse(body.toString());
  } catch {
    return 'forged';
  }
}

export const webhookSource: WebhookSource = {
  verifyWebhook(webhook) {
    const content = verified(webhook);
    return content === 'forged' ? content : { id: content.id, body: webhook.body };
  },
  readEvent: (body) => JSON.parse(body.toString()).event,
};

export async function emit(
  store: Store,
  source: Source,
  event: PartnerEvent,
  id: string = randomUUID(),
) {
  await store.insertInto('outside.outbox').values({ id, source, event }).execute();
}

/**
 * Sends all that is waiting. What the server does not acknowledge stays for the next time. Only
 * events about money can be lost, so that people can still be approved meanwhile.
 */
export async function deliverEvents({ store, behaviour }: Surroundings, post: PostWebhook) {
  if (behaviour.events === 'lose')
    await store.deleteFrom('outside.outbox').where('source', '=', 'payments').execute();
  if (behaviour.events === 'hold') return;
  const waiting = await store
    .selectFrom('outside.outbox')
    .selectAll()
    .orderBy('seq', behaviour.events === 'reorder' ? 'desc' : 'asc')
    .execute();

  for (const { seq, id, source, event } of waiting) {
    const send = () => post(source, sign({ id, event }));
    const answers = await Promise.all(behaviour.events === 'repeat' ? [send(), send()] : [send()]);
    if (answers.some((answer) => answer !== null))
      await store.deleteFrom('outside.outbox').where('seq', '=', seq).execute();
  }
}
