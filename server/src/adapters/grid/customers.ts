import { legalNameOf } from '@family/core';
import { array, object, string, type InferType } from 'yup';
import type { Customers } from '../../ports/customer';
import { PartnerError } from '../../ports/partner-error';
import { gridConsentsOf, listGridAgreements } from './agreements';
import { GridError, onError, type GridClient } from './client';
import type { OfferedCurrencies } from './configuration';
import { addressOf, customerType, taxIdOf } from './customer-fields';
import { instant, objectWithId } from './parse';

const customerReply = objectWithId.shape({
  fullName: string(),
  birthDate: string(),
  email: string(),
  phoneNumber: string(),
  address: object({
    line1: string(),
    line2: string(),
    city: string(),
    state: string(),
    postalCode: string(),
  }).optional(),
  currencies: array(string().required()),
  kycStatus: string(),
  updatedAt: instant(),
  /** Present only where Grid must confirm contacts, which is where it also needs texted codes. */
  contactVerification: object({ email: string(), phone: string() }).optional(),
});
type KnownCustomer = InferType<typeof customerReply>;

export const readCustomer = (grid: GridClient, id: string, signal: AbortSignal) =>
  grid.call(`GET /customers/${id}`, customerReply, { signal });

/** Changes a customer. Grid needs a separate call for the email address, and another for the phone. */
export async function patchCustomer(
  grid: GridClient,
  known: KnownCustomer,
  {
    email = known.email,
    phoneNumber = known.phoneNumber,
    ...others
  }: Pick<KnownCustomer, 'email' | 'phoneNumber'> & Record<string, unknown>,
  signal: AbortSignal,
): Promise<void> {
  const patch = (changes: object) =>
    grid.send(`PATCH /customers/${known.id}`, { signal, body: { customerType, ...changes } });
  const changesIdentity = (['fullName', 'birthDate'] as const).some(
    (field) => others[field] && others[field] !== known[field],
  );
  if (known.kycStatus === 'APPROVED' && changesIdentity)
    throw new PartnerError('Grid has approved this customer with other details', { kind: 'final' });

  if (Object.values(others).some(Boolean)) await patch(others);
  if (known.phoneNumber !== phoneNumber) await patch({ phoneNumber });
  if (known.email !== email) await patch({ email });
}

/** Grid's answer to a mix of currencies that one customer cannot hold is not documented. */
const mayBeAboutCurrencies = (error: unknown) =>
  error instanceof GridError &&
  ['INVALID_CURRENCY', 'INVALID_INPUT'].includes(error.code) &&
  !error.meaning.refusal;

export function gridCustomers(grid: GridClient, offeredCurrencies: OfferedCurrencies): Customers {
  /** If Grid refuses the currencies, this drops the least likely one and tries again. */
  async function create(
    fields: object,
    currencies: string[],
    signal: AbortSignal,
  ): Promise<string> {
    try {
      return (
        await grid.call('POST /customers', objectWithId, {
          signal,
          body: { ...fields, currencies },
        })
      ).id;
    } catch (error) {
      const dropped = ['MXN', 'EUR', 'USDC'].find((currency) => currencies.includes(currency));
      if (!dropped || !mayBeAboutCurrencies(error)) throw error;
      return create(
        fields,
        currencies.filter((currency) => currency !== dropped),
        signal,
      );
    }
  }

  return {
    listAgreements: (signal) => listGridAgreements(grid, signal),

    async registerCustomer(customer, signal) {
      const fullName = legalNameOf(customer);
      if (!fullName.includes(' '))
        throw new PartnerError('Grid verifies nobody who has only one name', {
          kind: 'final',
          refusal: { code: 'invalid_input', fields: { familyName: 'two_names_needed' } },
        });

      const platformCustomerId = customer.userId;
      const [agreementConsents, currencies, [known]] = await Promise.all([
        gridConsentsOf(grid, customer.consents, signal),
        offeredCurrencies(signal),
        grid.list('GET /customers', customerReply, { signal, query: { platformCustomerId } }),
      ]);
      const fields = {
        fullName,
        birthDate: customer.dob,
        nationality: customer.nationality,
        address: addressOf(customer),
        ...taxIdOf(customer),
        email: customer.email,
        phoneNumber: customer.phone,
        agreementConsents,
      };
      if (!known)
        return create({ customerType, platformCustomerId, ...fields }, currencies, signal);

      // The customer already exists, so this is a retry that may have corrections.
      await patchCustomer(grid, known, fields, signal);
      return known.id;
    },

    async updateCustomer(customerId, update, signal) {
      const [known, consents] = await Promise.all([
        readCustomer(grid, customerId, signal),
        gridConsentsOf(grid, update.consents, signal),
      ]);
      const address = addressOf(update);
      const hasMoved = (['line1', 'line2', 'city', 'state', 'postalCode'] as const).some(
        (part) => address?.[part] !== known.address?.[part],
      );
      // Consents go first and alone, so that a refused address cannot hold them back.
      if (consents.length > 0)
        await patchCustomer(grid, known, { agreementConsents: consents }, signal);
      await patchCustomer(
        grid,
        known,
        { email: update.email, phoneNumber: update.phone, ...(hasMoved && { address }) },
        signal,
      );
    },

    async closeCustomer(customerId, signal) {
      await grid
        .send(`DELETE /customers/${customerId}`, { signal })
        .catch(onError({ CUSTOMER_DELETED: null }));
    },
  };
}
