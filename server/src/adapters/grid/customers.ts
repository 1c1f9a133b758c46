import { legalNameOf } from '@family/core';
import { array, object, string } from 'yup';
import type { Customer } from '../../ports/customer';
import type { BankRails } from '../../ports/payments';
import type { GridClient } from './client';
import { objectWithId } from './parse';

const customerType = 'INDIVIDUAL';

const registered = objectWithId.shape({ email: string(), phoneNumber: string() });

const catalogue = object({
  data: array(object({ type: string().required(), version: string().required() })).required(),
}).required();

export function gridCustomers(
  grid: GridClient,
  { currencies, agreements }: Record<'currencies' | 'agreements', readonly string[]>,
): Pick<BankRails, 'registerCustomer'> {
  async function consentsOf({ consent }: Customer, signal: AbortSignal) {
    const { data } = await grid.call('GET /customers/agreements', catalogue, { signal });
    return data
      .filter(({ type }) => agreements.includes(type))
      .map(({ type, version }) => ({
        type,
        termsVersion: version,
        acceptedAt: consent.at.toISOString(),
        ipAddress: consent.ip,
        acceptanceMethod: 'CHECKBOX',
      }));
  }

  return {
    async registerCustomer(customer, signal) {
      const { userId: platformCustomerId, email, phone: phoneNumber } = customer;
      const [agreementConsents, [known]] = await Promise.all([
        consentsOf(customer, signal),
        grid.list('GET /customers', registered, { signal, query: { platformCustomerId } }),
      ]);
      const details = { ...personOf(customer), agreementConsents };
      if (!known) {
        const body = { ...details, platformCustomerId, email, phoneNumber, currencies };
        return (await grid.call('POST /customers', objectWithId, { signal, body })).id;
      }

      // The customer already exists, so this is a retry that may have corrections. Grid needs a
      // separate call to change the email address or the phone number.
      const update = (changes: object) =>
        grid.send(`PATCH /customers/${known.id}`, { signal, body: { customerType, ...changes } });
      await update(details);
      if (known.email !== email) await update({ email });
      if (known.phoneNumber !== phoneNumber) await update({ phoneNumber });
      return known.id;
    },
  };
}

function personOf(customer: Customer) {
  const { dob, nationality, country } = customer;
  const { line1, line2, city, region, postalCode } = customer.address;
  return {
    customerType,
    fullName: legalNameOf(customer),
    birthDate: dob,
    nationality,
    // Grid rejects an address without a postal code. If omitted, Grid asks for it later.
    ...(postalCode && { address: { line1, line2, city, state: region, postalCode, country } }),
    ...taxIdOf(customer),
  };
}

function taxIdOf({ taxId, country }: Customer) {
  if (!taxId) return {};
  if (country !== 'US')
    return { idType: 'NON_US_TAX_ID', identifier: taxId, countryOfIssuance: country };
  return {
    idType: taxId.startsWith('9') ? 'ITIN' : 'SSN',
    identifier: taxId.replace(/^(\d{3})(\d\d)/, '$1-$2-'),
  };
}
