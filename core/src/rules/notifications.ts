import type { DeclineReason } from './purchase';

/** The notification topics that a person can switch off. Security notifications are always sent. */
export const noticeTopics = ['money', 'transfers', 'purchases', 'family', 'identity'] as const;
export const noticeChannels = ['push', 'email'] as const;

export type NoticeTopic = (typeof noticeTopics)[number];
export type NoticeChannel = (typeof noticeChannels)[number];

/** A person's notification settings. Only those that they have changed are stored. */
export type NoticeChoices = Partial<Record<`${NoticeTopic}.${NoticeChannel}`, boolean>>;

/** Each kind of notification, with its topic and the screen it opens. `:id` is its subject. */
const notices = {
  money_arrived: ['money', '/transactions/:id'],
  credit_given: ['money', '/transactions/:id'],
  credit_withdrawn: ['money', '/transactions/:id'],
  deposit_reversed: ['money', '/transactions/:id'],
  deposit_held: ['money', '/transactions/:id'],
  reward_paid: ['money', '/rewards'],
  transfer_delayed: ['transfers', '/transfers/:id'],
  member_sent: ['transfers', '/transfers/:id'],
  member_send_completed: ['transfers', '/transfers/:id'],
  member_send_undone: ['transfers', '/transfers/:id'],
  transfer_completed: ['transfers', '/transfers/:id'],
  move_completed: ['transfers', '/transfers/:id'],
  transfer_undelivered: ['transfers', '/transfers/:id'],
  plan_due: ['transfers', '/plans/:id'],
  plan_needs_mending: ['transfers', '/plans/:id'],
  plan_coming: ['security', '/plans/:id'],
  plan_coming_costly: ['security', '/plans/:id'],
  plan_coming_short: ['security', '/plans/:id'],
  plan_ran: ['transfers', '/plans/:id'],
  plan_lacks_money: ['security', '/plans/:id'],
  plan_balance_low: ['security', '/plans/:id'],
  plan_delayed: ['security', '/plans/:id'],
  plan_too_costly: ['security', '/plans/:id'],
  plan_may_have_gone: ['security', '/plans/:id'],
  plan_needs_tap: ['security', '/plans/:id'],
  plan_authorization_ended: ['security', '/plans/:id'],
  // Deleting the alert is how to switch this off.
  rate_reached: ['security', '/rates?alert=:id'],
  purchase_made: ['purchases', '/transactions/:id'],
  purchase_partly_paid: ['purchases', '/transactions/:id'],
  purchase_needs_approval: ['security', '/'],
  dispute_credited: ['security', '/transactions/:id'],
  dispute_won: ['security', '/transactions/:id'],
  dispute_lost: ['security', '/transactions/:id'],
  dispute_credit_ends: ['security', '/transactions/:id'],
  dispute_credit_ended: ['security', '/transactions/:id'],
  plastic_ordered: ['security', '/card'],
  plastic_cancelled: ['security', '/card'],
  plastic_shipped: ['security', '/card'],
  plastic_renewed: ['security', '/card'],
  card_renewed: ['security', '/card'],
  card_pin_blocked: ['security', '/card'],
  purchase_declined: ['purchases', '/transactions/:id'],
  purchase_refunded: ['purchases', '/activity'],
  member_purchase: ['purchases', '/transactions/:id'],
  limit_reached: ['family', '/family'],
  balance_too_low: ['family', '/transactions/:id'],
  member_not_verified: ['family', '/family'],
  more_asked: ['family', '/family'],
  more_granted: ['family', '/'],
  more_declined: ['family', '/'],
  bill_covered: ['family', '/'],
  cover_withdrawn: ['family', '/'],
  transfer_arrived: ['money', '/'],
  made_deputy: ['family', '/family'],
  deputy_gave: ['security', '/members/:id'],
  deputy_covered: ['security', '/members/:id'],
  deputy_declined: ['security', '/members/:id'],
  deputy_withdrew: ['security', '/members/:id'],
  deputy_froze: ['security', '/members/:id'],
  deputy_unfroze: ['security', '/members/:id'],
  card_frozen: ['family', '/card'],
  card_unfrozen: ['family', '/card'],
  limit_changed: ['family', '/'],
  invited: ['family', '/invitation'],
  invitation_accepted: ['family', '/family'],
  invitation_declined: ['family', '/family'],
  member_left: ['family', '/family'],
  member_removed: ['family', '/'],
  account_closing: ['family', '/'],
  // These replace the three kinds above once the person named in them has been erased.
  former_member_left: ['family', '/family'],
  shared_account_closed: ['family', '/'],
  identity_approved: ['identity', '/onboarding/status'],
  identity_incomplete: ['identity', '/onboarding/status'],
  identity_rejected: ['identity', '/onboarding/status'],
  code_needed: ['security', '/challenges/:id'],
  partner_login_needed: ['security', '/partner-login'],
  deposit_needs_answer: ['security', '/transactions/:id'],
  bank_added: ['security', '/bank'],
  bank_failed: ['security', '/bank'],
  debit_returned: ['security', '/transactions/:id'],
  card_not_issued: ['security', '/card'],
  contact_details_changed: ['security', '/settings/profile'],
  new_sign_in: ['security', '/settings/security'],
  pin_changed: ['security', '/settings/security'],
  passkey_added: ['security', '/settings/security'],
  transfer_in_review: ['security', '/transfers/:id'],
  pin_reset: ['security', '/settings/security'],
  pin_reset_undone: ['security', '/settings/security'],
  email_changed: ['security', '/settings/profile'],
  recipient_added: ['security', '/settings/security'],
  recipient_renamed: ['security', '/settings/security'],
  recipient_deleted: ['security', '/settings/security'],
  access_restored: ['security', '/settings/security'],
  account_frozen: ['security', '/'],
  account_unfrozen: ['security', '/'],
  balance_corrected_up: ['security', '/transactions/:id'],
  balance_corrected_down: ['security', '/transactions/:id'],
  transfer_delivered_late: ['security', '/transfers/:id'],
  late_transfer_charged: ['security', '/transactions/:id'],
  credit_taken_back: ['security', '/help/:id'],
  case_answered: ['security', '/help/:id'],
  deletion_requested: ['security', '/settings/deletion'],
  deletion_withdrawn: ['security', '/'],
  closing_payout_waiting: ['security', '/transfers/:id'],
  withdraw_again: ['security', '/settings/deletion'],
} as const satisfies Record<string, [NoticeTopic | 'security', string]>;

export type NoticeKind = keyof typeof notices;

export const noticeKinds = Object.keys(notices).filter(
  (kind): kind is NoticeKind => kind in notices,
);

/** A newer server can send the app a kind that it does not know. */
const rulesOf = (kind: NoticeKind) =>
  kind in notices ? notices[kind] : (['identity', '/'] as const);

export const topicOfNotice = (kind: NoticeKind) => rulesOf(kind)[0];

export const screenOfNotice = (kind: NoticeKind, id: string) => rulesOf(kind)[1].replace(':id', id);

/** Whether a topic is on for a channel. By default all are, except email for purchases. */
export const isChosen = (choices: NoticeChoices, topic: NoticeTopic, channel: NoticeChannel) =>
  choices[`${topic}.${channel}`] ?? !(topic === 'purchases' && channel === 'email');

/** The topics with every channel switched off. Their notifications reach the inbox as read. */
export const mutedTopicsOf = (choices: NoticeChoices) =>
  noticeTopics.filter(
    (topic) => !noticeChannels.some((channel) => isChosen(choices, topic, channel)),
  );

/** People retry a declined card, so only the first in a series of these is emailed. */
export const declineNotices: NoticeKind[] = [
  'limit_reached',
  'balance_too_low',
  'purchase_declined',
];

/** These are not emailed as notifications, because an invitation or a receipt says the same. */
const haveOwnEmail = new Set<NoticeKind>([
  'invited',
  'money_arrived',
  'transfer_completed',
  'move_completed',
]);

export function isSentBy(
  channel: NoticeChannel,
  kind: NoticeKind,
  choices: NoticeChoices,
): boolean {
  if (haveOwnEmail.has(kind) && channel === 'email') return false;
  const topic = topicOfNotice(kind);
  return topic === 'security' || isChosen(choices, topic, channel);
}

export interface NoticeValues {
  cents?: number;
  /** The amount in the reader's own currency. If set, the text shows this instead of dollars. */
  minor?: number;
  currency?: string;
  name?: string;
  merchant?: string;
  recipient?: string;
  declineReason?: DeclineReason;
  /** `YYYY-MM-DD`. */
  day?: string;
  /** What a dollar buys of `currency`. */
  rate?: string;
  /** The person's previous email address, which also gets the email. */
  formerEmail?: string;
}
