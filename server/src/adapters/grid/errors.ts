import type { FailureReason, FieldProblem, PlainRefusalCode } from '@family/core';
import type { ErrorMeaning } from '../../ports/partner-error';

const final = (reason: FailureReason, code?: PlainRefusalCode): ErrorMeaning => ({
  kind: 'final',
  reason,
  refusal: code && { code },
});
const retry: ErrorMeaning = { kind: 'retry' };
const paused: ErrorMeaning = { kind: 'retry', refusal: { code: 'corridor_paused' } };
const needsOperator: ErrorMeaning = { kind: 'needs_operator' };
const needsUser = (reason: FailureReason, code?: PlainRefusalCode): ErrorMeaning => ({
  ...final(reason, code),
  kind: 'needs_user',
});
const needsAgreements = needsUser('agreements_needed', 'agreements_needed');
const needsIdentity = needsUser('sender_unverified');

/**
 * Every error code that Grid documents for the calls that we make. It leaves out the codes of products
 * that we do not use, such as Grid's own cards, wallets, stablecoin issuing and UMA addresses.
 */
export const meaningByCode: Record<string, ErrorMeaning> = {
  INVALID_INPUT: final('other'),
  INVALID_BANK_ACCOUNT: final('account_not_found', 'account_invalid'),
  INVALID_RECEIVER: final('account_not_found', 'account_invalid'),
  INVALID_CURRENCY: final('declined'),
  INVALID_AMOUNT: final('other', 'amount_out_of_range'),
  AMOUNT_OUT_OF_RANGE: final('other', 'amount_out_of_range'),
  TRANSACTION_SIZE_LIMIT_EXCEEDED: final('recipient_limit', 'amount_out_of_range'),
  VELOCITY_LIMIT_EXCEEDED: final('recipient_limit'),
  SENDER_NOT_ACCEPTED: final('declined'),
  ACH_PULL_LIMIT_EXCEEDED: final('declined'),
  ACH_PULL_BLOCKED: final('declined'),

  SANCTION_BLOCKED: final('declined'),
  COUNTERPARTY_NOT_ALLOWED: final('declined'),
  SELF_PAYMENT: final('declined'),
  DOCUMENTS_REQUIRED: final('declined'),
  BENEFICIARY_NOT_TRUSTED: final('declined'),
  EXTERNAL_ACCOUNT_VERIFICATION_REQUIRED: final('declined'),
  BANK_ACCOUNT_OWNER_MISMATCH: final('name_mismatch'),
  SUSPECTED_FRAUD: final('declined'),
  QUOTE_EXPIRED: final('not_started'),
  CUSTOMER_DELETED: final('declined'),
  // Grid has not enabled this kind of customer, or their country, for our platform.
  NOT_IMPLEMENTED: final('declined'),

  END_USER_TERMS_NOT_ACCEPTED: needsAgreements,
  END_USER_TERMS_VERSION_NOT_FOUND: needsAgreements,
  ACCOUNTHOLDER_AGREEMENT_NOT_ACCEPTED: needsAgreements,
  CUSTOMER_NOT_VERIFIED: needsIdentity,
  MISSING_MANDATORY_USER_INFO: needsIdentity,
  DOCUMENT_REJECTED: needsIdentity,
  LOW_QUALITY: needsIdentity,
  DATA_MISMATCH: needsIdentity,
  EXPIRED: needsIdentity,
  UNSUITABLE_DOCUMENT: needsIdentity,
  INCOMPLETE: needsIdentity,
  SCA_SESSION_REQUIRED: needsUser('not_authorized'),
  ACCOUNT_LOCKED: needsUser('not_authorized', 'codes_locked'),

  INTERNAL_ERROR: retry,
  GRID_SWITCH_ERROR: retry,
  SERVICE_UNAVAILABLE: retry,
  REQUEST_TIMEOUT: retry,
  RATE_LIMITED: retry,
  USER_NOT_READY: retry,
  NOT_YET_AVAILABLE: retry,
  OPERATION_IN_PROGRESS: retry,
  QUOTE_RATE_UNAVAILABLE: retry,
  EXACT_AMOUNT_UNAVAILABLE: retry,
  BANK_ACCOUNT_VALIDATION_PENDING: retry,
  QUOTE_REQUEST_FAILED: retry,
  LOOKUP_REQUEST_FAILED: retry,
  PAYREQ_REQUEST_FAILED: retry,
  INVALID_PAYREQ_RESPONSE: retry,
  COUNTERPARTY_SERVER_ERROR: retry,
  CORRIDOR_UNDER_MAINTENANCE: paused,
  CORRIDOR_UNDER_OUTAGE: paused,
  // Another request of ours got there first, and the next attempt finds what it made.
  CONFLICT: retry,
  INVALID_STATE_TRANSITION: retry,
  DOCUMENT_ALREADY_EXISTS: retry,
  DUPLICATE_EXTERNAL_ACCOUNT: retry,
  DUPLICATE_PLATFORM_TRANSACTION_ID: retry,
  DUPLICATE_PAY_REQUEST: retry,

  UNAUTHORIZED: needsOperator,
  INVALID_SIGNATURE: needsOperator,
  FORBIDDEN: needsOperator,
  METHOD_NOT_ALLOWED: needsOperator,
  INVALID_REQUEST_FORMAT: needsOperator,
  INVALID_TIMESTAMP: needsOperator,
  WEBHOOK_ENDPOINT_NOT_SET: needsOperator,
  WEBHOOK_DELIVERY_ERROR: needsOperator,
  DAILY_VOLUME_LIMIT_EXCEEDED: needsOperator,
  ACH_PULL_NOT_ENABLED: needsOperator,
  INSUFFICIENT_FUNDS: needsOperator,
  INSUFFICIENT_BALANCE: needsOperator,
  NOT_FOUND: needsOperator,
  PLATFORM_NOT_FOUND: needsOperator,
  USER_NOT_FOUND: needsOperator,
  CUSTOMER_NOT_FOUND: needsOperator,
  ACCOUNT_NOT_FOUND: needsOperator,
  QUOTE_NOT_FOUND: needsOperator,
  TRANSACTION_NOT_FOUND: needsOperator,
  DOCUMENT_HOLDER_NOT_FOUND: needsOperator,
  VERIFICATION_NOT_FOUND: needsOperator,
};

/** Our form field and its problem, for each customer field that Grid can name in an error. */
const problemByField: Record<string, [string, FieldProblem]> = {
  'address.country': ['country', 'country_unsupported'],
  'address.state': ['address.region', 'state_unsupported'],
  'address.postalCode': ['address.postalCode', 'postal_code_refused'],
  identifier: ['taxId', 'tax_id_refused'],
  phoneNumber: ['phone', 'phone_refused'],
};

/** A code that we do not know is retried if it is an outage, and is otherwise shown to an operator. */
export function meaningOfError(status: number, code: string, fields: string[]): ErrorMeaning {
  const meaning = meaningByCode[code] ?? (status >= 500 || status === 429 ? retry : needsOperator);
  const problems = fields
    .map((name) => problemByField[name])
    .filter((problem) => problem !== undefined);
  return problems.length > 0
    ? { ...meaning, refusal: { code: 'invalid_input', fields: Object.fromEntries(problems) } }
    : meaning;
}
