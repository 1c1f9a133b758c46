import { readFileSync } from 'node:fs';
import { inspect } from 'node:util';
import { gridPartner } from '@family/server';
import { expect, test } from 'vitest';
import { hasSpecifications } from '../specification';
import { newSigner } from './fake/webhooks';

const readerFor = (webhookPublicKey) =>
  gridPartner({
    baseUrl: 'http://127.0.0.1',
    clientId: '',
    clientSecret: '',
    platformAccountId: '',
    webhookPublicKey,
  }).bankRails;

const { publicKey, sign } = newSigner();
const reader = readerFor(publicKey);
const ping = { id: 'Webhook:1', type: 'TEST', timestamp: '2027-01-01T00:00:00Z', data: {} };

test.runIf(hasSpecifications)("Grid's published signature verifies, for its own body alone", () => {
  const { publicKeyPem, rawBody, signatureHeader } = JSON.parse(
    readFileSync(`${process.env.PARTNER_SPECS}/grid/webhook-test-vector.json`, 'utf8'),
  );
  const read = (text) =>
    readerFor(publicKeyPem).verifyWebhook({
      headers: { 'x-grid-signature': signatureHeader },
      body: Buffer.from(text),
    });
  expect(read(rawBody)).toMatchObject({ id: JSON.parse(rawBody).id });
  expect(read(`${rawBody} `)).toBe('forged');
});

test('a signature is also read when it comes as bare base64', () => {
  const { headers, body } = sign(ping);
  const bare = JSON.parse(headers['x-grid-signature']).s;
  expect(reader.verifyWebhook({ headers: { 'x-grid-signature': bare }, body })).toEqual({
    id: 'Webhook:1',
    body,
  });
});

test.each([
  '',
  'null',
  '{',
  '{"s":7}',
  '{"s":""}',
  '{"s":"AAAA"}',
  newSigner().sign(ping).headers['x-grid-signature'],
])('signature %# is forged', (signature) => {
  expect(reader.verifyWebhook({ ...sign(ping), headers: { 'x-grid-signature': signature } })).toBe(
    'forged',
  );
});

test('a true webhook that we cannot read is accepted, and its error quotes nobody', async () => {
  const webhook = sign({ ...ping, type: 'CUSTOMER.KYC_APPROVED', data: { id: 'Maria Santos' } });
  const { body } = reader.verifyWebhook(webhook);
  const error = await Promise.resolve()
    .then(() => reader.readEvent(body))
    .catch((thrown) => thrown);
  expect(error.message).toBe("Grid's CUSTOMER.KYC_APPROVED has an unexpected id");
  expect(inspect(error, { showHidden: true, depth: null })).not.toContain('Santos');
});

test("of a customer's record, only the id is stored", () => {
  const data = { id: 'Customer:7', fullName: 'Maria Santos', identifier: '123-45-6789' };
  const { body } = reader.verifyWebhook(sign({ ...ping, type: 'CUSTOMER.KYC_APPROVED', data }));
  expect(JSON.parse(body).data).toEqual({ id: 'Customer:7' });
  expect(reader.readEvent(body)).toMatchObject({ attemptId: 'Customer:7', rejection: null });
});

test("a payer's tax ID is not stored", () => {
  const data = { id: 'Transaction:7', counterpartyInformation: { TAX_ID: '123-45-6789' } };
  const { body } = reader.verifyWebhook(sign({ ...ping, type: 'INCOMING_PAYMENT.PENDING', data }));
  expect(JSON.parse(body).data).toEqual({ id: 'Transaction:7' });
});

test('a true webhook without an id gets the same one each time that it is sent', () => {
  const [first, again, other] = [1, 1, 2].map((n) => reader.verifyWebhook(sign({ n })).id);
  expect(again).toBe(first);
  expect(other).not.toBe(first);
});

test.each([
  ['TEST', undefined],
  ['INTERNAL_ACCOUNT.BALANCE_UPDATED', undefined],
  ['CHARGEBACK.OPENED', { type: 'unknown', partnerType: 'CHARGEBACK.OPENED' }],
])('%s is read as %j', (type, event) => {
  expect(reader.readEvent(sign({ ...ping, type }).body)).toEqual(event);
});
