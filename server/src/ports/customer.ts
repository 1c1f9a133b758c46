import type { PersonalDetails } from '@family/core';

/** A person, as we register them with the payment partner and the card issuer. */
export interface Customer extends PersonalDetails {
  userId: string;
  email: string;
  /** When, and from which IP address, they accepted the terms. */
  consent: { at: Date; ip: string };
}
