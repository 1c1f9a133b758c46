import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { specification } from '../specification';
import { fakeApi, refusal } from './api';
import { cardNetwork } from './card-network';
import { fakeChallenges } from './challenges';
import { fakeDisputes } from './disputes';
import { fakeRecords } from './records';
import { webhookSender } from './webhooks';

const normalBehaviour = {
  /** Or `hang`, `hang_after` (a write takes effect, and is never answered), or a status to fail with. */
  api: 'work',
  /** Or `hold`, `repeat`, `reorder`. */
  events: 'deliver',
  /** Whether a request to authorise names its event, as in Lithic's beta. */
  eventTokens: false,
  /** Whether a search for holders also returns those that it did not ask for. */
  looseSearch: false,
  holders: 'ACCEPTED',
  expiryYear: '2032',
  appUrl: 'https://app.example.com',
  subscribedTo: [
    'card_transaction.updated',
    'funding_event.created',
    'card.shipped',
    'card.pin_updated',
    'dispute.updated',
    'three_ds_authentication.challenge',
  ],
};

export const OPENING_CENTS = 100_000_00;

const newSecret = () => `whsec_${randomBytes(24).toString('base64')}`;

/** Lithic's API and card network, on loopback. `settings` are those that its adapter takes. */
export async function startFakeLithic() {
  const spec = specification('lithic');
  const behaviour = { ...normalBehaviour };

  const secrets = {
    apiKey: randomUUID(),
    webhookSecret: newSecret(),
    authorizationSecret: newSecret(),
  };

  const webhooks = webhookSender(spec, behaviour, secrets);
  let time = Date.now;
  const now = () => new Date(time()).toISOString();
  const { disputes, decideDispute, routes: disputeRoutes } = fakeDisputes({ webhooks, now });
  const { challenge, answers, routes: challengeRoutes } = fakeChallenges({ webhooks, now });
  const { answer, holders, accounts, cards } = fakeApi(behaviour, {
    routes: { ...disputeRoutes, ...challengeRoutes },
    things: disputes,
  });
  const records = fakeRecords(now, webhooks);
  records.controls.addCash(OPENING_CENTS);
  const network = cardNetwork({ cards, behaviour, webhooks, records, now });
  const requests = [];

  function replyTo(request) {
    if (request.headers.authorization !== secrets.apiKey) return refusal(401, 'Unknown key');
    // It quotes what it was sent, which is the worst that an error could do.
    if (typeof behaviour.api === 'number')
      return refusal(behaviour.api, `Cannot take ${JSON.stringify(request.body)}`);
    const body = records.read(request);
    return body ? { status: 200, body } : answer(request);
  }

  async function serve(incoming, outgoing) {
    const request = await read(incoming);
    requests.push(request);
    spec.checkRequest(request);
    if (behaviour.api === 'hang') return;

    const reply = replyTo(request);
    if (behaviour.api === 'hang_after' && request.method !== 'GET') return;
    // The specification describes no outage. It also wants a changed holder to match only one of two
    // schemas, and every holder matches both.
    const isChangedHolder =
      request.method === 'PATCH' && request.path.startsWith('/v1/account_holders');
    if (reply.status < 500 && !isChangedHolder) spec.checkReply(request, reply);
    outgoing.writeHead(reply.status, { 'content-type': 'application/json' });
    outgoing.end(JSON.stringify(reply.body));
  }

  // Idle connections stay open, since closing one races with its next request.
  const server = createServer(
    { keepAliveTimeout: 0 },
    (incoming, outgoing) => void serve(incoming, outgoing),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    settings: {
      baseUrl: `http://127.0.0.1:${server.address().port}`,
      embedModule: 'export default class LithicEmbed {}',
      plasticProductId: 'family-card',
      ...secrets,
    },
    holders,
    cards,
    /** A person's details and account, by our own id for them. */
    holderFor(userId) {
      const { individual, account_token } = holders.findLast((each) => each.external_id === userId);
      return { ...individual, account: accounts.find(({ token }) => token === account_token) };
    },
    /** By our own id for the card. */
    cardFor: (cardId) => cards.find((card) => card.idempotencyKey === cardId),
    requests,
    violations: spec.violations,
    webhooks,
    disputes,
    decideDispute,
    challenge,
    challengeAnswers: answers,
    ...network,
    ...records.controls,
    /** Takes a function that gives the time in milliseconds, for a test that moves its clock. */
    useClock: (clock) => void (time = clock),
    behave: (changes) => void Object.assign(behaviour, changes),
    behaveNormally: () => void Object.assign(behaviour, normalBehaviour),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

async function read(incoming) {
  const { pathname, searchParams } = new URL(incoming.url, 'http://127.0.0.1');
  const body = await text(incoming);
  return {
    method: incoming.method,
    path: pathname,
    query: Object.fromEntries(searchParams),
    headers: incoming.headers,
    body: body ? JSON.parse(body) : undefined,
  };
}
