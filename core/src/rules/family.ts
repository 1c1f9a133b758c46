import type { PayoutCurrency } from '../corridors/corridors';
import { shareRoundedUp } from '../money/arithmetic';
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
  /** If these two are left out of a change, they stay as they were. */
  blockedCategories?: BlockableCategory[];
  isDeputy?: boolean;
}

/** Lists the terms in which a change gives the member more. Any such change needs the PIN. */
export function widenedTerms(before: MemberTerms, after: MemberTerms): (keyof MemberTerms)[] {
  const [was, is] = [before.monthlyLimit, after.monthlyLimit];
  const isWider = {
    monthlyLimit: was !== null && (is?.currency !== was.currency || is.minor > was.minor),
    canSend: after.canSend && !before.canSend,
    isDeputy: after.isDeputy && !before.isDeputy,
    visibility: visibilities.indexOf(after.visibility) > visibilities.indexOf(before.visibility),
    blockedCategories: before.blockedCategories?.some(
      (kind) => after.blockedCategories?.includes(kind) === false,
    ),
  };
  return (
    ['monthlyLimit', 'canSend', 'visibility', 'blockedCategories', 'isDeputy'] as const
  ).filter((term) => isWider[term]);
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

export const COVER_HOURS = 48;

/** A bill is covered with 2% to spare, because the exchange rate can move before it is paid. */
export const coverCentsFor = (billCents: number) => billCents + shareRoundedUp(billCents, 50);

/** Whether a purchase at a cover's merchant uses it up. A small one that fits in the member's limit does not. */
export const usesCover = ({
  amountCents,
  leftCents,
  maxCents,
}: Record<'amountCents' | 'leftCents' | 'maxCents', number>) =>
  amountCents <= maxCents && (amountCents > Math.max(leftCents, 0) || amountCents * 2 > maxCents);
