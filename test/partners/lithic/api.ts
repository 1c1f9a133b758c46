import { randomInt, randomUUID } from 'node:crypto';

const PAGE_SIZE = 2;

const ok = (body) => ({ status: 200, body });

export const refusal = (status, message) => ({
  status,
  body: { message, debugging_request_id: randomUUID() },
});

const show = ({ wrongPins: _tries, idempotencyKey: _key, shipping_address: _address, ...card }) =>
  ok(card);

/** The routes that our adapter calls, and what they remember. `more` adds routes, and the things that their paths name. */
export function fakeApi(behaviour, more) {
  const holders = [];
  const accounts = [];
  const cards = [];

  const routes = {
    ...more.routes,

    'POST /v1/account_holders'({ body }) {
      const holder = {
        token: randomUUID(),
        account_token: randomUUID(),
        external_id: body.external_id,
        created: new Date().toISOString(),
        status: behaviour.holders,
        status_reasons: [],
      };
      const { government_id: _writeOnly, ...person } = body.individual ?? body;
      const { address, email, phone_number, first_name, last_name, dob = '1990-01-01' } = person;
      holders.push({
        ...holder,
        verification_application: { status: holder.status },
        exemption_type: body.kyc_exemption_type,
        individual: {
          address,
          email,
          phone_number,
          first_name,
          last_name,
          dob,
          entity_token: randomUUID(),
        },
      });
      accounts.push({
        token: holder.account_token,
        state: 'ACTIVE',
        created: holder.created,
        spend_limit: { daily: 0, monthly: 0, lifetime: 0 },
      });
      return ok(holder);
    },

    'GET /v1/account_holders'({ query }) {
      const rest = holders
        .slice(holders.findIndex(({ token }) => token === query.starting_after) + 1)
        .filter(
          ({ external_id }) =>
            behaviour.looseSearch || !query.external_id || external_id === query.external_id,
        );
      return ok({
        data: rest.slice(0, query.limit ?? PAGE_SIZE),
        has_more: rest.length > (query.limit ?? PAGE_SIZE),
      });
    },

    'PATCH /v1/account_holders/{token}'({ body }, holder) {
      // Lithic takes a bare address only for holders whom it does not check.
      const { address, ...contacts } = body;
      Object.assign(
        holder.individual,
        body.individual ?? contacts,
        holder.exemption_type && address && { address },
      );
      return ok({ token: holder.token, email: holder.individual.email });
    },

    'GET /v1/accounts': () => ok({ data: accounts.slice(0, 1), has_more: accounts.length > 1 }),
    'GET /v1/accounts/{token}': (_request, account) => ok(account),
    'PATCH /v1/accounts/{token}': ({ body }, account) =>
      account.state === 'CLOSED'
        ? refusal(422, 'The account is closed')
        : ok(Object.assign(account, { substatus: undefined }, body)),

    'GET /v1/responder_endpoints': () =>
      ok({ enrolled: true, url: `${behaviour.appUrl}/webhooks/authorizations` }),
    'GET /v1/event_subscriptions': () =>
      ok({
        data: [
          {
            token: 'ep_1',
            description: '',
            disabled: false,
            url: `${behaviour.appUrl}/webhooks/payments`,
            event_types: behaviour.subscribedTo,
          },
        ],
        has_more: false,
      }),

    'POST /v1/cards'({ body, headers }) {
      const holder = holders.find(({ account_token }) => account_token === body.account_token);
      if (holder?.status !== 'ACCEPTED') return refusal(422, 'The account cannot have cards');
      const idempotencyKey = headers['idempotency-key'] ?? randomUUID();
      const made = () => cards.find((card) => card.idempotencyKey === idempotencyKey);
      if (!made()) cards.push({ ...newCard(behaviour.expiryYear), ...body, idempotencyKey });
      return show(made());
    },

    'GET /v1/cards/{token}': (_request, card) => show(card),

    'PATCH /v1/cards/{token}'({ body }, card) {
      if (card.state === 'CLOSED') return refusal(422, 'The card is closed');
      return show(Object.assign(card, body));
    },

    'POST /v1/cards/{token}/renew': ({ body }, card) =>
      show(Object.assign(card, body, { exp_year: String(Number(card.exp_year) + 5) })),

    'POST /v1/cards/{token}/embed': () => ok({ session: `session+${randomUUID()}` }),

    'POST /v1/cards/{token}/provision'({ body }) {
      if (body.digital_wallet === 'APPLE_PAY') {
        const isChallenged = body.certificate && body.nonce && body.nonce_signature;
        const pass = { encryptedData: btoa('pass'), ephemeralPublicKey: btoa('key') };
        return ok({
          provisioning_payload: { activationData: btoa('activation'), ...(isChallenged && pass) },
        });
      }
      return body.client_device_id && body.client_wallet_account_id
        ? ok({ provisioning_payload: btoa('opaque card') })
        : refusal(400, 'The device and its wallet must be named');
    },
  };

  function answer(request) {
    const [, token] = /^\/v1\/\w+\/([^/]+)/.exec(request.path) ?? [];
    const subject = [...cards, ...holders, ...accounts, ...more.things].find(
      (each) => each.token === token,
    );
    const path = subject ? request.path.replace(token, '{token}') : request.path;
    return routes[`${request.method} ${path}`]?.(request, subject) ?? refusal(404, 'Not found');
  }

  return { answer, holders, accounts, cards };
}

function newCard(expiryYear) {
  return {
    token: randomUUID(),
    card_program_token: randomUUID(),
    created: new Date().toISOString(),
    state: 'PENDING_FULFILLMENT',
    last_four: String(randomInt(1_000, 10_000)),
    exp_month: '08',
    exp_year: expiryYear,
    funding: null,
    pin_status: 'NOT_SET',
    spend_limit: 0,
    spend_limit_duration: 'TRANSACTION',
    tags: {},
  };
}
