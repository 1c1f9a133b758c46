import { bankOfClabe, formatClabe } from '../input/clabe';
import { formatIban } from '../input/iban';
import { formatPhilippineMobile } from '../input/philippine-numbers';
import { mexicanBanks } from '../institutions/mexican-banks';
import { philippineBank, philippineBanks } from '../institutions/philippine-banks';
import { walletNames, type WalletProvider } from '../institutions/philippine-wallets';
import type { PayoutCurrency } from '../money/currency';
import { isCountry, type Country } from '../translations/countries';

/** The wallet or bank account where a recipient is paid. Only the fields of one kind are set. */
export interface Destination {
  bankCode?: string | null;
  accountNumber?: string | null;
  walletProvider?: WalletProvider | null;
  mobile?: string | null;
  clabe?: string | null;
  iban?: string | null;
}

/** Equal for two recipients exactly when money sent to them lands in the same place. */
export function destinationKey(to: Destination): string {
  return [to.bankCode, to.accountNumber, to.walletProvider, to.mobile, to.clabe, to.iban]
    .filter(Boolean)
    .join(':');
}

/** The country of the wallet or bank account, used as the default for where the recipient lives. */
export function countryOfDestination(
  to: Destination & { currency: PayoutCurrency },
): Country | undefined {
  const code = { PHP: 'PH', MXN: 'MX', EUR: to.iban?.slice(0, 2) ?? '' }[to.currency];
  return isCountry(code) ? code : undefined;
}

/** The everyday name of each wallet and bank that we know, by its code. */
export const institutionNames = new Map([
  ...Object.entries(walletNames),
  ...philippineBanks.map(({ code, name, shortName }) => [code, shortName ?? name] as const),
  ...mexicanBanks,
]);

export const institutionCodeOf = (to: Destination) =>
  to.walletProvider ?? to.bankCode ?? to.clabe?.slice(0, 3);

export const institutionOf = (to: Destination) => institutionNames.get(institutionCodeOf(to) ?? '');

/** The whole number, grouped for checking by eye. */
export function formatDestinationNumber(to: Destination): string {
  if (to.mobile) return formatPhilippineMobile(to.mobile);
  if (to.clabe) return formatClabe(to.clabe);
  if (to.iban) return formatIban(to.iban);
  return to.accountNumber ?? '';
}

/** A warning about an unusual destination. Our bank lists are unofficial, so we never refuse. */
export function destinationWarning(to: Destination): 'unlisted_bank' | 'unusual_length' | null {
  if (to.clabe && !bankOfClabe(to.clabe)) return 'unlisted_bank';
  const lengths = philippineBank(to.bankCode)?.accountLengths;
  const unusual = to.accountNumber && lengths && !lengths.includes(to.accountNumber.length);
  return unusual ? 'unusual_length' : null;
}

export const displayName = ({ nickname, name }: { nickname: string | null; name: string }) =>
  nickname ?? name;
