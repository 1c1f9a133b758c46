import { isInEu } from '@family/core';
import type { Customers } from '@family/server';
import { misbehave } from './behaviour';
import type { Surroundings } from './surroundings';

export const customerIdOf = (userId: string) => `customer-${userId}`;

const sampleAgreements = (
  [
    ['Sample Partner', 'electronic_records'],
    ['Sample Partner', 'terms'],
    ['Sample Partner', 'privacy'],
    ['Sample Partner Bank', 'electronic_records'],
    ['Sample Partner Bank', 'account'],
    ['Sample Partner Bank', 'privacy'],
  ] as const
).map(([party, kind], index) => ({
  id: `sample-${index}`,
  kind,
  party,
  version: '1',
  url: `https://sample-partner.example/agreements/${index}`,
}));

export const customerCalls = ({ store, behaviour }: Surroundings): Customers => ({
  listAgreements: () => Promise.resolve(sampleAgreements),

  async registerCustomer({ userId, email, phone, country }) {
    const row = { id: customerIdOf(userId), email, phone, inEu: isInEu(country) };
    await store
      .insertInto('outside.customers')
      .values(row)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
      .execute();
    return row.id;
  },

  async updateCustomer(id, { email, phone }, signal) {
    await misbehave(behaviour.identity, signal);
    await store
      .updateTable('outside.customers')
      .set({ email, phone })
      .where('id', '=', id)
      .execute();
  },

  closeCustomer: (_id, signal) => misbehave(behaviour.identity, signal),
});

export const customerById = ({ store }: Surroundings, id: string) =>
  store.selectFrom('outside.customers').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
