import { sourceCentsFor, targetMinorFor, type Rate } from '../money/arithmetic';
import type { PayoutCurrency } from '../money/currency';
import { visibilities, type Visibility } from './access';

/** The owner and open invitations count. */
export const MOST_MEMBERS = 5;

const euroCountries = new Set(
  `AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK
   AD MC ME SM VA XK AX BL GF GP MF MQ PM RE YT`.split(/\s+/),
);

/** A member's own currency, where it is one that we have a rate for. */
export function localCurrencyOf(country: string | null | undefined): PayoutCurrency | null {
  if (country === 'PH') return 'PHP';
  if (country === 'MX') return 'MXN';
  return euroCountries.has(country ?? '') ? 'EUR' : null;
}

/** An amount as someone stated it: in dollars, or in the member's own currency. */
export interface StatedAmount {
  minor: number;
  currency: 'USD' | PayoutCurrency;
}

/** What the owner lets a member do. */
export interface MemberTerms {
  /** Null is no limit. */
  monthlyLimit: StatedAmount | null;
  canSend: boolean;
  visibility: Visibility;
}

/** Whether a change gives the member more of anything, and so needs the PIN. */
export function widens(before: MemberTerms, after: MemberTerms): boolean {
  const [was, is] = [before.monthlyLimit, after.monthlyLimit];
  const raised = was !== null && (is?.currency !== was.currency || is.minor > was.minor);
  const seesMore = visibilities.indexOf(after.visibility) > visibilities.indexOf(before.visibility);
  return raised || seesMore || (after.canSend && !before.canSend);
}

/** One member's month. The one limit covers their purchases, sends and fees. */
export interface Allowance {
  /** With whatever was added for this month only. Null is no limit. */
  limitCents: number | null;
  spentCents: number;
}

/** Below zero after a limit was lowered, or a purchase cleared for more than it held. */
export const roomCents = ({ limitCents, spentCents }: Allowance) =>
  limitCents === null ? Infinity : limitCents - spentCents;

/** About what dollars buy at home. A whole limit of ₱10,000 reads ₱10,000, not ₱9,999.72. */
export function localMinorOf(cents: number, rate: Rate, stated: StatedAmount | null): number {
  const isWholeLimit =
    stated && stated.currency !== 'USD' && sourceCentsFor(stated.minor, rate) === cents;
  return isWholeLimit ? stated.minor : targetMinorFor(cents, rate);
}
