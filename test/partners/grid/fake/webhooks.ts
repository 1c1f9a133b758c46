import { generateKeyPairSync, sign } from 'node:crypto';
import { newId } from './http';

const namesInSpecification = {
  INCOMING_PAYMENT: 'incoming-payment',
  OUTGOING_PAYMENT: 'outgoing-payment',
  CUSTOMER: 'customer-update',
  INTERNAL_ACCOUNT: 'internal-account-status',
  VERIFICATION: 'verification-update',
};

export function newSigner() {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return {
    publicKey: publicKey.export({ type: 'spki', format: 'pem' }),
    sign: (payload) => {
      const body = Buffer.from(JSON.stringify(payload));
      const signature = JSON.stringify({
        v: 1,
        s: sign('sha256', body, privateKey).toString('base64'),
      });
      return {
        body,
        headers: { 'content-type': 'application/json', 'x-grid-signature': signature },
      };
    },
  };
}

export function createOutbox({ spec, now, webhookUrl }) {
  const signer = newSigner();
  const waiting = [];
  let address = webhookUrl;
  let delivering = Promise.resolve();

  async function postWaiting() {
    if (!address) return;
    const to = address;
    for (const webhook of waiting.splice(0)) {
      const reply = await fetch(to, { method: 'POST', ...webhook }).catch(() => null);
      await reply?.arrayBuffer();
      if (!reply?.ok) waiting.push(webhook);
    }
  }

  return {
    ...signer,
    emit: (type, data) => {
      // Grid has no webhook for this.
      if (type === 'INCOMING_PAYMENT.EXPIRED') return;
      const webhook = signer.sign({ id: newId('Webhook'), type, timestamp: now(), data });
      spec.checkWebhook(namesInSpecification[type.split('.')[0]], JSON.parse(webhook.body));
      waiting.push(webhook);
    },
    /** Posts all that waits. What is not acknowledged waits for the next time. */
    deliver: () => (delivering = delivering.then(postWaiting)),
    /** Without an address, webhooks wait. */
    postTo: (url) => void (address = url),
    /** Hands over what waits, oldest first, for a test to post as it pleases. */
    take: () => waiting.splice(0),
  };
}
