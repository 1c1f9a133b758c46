import type { IdentityNeed, RejectionReason } from '@family/core';
import { array, object, string, type InferType } from 'yup';
import type { IdentityEvent } from '../../ports/partner-events';
import type { IdentityAttempt } from '../../ports/verification';
import { gridId, instant } from './parse';

const verificationError = object({
  type: string().required(),
  field: string(),
  acceptedDocumentTypes: array(string().required()),
});

export const verification = object({
  customerId: gridId(),
  verificationStatus: string().required(),
  errors: array(verificationError).required(),
  reviewerComments: array(object({ comment: string().required() })),
  createdAt: instant().required(),
  updatedAt: instant(),
}).required();

/** These cannot be fixed by submitting again. The person must not be told of suspected fraud. */
const isFinal = ({ type }: { type: string }) =>
  type.startsWith('APPLICANT_') || type === 'SUSPECTED_FRAUD_DOCUMENT';

const rejections: Record<string, RejectionReason> = {
  MISSING_FIELD: 'details_missing',
  MISSING_IDENTITY_DOCUMENT: 'details_missing',
  INVALID_FIELD: 'details_missing',
  EXPIRED_DOCUMENT: 'document_expired',
  POOR_QUALITY_DOCUMENT: 'document_unreadable',
  INCOMPLETE_DOCUMENT: 'document_unreadable',
  UNREADABLE_DOCUMENT: 'document_unreadable',
  INVALID_DOCUMENT: 'other',
  WRONG_DOCUMENT_TYPE: 'other',
  DOCUMENT_VERIFICATION_FAILED: 'other',
};

const needByField: Record<string, IdentityNeed> = {
  fullName: 'name',
  birthDate: 'dob',
  nationality: 'nationality',
  address: 'contactDetails',
  phoneNumber: 'contactDetails',
  idType: 'tax',
  identifier: 'tax',
  countryOfIssuance: 'tax',
  purposeOfAccount: 'accountPurpose',
  sourceOfFundsCategories: 'sourceOfFunds',
  sourceOfWealthCategories: 'sourceOfWealth',
  expectedMonthlyTransactionCount: 'paymentsPerMonth',
  expectedMonthlyTransactionVolume: 'dollarsPerMonth',
  annualIncomeRange: 'yearlyIncome',
  netWorthRange: 'netWorth',
  pepStatus: 'publicOffice',
};

/** One thing that is wrong with an application, and what would put it right, if we know. */
export interface Shortfall {
  rejection: RejectionReason;
  need?: IdentityNeed;
}

function needOf({
  type,
  field,
  acceptedDocumentTypes: accepted = [],
}: InferType<typeof verificationError>) {
  if (field)
    return field
      .split('.')
      .map((part) => needByField[part])
      .find(Boolean);
  // Grid has no error type for a selfie, but it lists the documents that would resolve an error.
  if (accepted.includes('SELFIE')) return 'selfie';
  if (accepted.includes('UTILITY_BILL') || type.includes('PROOF_OF_ADDRESS'))
    return 'proofOfAddress';
  return rejections[type] && type.endsWith('_DOCUMENT') ? 'document' : undefined;
}

/** The person is asked for single items only if those would fix everything. Otherwise they start again. */
export function rejectionFor(shortfalls: Shortfall[]) {
  const reasons = shortfalls.map(({ need, rejection }): RejectionReason => {
    if (need === 'selfie') return 'selfie_mismatch';
    return need === 'proofOfAddress' ? 'details_missing' : rejection;
  });
  const needs = shortfalls.flatMap(({ need, rejection }) =>
    need && rejection !== 'details_mismatch' ? need : [],
  );
  return {
    rejection: reasons.find((reason) => reason !== 'details_missing') ?? reasons[0] ?? 'other',
    needs: needs.length === shortfalls.length ? [...new Set(needs)] : [],
  };
}

/**
 * Some of Grid's identity results name only the customer, so we use the customer's id for every
 * identity check of theirs, and order the results by their timestamps.
 */
export function attemptOf(check: InferType<typeof verification>): IdentityAttempt {
  const { customerId, verificationStatus: status, errors, createdAt, updatedAt } = check;
  const attempt = { attemptId: customerId, revision: Date.parse(updatedAt ?? createdAt) };
  if (status === 'APPROVED') return { ...attempt, rejection: null };
  if (status === 'REJECTED' || errors.some(isFinal)) return { ...attempt, rejection: 'refused' };
  if (status !== 'RESOLVE_ERRORS') return attempt;
  return {
    ...attempt,
    ...rejectionFor(
      errors.map((error) => ({
        rejection: rejections[error.type] ?? 'other',
        need: needOf(error),
      })),
    ),
    comment: check.reviewerComments?.[0]?.comment,
  };
}

/** Undefined while the check is under way. */
export const identityEventOf = ({
  rejection,
  ...attempt
}: IdentityAttempt): IdentityEvent | undefined =>
  rejection === undefined ? undefined : { type: 'identity.decided', ...attempt, rejection };
