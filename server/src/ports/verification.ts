import type {
  Contact,
  Country,
  IdentityAdditions,
  IdentityDocument,
  PersonalDetails,
  RejectionReason,
} from '@family/core';
import type { IdentityEvent, WebhookSource } from './partner-events';

export interface IdentityCheck extends PersonalDetails, IdentityDocument {
  customerId: string;
}

export interface IdentityAttempt extends Pick<IdentityEvent, 'needs' | 'comment'> {
  /** The id that `identity.decided` will carry. A partner may reuse it for later attempts. */
  attemptId: string;
  revision: number;
  /** Set if the partner decided at once: the reason for a rejection, or null for approval. */
  rejection?: RejectionReason | null;
}

export interface Verification extends WebhookSource {
  /** The contact that this person must confirm by a code before `submit`, if any. */
  findUnconfirmedContact(customerId: string, signal: AbortSignal): Promise<Contact | null>;

  sendContactCode(customerId: string, contact: Contact, signal: AbortSignal): Promise<void>;

  /** Submits a code, and returns whether the contact is now confirmed. */
  confirmContact(
    customerId: string,
    answer: { contact: Contact; code: string },
    signal: AbortSignal,
  ): Promise<boolean>;

  submit(check: IdentityCheck, signal: AbortSignal): Promise<IdentityAttempt>;
  /** Gives the partner what it asked for, and has it check again. */
  add(
    person: { customerId: string; country: Country },
    additions: IdentityAdditions,
    signal: AbortSignal,
  ): Promise<IdentityAttempt>;
  /** The partner's latest verdict, for when its webhook has not come. Null while there is none. */
  findVerdict(customerId: string, signal: AbortSignal): Promise<IdentityEvent | null>;
}
