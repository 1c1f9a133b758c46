import type { RejectionReason } from '@family/core';
import { array, object, string, type InferType } from 'yup';
import type { IdentityAttempt } from '../../ports/verification';
import { gridId, instant } from './parse';

const verificationError = object({
  type: string().required(),
  acceptedDocumentTypes: array(string().required()),
});

export const verification = object({
  customerId: gridId(),
  verificationStatus: string().required(),
  errors: array(verificationError).required(),
  createdAt: instant().required(),
  updatedAt: instant(),
}).required();

// Sanctions and suspected fraud map to `other`, because a person must not be told of those.
const rejections: Record<string, RejectionReason> = {
  MISSING_FIELD: 'details_missing',
  INVALID_FIELD: 'details_mismatch',
  EXPIRED_DOCUMENT: 'document_expired',
  POOR_QUALITY_DOCUMENT: 'document_unreadable',
  INCOMPLETE_DOCUMENT: 'document_unreadable',
  UNREADABLE_DOCUMENT: 'document_unreadable',
};

/** Grid has no error type for a selfie, but it lists the documents that would resolve an error. */
const reasonOf = ({
  type,
  acceptedDocumentTypes,
}: InferType<typeof verificationError>): RejectionReason | undefined =>
  acceptedDocumentTypes?.includes('SELFIE') ? 'selfie_mismatch' : rejections[type];

/**
 * Some of Grid's identity results name only the customer, so we use the customer's id for every
 * identity check of theirs, and order the results by their timestamps.
 */
export function attemptOf(check: InferType<typeof verification>): IdentityAttempt {
  const { customerId, verificationStatus: status, errors, createdAt, updatedAt } = check;
  const attempt = { attemptId: customerId, revision: Date.parse(updatedAt ?? createdAt) };
  if (status === 'APPROVED') return { ...attempt, rejection: null };
  if (status !== 'REJECTED' && status !== 'RESOLVE_ERRORS') return attempt;
  return { ...attempt, rejection: errors.map(reasonOf).find(Boolean) ?? 'other' };
}
