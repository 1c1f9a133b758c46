import type { Agreement, PersonalDetails } from '@family/core';

export type AgreementDocument = Omit<Agreement, 'acceptedAt'>;

/** The record that a person accepted one version of an agreement. */
export interface Consent {
  agreementId: string;
  version: string;
  acceptedAt: Date;
  ip: string;
}

/** A person, as we register them with the payment partner and the card issuer. */
export interface Customer extends PersonalDetails {
  userId: string;
  email: string;
  /** When they accepted our fees. */
  consentedAt: Date;
  consents: Consent[];
}

/** A person's current details. We have no phone number for some early customers. */
export type CustomerUpdate = Pick<Customer, 'email' | 'country' | 'address' | 'consents'> & {
  phone?: string;
};

/** The payment partner's records of people. */
export interface Customers {
  /** The partner's and its bank's current agreements, which each customer must accept. */
  listAgreements(signal: AbortSignal): Promise<AgreementDocument[]>;
  /** Returns the partner's id for the person: the same one each time for one `userId`. */
  registerCustomer(customer: Customer, signal: AbortSignal): Promise<string>;
  updateCustomer(customerId: string, update: CustomerUpdate, signal: AbortSignal): Promise<void>;
  /** Closes the person's accounts for good. It is safe to repeat. */
  closeCustomer(customerId: string, signal: AbortSignal): Promise<void>;
}
