/** What the licensed money transmitter requires on each receipt and statement. */
export interface Disclosures {
  name: string;
  licence: string;
  address: string;
  website: string;
  phone: string;
  refundPolicyUrl: string;
  /** These two must appear word for word, in English. */
  fraudNotice: string;
  accountNotice: string;
  /** The time zone of the months for which statements are issued. */
  statementZone: string;
}

/** The partner's records of what we have delivered to customers. Each call is safe to repeat. */
export interface DeliveryRecords {
  disclosures: Disclosures;
  confirmReceipt(
    receipt: { partnerTransactionId: string; deliveredAt: Date },
    signal: AbortSignal,
  ): Promise<void>;
  confirmStatement(
    statement: { customerId: string; month: string; deliveredAt: Date },
    signal: AbortSignal,
  ): Promise<void>;
}
