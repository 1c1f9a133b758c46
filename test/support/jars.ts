import { randomUUID } from 'node:crypto';

export const jarsOf = async (who) => (await who.get(`/v1/accounts/${who.accountId}/jars`)).items;

export const putIn = (who, { id }, amountCents, moveId = randomUUID()) =>
  who.try('POST', `/v1/jars/${id}/deposits`, { moveId, amountCents });

export const takeOut = (who, { id }, amountCents, moveId = randomUUID()) =>
  who.confirm(`/v1/jars/${id}/withdrawals`, { moveId, amountCents });

export async function jarWith(who, cents, fields?) {
  const jar = await who.post(`/v1/accounts/${who.accountId}/jars`, { name: 'Tuition', ...fields });
  return cents ? (await putIn(who, jar, cents)).body : jar;
}
