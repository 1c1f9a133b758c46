import type { Contact } from './rules/eligibility';

/** Every refusal code, with its HTTP status. The messages are in the translations. */
export const refusalStatus = {
  invalid_input: 400,
  not_json: 400,
  code_wrong: 400,
  proof_wrong: 400,
  bank_code_wrong: 400,
  bad_signature: 401,
  session_expired: 401,
  confirmation_required: 403,
  pin_wrong: 403,
  biometrics_unknown: 403,
  passkey_unknown: 403,
  too_many_passkeys: 422,
  app_outdated: 426,
  /** The server never sends this. The app uses it for a refusal that is newer than the app. */
  unknown: 400,
  https_required: 403,
  not_allowed: 403,
  verification_pending: 403,
  verification_required: 403,
  account_frozen: 403,
  frozen_by_owner: 403,
  frozen_by_deputy: 403,
  agreements_needed: 403,
  identity_refused: 403,
  card_refused: 403,
  debits_stopped: 403,
  reset_hold: 403,
  not_found: 404,
  membership_ended: 404,
  changed_elsewhere: 409,
  currency_changed: 409,
  identity_already_submitted: 409,
  contact_unconfirmed: 409,
  challenge_over: 409,
  agreements_changed: 409,
  name_unconfirmed: 409,
  name_check_pending: 409,
  quote_expired: 409,
  quote_used: 409,
  recipient_changed: 409,
  not_cancellable: 409,
  bank_not_proved: 409,
  debit_sent: 409,
  jar_not_empty: 409,
  card_not_ready: 409,
  plastic_exists: 409,
  card_cancelled: 409,
  approval_over: 409,
  family_full: 409,
  invitation_expired: 409,
  owner_stays: 409,
  request_answered: 409,
  email_taken: 409,
  leaving: 409,
  occurrence_over: 409,
  plan_changed: 409,
  case_answered: 409,
  case_credited: 409,
  needs_second_operator: 409,
  already_closed: 409,
  not_in_that_state: 409,

  withdraw_first: 409,
  balance_owed: 409,
  too_large: 413,
  too_many_recipients: 422,
  too_many_plans: 422,
  too_many_banks: 422,
  too_many_jars: 422,
  too_many_alerts: 422,
  plan_too_costly: 422,
  plan_needs_code: 422,
  too_much_to_move: 422,
  debit_limit: 422,
  too_many_open_requests: 422,
  plan_over_daily_cap: 422,
  credit_too_large: 422,
  too_late_to_report: 422,
  amount_too_small: 422,
  amount_too_large: 422,
  corridor_off: 422,
  institution_unlisted: 422,
  account_number_unpayable: 422,
  account_invalid: 422,
  details_refused: 422,
  partner_refused: 422,
  amount_out_of_range: 422,
  insufficient_balance: 422,
  daily_cap: 422,
  monthly_limit: 422,
  over_own_limit: 422,
  cover_used: 409,
  recipient_linked: 409,
  // These outages are 4xx because the request had no effect. A 5xx means an unknown outcome.
  rates_unavailable: 424,
  corridor_paused: 424,
  partner_unavailable: 424,
  problem_on_our_side: 424,
  mail_unavailable: 424,
  verification_unavailable: 424,
  issuer_unavailable: 424,
  pin_locked: 429,
  codes_locked: 429,
  too_many_requests: 429,
} as const;

export type RefusalCode = keyof typeof refusalStatus;

interface Details {
  invalid_input: { fields: Record<string, string> };
  pin_wrong: { triesLeft: number };
  contact_unconfirmed: { contact: Contact };
  /** Give `checkId` to `POST /v1/recipients/{recipientId}/accepted-name`, and then quote again. */
  name_unconfirmed: { recipientId: string; checkId: string; nameAtBank: string | null };
  withdraw_first: { leftCents: number };
  balance_owed: { owedCents: number };
  reset_hold: { until: string };
  pin_locked: { until: string };
  too_many_requests: { until: string };
  too_many_recipients: { most: number };
  too_many_plans: { most: number };
  too_many_banks: { most: number };
  too_many_passkeys: { most: number };
  too_many_jars: { most: number };
  too_many_alerts: { most: number };
  plan_too_costly: { costCents: number; maxCents: number };
  too_much_to_move: { maxCents: number };
  bank_code_wrong: { triesLeft: number };
  debit_limit: { leftCents: number; dailyLimitCents: number };
  too_many_open_requests: { most: number };
  plan_over_daily_cap: { maxCents: number };
  credit_too_large: { maxCents: number };
  too_late_to_report: { days: number };
  amount_too_small: { minCents: number };
  amount_too_large: { maxCents: number };
  insufficient_balance: { feeCents: number };
  monthly_limit: { leftCents: number };
  over_own_limit: { leftCents: number };
  daily_cap: { leftCents: number; freesAt: string };
}

export type PlainRefusalCode = Exclude<RefusalCode, keyof Details>;

export type Refusal = (
  | { code: PlainRefusalCode }
  // The code has had all its attempts, so even the right digits would be refused.
  | { code: 'code_wrong'; usedUp: true }
  | { [Code in keyof Details]: { code: Code } & Details[Code] }[keyof Details]
) & {
  /** When one of a plan's sends is refused, the name of its recipient. */
  recipientName?: string;
};

export class Refused extends Error {
  readonly refusal: Refusal;

  constructor(refusal: Refusal, options?: ErrorOptions) {
    super(refusal.code, options);
    this.refusal = refusal;
  }
}

/** Ends the request, and rolls back any transaction around it. */
export function refuse(refusal: Refusal | PlainRefusalCode, options?: ErrorOptions): never {
  throw new Refused(typeof refusal === 'string' ? { code: refusal } : refusal, options);
}

/** A `catch` handler that refuses with `code`, and keeps the original error for the log. */
export const refuseAs = (code: PlainRefusalCode) => (cause: unknown) => refuse(code, { cause });

export function isRefusal(value: unknown): value is Refusal {
  const code = typeof value === 'object' && value !== null && 'code' in value && value.code;
  return typeof code === 'string' && Object.hasOwn(refusalStatus, code);
}
