import { shown } from './customers';
import { newId, page, refusal } from './http';

export const BLURRED_PHOTO = '/9j/blur';

const identityDocuments = ['PASSPORT', 'DRIVERS_LICENSE', 'NATIONAL_ID'];
const proofsOfAddress = [
  'UTILITY_BILL',
  'ELECTRICITY_BILL',
  'RENT_OR_LEASE_AGREEMENT',
  'BANK_STATEMENT',
  'TAX_RETURN',
];

export function fakeVerifications({ now, emit, conditions, customers, openAccounts }) {
  const documents = [];
  const verifications = new Map();

  function keepDocument(document, { file, ...fields }, status) {
    if (file.endsWith(BLURRED_PHOTO)) return refusal(422, 'DOCUMENT_REJECTED');
    if (!file.startsWith('data:image/jpeg;')) return refusal(400, 'INVALID_INPUT');
    if (!documents.includes(document)) documents.push(document);
    return [status, Object.assign(document, fields)];
  }

  function setVerification(customerId, verificationStatus, errors = [], comment?) {
    const { id = newId('Verification'), createdAt = now() } = verifications.get(customerId) ?? {};
    const verification = {
      id,
      customerId,
      verificationStatus,
      errors: errors.map((error) => ({ resourceId: customerId, reason: error.type, ...error })),
      reviewerComments: comment ? [{ resourceId: customerId, comment }] : [],
      createdAt,
      updatedAt: now(),
    };
    verifications.set(customerId, verification);
    emit(`VERIFICATION.${verificationStatus}`, verification);
    return verification;
  }

  function missingFrom(customer) {
    const lacks = (type, acceptedDocumentTypes) =>
      documents.some(
        (each) =>
          each.documentHolder === customer.id && acceptedDocumentTypes.includes(each.documentType),
      )
        ? []
        : [{ type, acceptedDocumentTypes }];
    return [
      ...['address', 'identifier', ...conditions.furtherFields]
        .filter((field) => !customer[field])
        .map((field) => ({ type: 'MISSING_FIELD', field })),
      ...lacks('MISSING_IDENTITY_DOCUMENT', identityDocuments),
      ...(conditions.wantsProofOfAddress
        ? lacks('MISSING_PROOF_OF_ADDRESS_DOCUMENT', proofsOfAddress)
        : []),
    ];
  }

  function decide(customer, kycStatus, errors?) {
    customer.kycStatus = kycStatus;
    if (kycStatus === 'APPROVED') openAccounts(customer);
    const verification = setVerification(customer.id, kycStatus, errors);
    emit(`CUSTOMER.KYC_${kycStatus}`, shown(customer));
    return verification;
  }

  /** As in Grid's sandbox, the end of the name can choose the outcome. Any other check waits for a test to decide it. */
  const outcomesByName = {
    '001': ({ id }) => setVerification(id, 'PENDING_MANUAL_REVIEW'),
    '002': (customer) => decide(customer, 'REJECTED', [{ type: 'APPLICANT_REJECTED' }]),
    '003': ({ id }) => setVerification(id, 'RESOLVE_ERRORS', [{ type: 'POOR_QUALITY_DOCUMENT' }]),
  };

  const routes = {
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
        { side: undefined, ...body },
        200,
      ),

    'DELETE /documents/:id': ({ id }) => {
      documents.splice(
        documents.findIndex((each) => each.id === id),
        1,
      );
      return [204];
    },

    'GET /verifications': ({ query }) =>
      page([verifications.get(query.customerId) ?? []].flat(), query, conditions.largestPage),

    'POST /verifications': ({ body: { customerId } }) => {
      const customer = customers.get(customerId);
      if (['APPROVED', 'REJECTED'].includes(customer.kycStatus))
        return refusal(400, 'INVALID_INPUT');
      const missing = missingFrom(customer);
      if (missing.length > 0) return [200, setVerification(customerId, 'RESOLVE_ERRORS', missing)];
      return [
        200,
        outcomesByName[customer.fullName.slice(-3)]?.(customer) ??
          setVerification(customerId, 'IN_PROGRESS'),
      ];
    },
  };

  return {
    routes,
    decide,
    documentsOf: ({ id }) => documents.filter(({ documentHolder }) => documentHolder === id),
    sendBack: ({ id }, errors, comment) => setVerification(id, 'RESOLVE_ERRORS', errors, comment),
  };
}
