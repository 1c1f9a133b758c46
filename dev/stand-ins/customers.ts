import type { Customer } from '@family/server';
import type { Surroundings } from './surroundings';

const euCountries = new Set(
  'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK'.split(' '),
);

export const customerIdOf = (userId: string) => `customer-${userId}`;

export async function registerCustomer(
  { store }: Surroundings,
  customer: Customer,
): Promise<string> {
  const { userId, email, phone, country } = customer;
  const row = { id: customerIdOf(userId), email, phone, inEu: euCountries.has(country) };
  await store
    .insertInto('outside.customers')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  return row.id;
}

export const customerById = ({ store }: Surroundings, id: string) =>
  store.selectFrom('outside.customers').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
