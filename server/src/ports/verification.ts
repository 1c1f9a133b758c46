import type { IdentityDocument, PersonalDetails } from '@family/core';
import type { WebhookSource } from './partner-events';

export interface IdentityCheck extends PersonalDetails, IdentityDocument {
  /** Comes back in the `identity.decided` event. */
  attemptId: string;
  customerId: string;
}

export interface Verification extends WebhookSource {
  submit(check: IdentityCheck, signal: AbortSignal): Promise<void>;
}
