/** How a recipient's name compares with the bank's. `none` means that the rail has no such check. */
export const nameChecks = ['match', 'close', 'different', 'pending', 'none'] as const;

/** What the partner knows about a recipient's account. */
export interface RecipientCheck {
  nameCheck: (typeof nameChecks)[number];
  /** The name that the bank holds, if the bank reveals it. */
  nameAtBank?: string;
  /** False if the account can be paid only by a rail that takes a business day. */
  takesInstant: boolean;
}

export interface SavedRecipientCheck extends RecipientCheck {
  /** Identifies the name and account that were checked. */
  subject: string;
  checkedAt: string;
  /** Whether the sender has said that this is the right person, although the names differ. */
  accepted: boolean;
}

export const namesDiffer = ({ nameCheck }: Pick<RecipientCheck, 'nameCheck'>) =>
  nameCheck === 'close' || nameCheck === 'different';

export const displayName = ({ nickname, name }: { nickname: string | null; name: string }) =>
  nickname ?? name;
