import { randomUUID } from 'node:crypto';
import { gcash } from './callers';
import { bbva } from './recipients';

/** ₱10,000 to Nanay and $50 to Guadalupe, which is $231.28 with fees. Weekly, unless `changes` say otherwise. */
export async function planFields(who, changes = {}) {
  const [nanay, guadalupe] = [
    await who.post('/v1/recipients', gcash),
    await who.post('/v1/recipients', bbva),
  ];
  return {
    id: randomUUID(),
    accountId: who.accountId,
    sends: [
      { recipientId: nanay.id, targetMinor: 10_000_00 },
      { recipientId: guadalupe.id, sourceCents: 50_00 },
    ],
    repeat: 'weekly',
    timeZone: 'America/Los_Angeles',
    ...changes,
  };
}

export const savePlan = (who, { id, ...fields }) =>
  who.try('PUT', `/v1/plans/${id}`, { ...fields, confirmation: { pin: who.pin } });

export async function makePlan(who, changes?) {
  const { id, ...fields } = await planFields(who, changes);
  return who.put(`/v1/plans/${id}`, { ...fields, confirmation: { pin: who.pin } });
}

export const plansOf = async (who) => (await who.get(`/v1/accounts/${who.accountId}/plans`)).items;

export const skipPlan = (who, { id, occurrenceId }) =>
  who.try('POST', `/v1/plans/${id}/skip`, { occurrenceId });

export const quotePlan = async (who, { id, occurrenceId }) =>
  (await who.post(`/v1/plans/${id}/quotes`, { occurrenceId })).items;

/** At fresh quotes, unless it is given some. */
export const sendPlan = async (who, plan, quotes?) =>
  who.confirm(`/v1/plans/${plan.id}/transfers`, {
    occurrenceId: plan.occurrenceId,
    quoteIds: (quotes ?? (await quotePlan(who, plan))).map(({ id }) => id),
  });

/** The kinds of the notices about plans, oldest first. */
export const reminders = async (who) =>
  (await who.get('/v1/notifications')).items
    .map(({ kind }) => kind)
    .filter((kind) => kind.startsWith('plan_'))
    .toReversed();
