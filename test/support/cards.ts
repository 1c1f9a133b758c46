import { randomUUID } from 'node:crypto';

export const inBatangas = {
  country: 'PH',
  address: {
    line1: '12 Rizal Street',
    city: 'Batangas City',
    region: 'Batangas',
    postalCode: '4200',
  },
};

const withPin = (who, body?) => ({ ...body, confirmation: { pin: who.pin } });

export const orderPlastic = (who, shipTo = inBatangas) =>
  who.confirm(`/v1/accounts/${who.accountId}/plastic-cards`, shipTo);

/** The digits on the plastic, which the API does not give before it is activated. */
export async function printedLast4({ services }, id) {
  const card = await services.db
    .selectFrom('cards')
    .select('last4')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return card.last4;
}

/** Orders a plastic card and activates it. Returns its id. */
export async function activePlastic(world, who, shipTo = inBatangas) {
  const { id } = await who.post(
    `/v1/accounts/${who.accountId}/plastic-cards`,
    withPin(who, shipTo),
  );
  await world.runDue();
  await who.post(
    `/v1/cards/${id}/activate`,
    withPin(who, { last4: await printedLast4(world, id) }),
  );
  await world.runDue();
  return id;
}

/** Opens the issuer's page, and does what its fields would. */
async function onIssuersPage(who, cardId, purpose, typed) {
  const { path } = await who.post(`/v1/cards/${cardId}/page`, withPin(who, { purpose }));
  return who.post(`/dev/issuer/${path.split('#')[1]}`, typed);
}

export const readCard = (who, cardId = who.cardId) => onIssuersPage(who, cardId, 'details', {});
export const setCardPin = (who, pin, cardId = who.cardId) =>
  onIssuersPage(who, cardId, 'pin', { pin });

/** An online shop asks for approval. Returns the newest request that waits. */
export async function onlinePurchase(who, amountCents, more?) {
  const before = (await who.get('/v1/purchase-approvals')).items.map(({ id }) => id);
  await who.buy(amountCents, { merchant: 'Lazada', needsApproval: true, ...more });
  return (await who.get('/v1/purchase-approvals')).items.find(({ id }) => !before.includes(id));
}

export const giveExtra = (owner, { memberId }, amount, extraId = randomUUID()) =>
  owner.confirm(`/v1/members/${memberId}/extras`, { ...amount, extraId });

export const atm = { mcc: '6011', merchant: 'BDO ATM' };
