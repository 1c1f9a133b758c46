import type { LedgerAccount, PostingKind } from '../platform/tables';
import type { LockedAccount } from './locks';

export interface Posting {
  kind: PostingKind;
  /** An idempotency key, such as `send:<transfer id>`. PostgreSQL refuses a duplicate. */
  key: string;
  /** The family whose balances the entries change, or null if they change only shared ones. */
  account: LockedAccount | null;
  /** Cents for each ledger account: credits positive, debits negative. They must sum to zero. */
  entries: Partial<Record<LedgerAccount, number>>;
  /** Which of the family's jars a `jar` entry is for. */
  jarId?: string;
  /** If it moves cash, what the partner's statement calls the movement. */
  cashReference?: string;
  /** The change to a member's monthly spending, and the limit that applied, for the audit. */
  spend?: {
    membershipId: string;
    month: string;
    spentCents: number;
    roundingMicros?: number;
    limitCents?: number | null;
  };
  /** When the money starts to earn rewards, if that is earlier than the posting. */
  earnsFrom?: Date;
}
