import { randomUUID } from 'node:crypto';

export const gcash = {
  name: 'Luzviminda Santos',
  nickname: 'Nanay',
  currency: 'PHP',
  payoutType: 'wallet',
  walletProvider: 'gcash',
  mobile: '0917 555 4567',
};

async function bodyOf(response) {
  const type = response.headers.get('content-type');
  if (type === 'application/pdf') return { bytes: await response.arrayBuffer() };
  return type?.startsWith('text/csv') ? { text: await response.text() } : response.json();
}

/** Calls over real HTTP. `try` gives `{ status, body }`; the rest give the body, and throw unless 200. */
export function caller(url, token?) {
  async function attempt(method, path, body?) {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    return { status: response.status, body: await bodyOf(response) };
  }
  const succeed = (method) => async (path, body?) => {
    const reply = await attempt(method, path, body);
    if (reply.status !== 200) throw new Error(`${method} ${path}: ${JSON.stringify(reply)}`);
    return reply.body;
  };
  return {
    try: attempt,
    get: succeed('GET'),
    post: succeed('POST'),
    put: succeed('PUT'),
    patch: succeed('PATCH'),
    delete: succeed('DELETE'),
  };
}

/** A new approved person, signed in. */
export const person = async (url, wanted = {}) =>
  actingAs(url, await caller(url).post('/dev/people', wanted));

/** A signed-in person, with the everyday things that they do. */
export function actingAs(url, who) {
  const { accountId, pin } = who;
  const api = caller(url, who.token);

  async function quote(amount, recipient = gcash) {
    const { id: recipientId } = await api.post('/v1/recipients', recipient);
    return api.post('/v1/quotes', { accountId, recipientId, ...amount });
  }
  const order = ({ id: quoteId }) => ({ id: randomUUID(), quoteId, confirmation: { pin } });

  return {
    ...who,
    ...api,
    quote,
    /** The body that confirms a quote. */
    order,
    send: async (amount, recipient?) =>
      api.post('/v1/transfers', { ...order(await quote(amount, recipient)), note: amount.note }),
    receive: (payment) => api.post('/dev/deposits', { accountId, ...payment }),
    /** Posts with their PIN. */
    confirm: (path, body?) => api.try('POST', path, { ...body, confirmation: { pin } }),
    buy: (amountCents, more?) =>
      api.post('/dev/purchases', {
        cardId: who.cardId,
        amountCents,
        merchant: 'Corner Market',
        ...more,
      }),
    /** At the bundled rate, priced in pesos. */
    buyInPesos: (merchantMinor, merchant = 'Sari-Sari') =>
      api.post('/dev/purchases', { cardId: who.cardId, currency: 'PHP', merchantMinor, merchant }),
    /** The merchant clears, refunds or otherwise changes a purchase. */
    changePurchase: ({ purchaseId }, act, amountCents?) =>
      api.post('/dev/purchases/change', { purchaseId, act, amountCents }),
    /** The kinds of their notices, newest first. */
    noticeKinds: async () => (await api.get('/v1/notifications')).items.map(({ kind }) => kind),
    spending: async () => (await api.get(`/v1/accounts/${accountId}`)).spending,
    members: async () => (await api.get(`/v1/accounts/${accountId}/members`)).items,
    limitRequests: async () => (await api.get(`/v1/accounts/${accountId}/limit-requests`)).items,
    balance: async () => (await api.get(`/v1/accounts/${accountId}`)).balanceCents,
    activity: async (query = '') =>
      (await api.get(`/v1/accounts/${accountId}/transactions${query}`)).items,
  };
}

/** An approved member of the owner's account, in Manila unless `email` is someone already known. */
export async function member(url, owner, wanted?) {
  const { email, ...terms } = wanted ?? {};
  const who = await person(url, { email, memberOf: { accountId: owner.accountId, ...terms } });
  const { id } = (await owner.members()).find(({ userId }) => userId === who.userId);
  return { ...who, memberId: id };
}
