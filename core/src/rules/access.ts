import type { Refusal } from '../refusals';

export const kycStates = ['none', 'pending', 'approved', 'rejected'] as const;
export type KycState = (typeof kycStates)[number];

/** `view` is the balance and one's own activity; `view_all` adds everyone's, and receiving details. */
export type Permission = 'view' | 'view_all' | 'send';

/** A person's active membership of an account. */
export interface Standing {
  kycState: KycState;
  role: 'owner' | 'member';
  canSend: boolean;
}

function verificationRefusal(kycState: KycState): Refusal | null {
  if (kycState === 'approved') return null;
  return { code: kycState === 'pending' ? 'verification_pending' : 'verification_required' };
}

export function accessRefusal(standing: Standing, permission: Permission): Refusal | null {
  const isOwner = standing.role === 'owner';
  const granted = { view: true, view_all: isOwner, send: isOwner || standing.canSend }[permission];
  return verificationRefusal(standing.kycState) ?? (granted ? null : { code: 'not_allowed' });
}

export const may = (standing: Standing, permission: Permission) =>
  accessRefusal(standing, permission) === null;
