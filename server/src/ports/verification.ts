import type { Contact, IdentityDocument, PersonalDetails, RejectionReason } from '@family/core';
import type { WebhookSource } from './partner-events';

export interface IdentityCheck extends PersonalDetails, IdentityDocument {
  customerId: string;
}

export interface IdentityAttempt {
  /** Comes back in the `identity.decided` event. A partner may use one for all of a person's tries. */
  attemptId: string;
  revision: number;
  /** Present if it was decided on the spot, and then null if approved. */
  rejection?: RejectionReason | null;
}

export interface Verification extends WebhookSource {
  /** What this person must confirm by a code before `submit`, if anything. */
  findUnconfirmedContact(customerId: string, signal: AbortSignal): Promise<Contact | null>;

  sendContactCode(customerId: string, contact: Contact, signal: AbortSignal): Promise<void>;

  /** Whether the contact is now confirmed. */
  confirmContact(
    customerId: string,
    answer: { contact: Contact; code: string },
    signal: AbortSignal,
  ): Promise<boolean>;

  submit(check: IdentityCheck, signal: AbortSignal): Promise<IdentityAttempt>;
}
