import type { PayoutCurrency } from '../corridors/corridors';
import { visibilities, type Visibility } from './access';
import type { BlockableCategory } from './categories';

/** The most members of one account, counting the owner and open invitations. */
export const MAX_MEMBERS = 5;

/** An amount as someone stated it: in dollars, or in the member's own currency. */
export interface StatedAmount {
  minor: number;
  currency: PayoutCurrency;
}

export interface MemberTerms {
  /** Null means no limit. */
  monthlyLimit: StatedAmount | null;
  canSend: boolean;
  visibility: Visibility;
  /** If left out of a change, they stay as they were. */
  blockedCategories?: BlockableCategory[];
}

/** Lists the terms in which a change gives the member more. Any such change needs the PIN. */
export function widenedTerms(before: MemberTerms, after: MemberTerms): (keyof MemberTerms)[] {
  const [was, is] = [before.monthlyLimit, after.monthlyLimit];
  const isWider = {
    monthlyLimit: was !== null && (is?.currency !== was.currency || is.minor > was.minor),
    canSend: after.canSend && !before.canSend,
    visibility: visibilities.indexOf(after.visibility) > visibilities.indexOf(before.visibility),
    blockedCategories: before.blockedCategories?.some(
      (kind) => after.blockedCategories?.includes(kind) === false,
    ),
  };
  return (['monthlyLimit', 'canSend', 'visibility', 'blockedCategories'] as const).filter(
    (term) => isWider[term],
  );
}

export const widens = (before: MemberTerms, after: MemberTerms) =>
  widenedTerms(before, after).length > 0;

type Limit = Pick<MemberTerms, 'monthlyLimit'> & { monthlyLimitCents: number | null };

/** Whether a change lowers the limit. Limits in one currency are compared without the rate. */
export function lowersLimit(before: Limit, after: Limit): boolean {
  const [was, is] = [before.monthlyLimit, after.monthlyLimit];
  if (was && is?.currency === was.currency) return is.minor < was.minor;
  return (after.monthlyLimitCents ?? Infinity) < (before.monthlyLimitCents ?? Infinity);
}
