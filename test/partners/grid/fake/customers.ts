import { agreementsAt, missingAgreement, unknownVersion } from './agreements';
import { newId, page, refusal } from './http';

const someEuCountries = ['DE', 'ES', 'FR', 'IT'];

export const shown = ({ identifier: _writeOnly, login: _internal, ...customer }) => customer;

export function fakeCustomers({ codes, conditions, customers }) {
  const contactRoutes = (contact, field) => ({
    [`POST /customers/:id/verify-${contact}`]: ({ id }) => {
      if (customers.get(id).contactVerification[contact] === 'VERIFIED')
        return refusal(409, 'CONFLICT');
      codes.send(`${id} ${contact}`, customers.get(id)[field]);
      return [204];
    },
    [`POST /customers/:id/verify-${contact}/confirm`]: ({ id, body }) => {
      if (!codes.isRight(`${id} ${contact}`, body.code)) return refusal(400, 'INVALID_INPUT');
      customers.get(id).contactVerification[contact] = 'VERIFIED';
      return [200, shown(customers.get(id))];
    },
  });

  const unservedState = ({ address }) =>
    conditions.unservedPlaces.includes(address?.state)
      ? refusal(400, 'INVALID_INPUT', { errors: [{ field: 'address.state' }] })
      : undefined;

  function refusalToCreate(body) {
    if (conditions.unservedPlaces.includes(body.address?.country))
      return refusal(501, 'NOT_IMPLEMENTED');
    if (body.currencies.some((code) => !conditions.currencies.includes(code)))
      return refusal(400, 'INVALID_CURRENCY');
    if (body.currencies.some((code) => conditions.needOwnCustomer.includes(code)))
      return refusal(400, 'INVALID_INPUT');
    if ([...customers.values()].some((each) => each.platformCustomerId === body.platformCustomerId))
      return refusal(409, 'CONFLICT');
    return (
      unknownVersion(body, conditions) ?? missingAgreement(body, conditions) ?? unservedState(body)
    );
  }

  return {
    'GET /config': () => [
      200,
      {
        webhookEndpoint: conditions.webhookEndpoint,
        supportedCurrencies: conditions.currencies.map(currencySettings),
      },
    ],

    'GET /customers/agreements': () => [200, { data: agreementsAt(conditions) }],

    'GET /customers': ({ query, query: { platformCustomerId: wanted } }) => {
      const found = [...customers.values()].filter(
        (each) => !wanted || each.platformCustomerId === wanted,
      );
      return page(found.map(shown), query, conditions.largestPage);
    },

    'POST /customers': ({ body }) => {
      const refused = refusalToCreate(body);
      if (refused) return refused;
      const customer = {
        ...body,
        id: newId('Customer'),
        umaAddress: '$sample@grid.example',
        kycStatus: 'UNVERIFIED',
      };
      if (someEuCountries.includes(body.address?.country))
        Object.assign(customer, {
          contactVerification: { email: 'PENDING', phone: 'PENDING' },
          login: { isLive: false, failures: 0 },
        });
      customers.set(customer.id, customer);
      return [201, shown(customer)];
    },

    'GET /customers/:id': ({ id }) => [200, shown(customers.get(id))],

    'PATCH /customers/:id': ({ id, body: { agreementConsents = [], ...changes } }) => {
      const customer = customers.get(id);
      const refused = unknownVersion({ agreementConsents }, conditions) ?? unservedState(changes);
      if (refused || (changes.email && changes.phoneNumber))
        return refused ?? refusal(400, 'INVALID_INPUT');

      const byType = new Map(
        [...customer.agreementConsents, ...agreementConsents].map((each) => [each.type, each]),
      );
      Object.assign(customer, changes, { agreementConsents: [...byType.values()] });
      if (customer.contactVerification)
        Object.assign(
          customer.contactVerification,
          changes.email && { email: 'PENDING' },
          changes.phoneNumber && { phone: 'PENDING' },
        );
      return [200, shown(customer)];
    },

    'DELETE /customers/:id': ({ id }) =>
      customers.get(id).isDeleted
        ? refusal(410, 'CUSTOMER_DELETED')
        : [200, shown(Object.assign(customers.get(id), { isDeleted: true }))],

    ...contactRoutes('email', 'email'),
    ...contactRoutes('phone', 'phoneNumber'),
  };
}

const currencySettings = (currencyCode) => ({
  currencyCode,
  minAmount: 1,
  maxAmount: 1e12,
  requiredCounterpartyFields: [],
  enabledTransactionTypes: ['INCOMING', 'OUTGOING'],
});
