import type { Refusal } from '../refusals';

export const kycStates = ['none', 'pending', 'approved', 'rejected'] as const;
export type KycState = (typeof kycStates)[number];

/**
 * The levels of what a member may see, lowest first. Each includes their own allowance and
 * activity.
 */
export const visibilities = ['allowance', 'balance', 'everything'] as const;
export type Visibility = (typeof visibilities)[number];

export type Permission = 'view_own' | 'view_balance' | 'view_all' | 'send' | 'manage';

/** The facts about an active member that decide what they may do on an account. */
export interface Standing {
  kycState: KycState;
  role: 'owner' | 'member';
  canSend: boolean;
  visibility: Visibility;
}

export function accessRefusal(standing: Standing, permission: Permission): Refusal | null {
  const { kycState, role, canSend, visibility } = standing;
  if (kycState === 'pending') return { code: 'verification_pending' };
  if (kycState !== 'approved') return { code: 'verification_required' };

  const granted: Record<Permission, boolean> = {
    view_own: true,
    view_balance: visibility !== 'allowance',
    view_all: visibility === 'everything',
    send: canSend,
    manage: false,
  };
  return role === 'owner' || granted[permission] ? null : { code: 'not_allowed' };
}

export const may = (standing: Standing, permission: Permission) =>
  accessRefusal(standing, permission) === null;

export const accountStatuses = ['active', 'frozen', 'closed'] as const;
export type AccountStatus = (typeof accountStatuses)[number];

/** An account is frozen for a person unless both their identity and its owner's are approved. */
export function accountStatusFor(person: {
  accountStatus: AccountStatus;
  kycState: KycState | null;
  ownerKycState: KycState;
}): AccountStatus {
  const verified = person.kycState === 'approved' && person.ownerKycState === 'approved';
  return person.accountStatus === 'active' && !verified ? 'frozen' : person.accountStatus;
}
