import { newId, page, refusal } from './http';

const someEuCountries = ['DE', 'ES', 'FR', 'IT'];

export const BLURRED_PHOTO = '/9j/blur';

const shown = ({ identifier: _writeOnly, ...customer }) => customer;

export function fakeCustomers({ now, emit, codes, conditions, customers, openAccounts }) {
  const documents = [];
  const verifications = new Map();

  const contactRoutes = (contact, field) => ({
    [`POST /customers/:id/verify-${contact}`]: ({ id }) => {
      codes.send(`${id} ${contact}`, customers.get(id)[field]);
      return [204];
    },
    [`POST /customers/:id/verify-${contact}/confirm`]: ({ id, body }) => {
      if (!codes.isRight(`${id} ${contact}`, body.code)) return refusal(400, 'INVALID_INPUT');
      customers.get(id).contactVerification[contact] = 'VERIFIED';
      return [200, shown(customers.get(id))];
    },
  });

  function keepDocument(document, { file, ...fields }, status) {
    if (file.endsWith(BLURRED_PHOTO)) return refusal(422, 'DOCUMENT_REJECTED');
    if (!file.startsWith('data:image/jpeg;')) return refusal(400, 'INVALID_INPUT');
    if (!documents.includes(document)) documents.push(document);
    return [status, Object.assign(document, fields)];
  }

  function setVerification(customerId, verificationStatus, error?) {
    const errors = error ? [{ resourceId: customerId, reason: error.type, ...error }] : [];
    const { id = newId('Verification'), createdAt = now() } = verifications.get(customerId) ?? {};
    const verification = {
      id,
      customerId,
      verificationStatus,
      errors,
      reviewerComments: [],
      createdAt,
      updatedAt: now(),
    };
    verifications.set(customerId, verification);
    emit(`VERIFICATION.${verificationStatus}`, verification);
    return verification;
  }

  const routes = {
    'GET /customers/agreements': () => {
      const types = ['LIGHTSPARK_END_USER_TERMS', 'LEAD_CARDHOLDER_CONSUMER_AGREEMENT'];
      return [
        200,
        { data: types.map((type) => ({ type, version: 'v7', url: 'https://grid.example/terms' })) },
      ];
    },
    'GET /customers': ({ query }) => {
      const found = [...customers.values()].filter(
        (each) => each.platformCustomerId === query.platformCustomerId,
      );
      return page(found.map(shown), query, conditions.largestPage);
    },
    'POST /customers': ({ body }) => {
      const taken = [...customers.values()].some(
        (each) => each.platformCustomerId === body.platformCustomerId,
      );
      if (taken) return refusal(409, 'CONFLICT');
      const customer = {
        ...body,
        id: newId('Customer'),
        umaAddress: '$sample@grid.example',
        kycStatus: 'UNVERIFIED',
      };
      if (someEuCountries.includes(body.address?.country)) {
        customer.contactVerification = { email: 'PENDING', phone: 'PENDING' };
      }
      customers.set(customer.id, customer);
      return [201, shown(customer)];
    },
    'GET /customers/:id': ({ id }) => [200, shown(customers.get(id))],
    'PATCH /customers/:id': ({ id, body }) => [200, shown(Object.assign(customers.get(id), body))],
    ...contactRoutes('email', 'email'),
    ...contactRoutes('phone', 'phoneNumber'),

    'GET /documents': ({ query }) =>
      page(
        documents.filter((each) => each.documentHolder === query.documentHolder),
        query,
        conditions.largestPage,
      ),
    'POST /documents': ({ body }) => {
      const checks = Object.values(customers.get(body.documentHolder).contactVerification ?? {});
      if (checks.includes('PENDING')) return refusal(400, 'INVALID_INPUT');
      const isSame = (each) =>
        ['documentHolder', 'documentType', 'side'].every((key) => each[key] === body[key]);
      if (documents.some(isSame)) return refusal(409, 'DOCUMENT_ALREADY_EXISTS');
      return keepDocument(
        { id: newId('Document'), fileName: 'photo.jpg', createdAt: now() },
        body,
        201,
      );
    },
    'PUT /documents/:id': ({ id, body }) =>
      keepDocument(
        documents.find((each) => each.id === id),
        body,
        200,
      ),

    'POST /verifications': ({ body: { customerId } }) => {
      const { address, identifier } = customers.get(customerId);
      return address && identifier
        ? [200, setVerification(customerId, 'IN_PROGRESS')]
        : [200, setVerification(customerId, 'RESOLVE_ERRORS', { type: 'MISSING_FIELD' })];
    },
  };

  function decide(customer, error?) {
    customer.kycStatus = error ? 'REJECTED' : 'APPROVED';
    if (!error) openAccounts(customer);
    setVerification(customer.id, customer.kycStatus, error);
    emit(`CUSTOMER.KYC_${customer.kycStatus}`, shown(customer));
  }

  return { routes, decide };
}
