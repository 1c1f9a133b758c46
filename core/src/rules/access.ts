import type { Refusal } from '../refusals';

export const kycStates = ['none', 'pending', 'approved', 'rejected'] as const;
export type KycState = (typeof kycStates)[number];

/** How much a member may see, lowest first. Every level includes their own activity. */
export const visibilities = ['allowance', 'balance', 'everything'] as const;
export type Visibility = (typeof visibilities)[number];

export type Permission =
  'view_own' | 'view_balance' | 'view_all' | 'send' | 'look_after' | 'manage';

/** The facts about an active member that decide what they may do on an account. */
export interface MemberAccess {
  kycState: KycState;
  role: 'owner' | 'member';
  canSend: boolean;
  visibility: Visibility;
  isDeputy?: boolean;
}

/** Nobody sees or moves money until their identity is approved. */
export const isVerified = (kycState: KycState | null) => kycState === 'approved';

export const submittableKycStates = ['none', 'rejected'] as const;

export function accessRefusal(access: MemberAccess, permission: Permission): Refusal | null {
  const { kycState, role, canSend, visibility, isDeputy = false } = access;
  if (kycState === 'pending') return { code: 'verification_pending' };
  if (!isVerified(kycState)) return { code: 'verification_required' };

  const granted: Record<Permission, boolean> = {
    view_own: true,
    view_balance: visibility !== 'allowance',
    view_all: visibility === 'everything',
    send: canSend,
    look_after: isDeputy,
    manage: false,
  };
  return role === 'owner' || granted[permission] ? null : { code: 'not_allowed' };
}

export const may = (access: MemberAccess, permission: Permission) =>
  accessRefusal(access, permission) === null;

export const accountStatuses = ['active', 'frozen', 'closed'] as const;
export type AccountStatus = (typeof accountStatuses)[number];

/** An account is frozen for a person unless both their identity and its owner's are approved. */
export function accountStatusFor(person: {
  accountStatus: AccountStatus;
  kycState: KycState | null;
  ownerKycState: KycState;
}): AccountStatus {
  const verified = isVerified(person.kycState) && isVerified(person.ownerKycState);
  return person.accountStatus === 'active' && !verified ? 'frozen' : person.accountStatus;
}
