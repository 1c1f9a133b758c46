import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { json } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';
import * as http from 'node:http';
import * as https from 'node:https';

export function signed(message, secret, { id = randomUUID(), sentAt = new Date() } = {}) {
  const body = JSON.stringify(message);
  return {
    body: Buffer.from(body),
    headers: {
      'content-type': 'application/json',
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1_000)),
      'webhook-signature': new Webhook(secret).sign(id, sentAt, body),
    },
  };
}

/** Lithic's calls to our server. An event waits in `outbox` until it is acknowledged. */
export function webhookSender(spec, behaviour, { webhookSecret, authorizationSecret }) {
  const outbox = [];
  let server;
  let lastRequest;

  async function post(route, { headers, body }) {
    const { url, ca } = server;
    const request = (url.startsWith('https:') ? https : http)
      .request(`${url}/webhooks/${route}`, { method: 'POST', headers, ca, agent: false })
      .end(body);
    const [response] = await once(request, 'response');
    return { status: response.statusCode, body: await json(response) };
  }

  async function deliver() {
    if (behaviour.events === 'hold') return;
    const waiting = outbox.splice(0);
    for (const { id, message } of behaviour.events === 'reorder' ? waiting.toReversed() : waiting) {
      const send = () => post('payments', signed(message, webhookSecret, { id }));
      const replies = await Promise.all(
        behaviour.events === 'repeat' ? [send(), send()] : [send()],
      );
      if (replies.every(({ status }) => status !== 200)) outbox.push({ id, message });
    }
  }

  async function requestDecision({ id, message }) {
    const send = () => post('authorizations', signed(message, authorizationSecret, { id }));
    const first = await send();
    const reply = first.status >= 500 ? await send() : first;
    if (reply.status !== 200) return undefined;
    spec.checkWebhookReply(message.event_type, reply);
    return reply.body;
  }

  return {
    outbox,
    deliver,

    /** `ca` is the certificate to trust, for a server on TLS. */
    sendTo(url, ca?) {
      server = { url, ca };
    },

    emit(message) {
      spec.checkWebhook(message.event_type, message);
      outbox.push({ id: randomUUID(), message });
      return deliver();
    },

    /** Gives our server's reply, if it reached a decision. */
    ask(message) {
      spec.checkWebhook(message.event_type, message);
      lastRequest = { id: randomUUID(), message };
      return requestDecision(lastRequest);
    },

    /** Sends the last request again under the same message id, as after a lost reply. */
    askAgain: async () => (await requestDecision(lastRequest))?.result,
  };
}
