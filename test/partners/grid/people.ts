import { randomUUID } from 'node:crypto';
import { SAMPLE_PIN, sampleIdentity } from '@family/dev';
import { caller, gcash } from '../../support/callers';
import { outcome } from '../../support/outcomes';

export const confirmation = { pin: SAMPLE_PIN };

/** Users of a server that runs on the fake. `signIn` takes an email address, and gives a session. */
export function peopleOnGrid(grid, url, signIn) {
  async function applicant(identity = {}) {
    const email = `${randomUUID()}@example.com`;
    const { token, userId } = await signIn(email);
    const api = caller(url, token);
    const acceptAgreements = async () => api.post('/v1/consents', await api.get('/v1/agreements'));
    await acceptAgreements();
    const submit = (changes?) =>
      api.try('POST', '/v1/identity', { ...sampleIdentity, ...identity, ...changes, confirmation });
    const confirmContact = (contact) =>
      api.post('/v1/identity/contacts', {
        contact,
        code: grid.codesSentTo({ email, ...identity }[contact]).at(-1),
      });
    return {
      ...api,
      userId,
      email,
      acceptAgreements,
      submit,
      confirmContact,
      me: () => api.get('/v1/me'),
    };
  }

  /** Takes an applicant through the identity check. */
  async function approve(who) {
    if ((await who.submit()).status === 409) {
      for (const contact of ['email', 'phone']) await who.confirmContact(contact);
      await who.submit();
    }
    await grid.approveIdentity(who.userId);
    const accountId = (await who.me()).accounts[0].id;

    async function quote(amount, recipient = gcash) {
      const { id: recipientId } = await who.post('/v1/recipients', recipient);
      return who.post('/v1/quotes', { accountId, recipientId, ...amount });
    }
    const confirm = ({ id: quoteId }) =>
      who.try('POST', '/v1/transfers', { id: randomUUID(), quoteId, confirmation });
    return {
      ...who,
      accountId,
      quote,
      confirm,
      send: async (amount, recipient?) => (await confirm(await quote(amount, recipient))).body.id,
      transfer: (id) => who.get(`/v1/transfers/${id}`),
      /** Gives the texted code that opens an EU owner's euro and USDC accounts. */
      async logIn() {
        await who.post('/v1/partner-login/codes');
        const code = grid.codesSentTo(grid.customerOf(who.userId).phoneNumber).at(-1);
        return outcome(await who.try('POST', '/v1/partner-login', { code }));
      },
      receive: (payment) => grid.payIn(who.userId, payment),
      balance: async () => (await who.get(`/v1/accounts/${accountId}`)).balanceCents,
      activity: async () => (await who.get(`/v1/accounts/${accountId}/transactions`)).items,
    };
  }

  return { applicant, approve, person: async (identity?) => approve(await applicant(identity)) };
}
