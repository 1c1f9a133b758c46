import { bankOfClabe } from '../input/clabe';
import { accept, reject, type Parsed } from '../input/parsed';
import { cleanText, withPlainLetters } from '../input/text';
import { mexicanBanks } from '../institutions/mexican-banks';
import { isCountry, type Country } from '../translations/countries';
import {
  corridorOf,
  payoutCurrencies,
  payoutTypesOf,
  type PayoutCurrency,
  type PayoutMethod,
  type PayoutType,
} from './corridors';
import {
  destinationFields,
  noDestination,
  type DestinationField,
  type DestinationValues,
  type FieldRule,
} from './fields';
import type { PayoutRail } from './rails';

/** The wallet or bank account where a recipient is paid. Only the fields of its payout method are set. */
export interface Destination extends DestinationValues {
  currency: PayoutCurrency;
  payoutType: PayoutType;
}

export function methodOf({ currency, payoutType }: Destination): PayoutMethod {
  const method = corridorOf(currency).methods[payoutType];
  if (!method) throw new RangeError(`${currency} cannot be sent to a ${payoutType}`);
  return method;
}

const rulesOf = (to: Destination) => corridorOf(to.currency).methods[to.payoutType]?.fields ?? {};

/** A destination's fields with their rules, in the form's order. */
export const fieldsOf = (to: Destination) =>
  Object.entries(rulesOf(to)).filter(
    (entry): entry is [DestinationField, FieldRule] => entry[0] in noDestination,
  );

/** Only the fields that are set, which is how a destination is stored. */
export const destinationValuesOf = (to: DestinationValues): DestinationValues =>
  Object.fromEntries(destinationFields.flatMap((name) => (to[name] ? [[name, to[name]]] : [])));

/** Equal for two recipients exactly when their account details are the same. */
export const destinationKey = (to: DestinationValues) =>
  Object.values(destinationValuesOf(to)).join(':');

/** The country of the wallet or bank account. A USDC wallet has none. */
export function countryOfDestination(
  to: Pick<Destination, 'currency' | 'iban'>,
): Country | undefined {
  const code = to.iban?.slice(0, 2) ?? corridorOf(to.currency).countries[0] ?? '';
  return isCountry(code) ? code : undefined;
}

/** The banks, wallets or networks that a currency's recipients pick from. */
export const institutionsOf = (currency: PayoutCurrency) =>
  payoutTypesOf(currency).flatMap((payoutType) =>
    fieldsOf({ currency, payoutType }).flatMap(([, rule]) =>
      'institutions' in rule
        ? rule.institutions.map((institution) => ({ ...institution, payoutType }))
        : [],
    ),
  );

const institutions = new Map(
  payoutCurrencies.flatMap(institutionsOf).map((institution) => [institution.code, institution]),
);

/** The everyday name of each institution that we know, by its code. A CLABE starts with its bank's code. */
export const institutionNames = new Map([
  ...Array.from(institutions, ([code, { name, shortName }]) => [code, shortName ?? name] as const),
  ...mexicanBanks,
]);

export const institutionCodeOf = (to: DestinationValues) =>
  to.walletProvider ?? to.bankCode ?? to.network ?? to.clabe?.slice(0, 3);

/** The institution that was picked from a list, if the destination has one. */
export const pickedInstitutionOf = (to: DestinationValues) =>
  institutions.get(institutionCodeOf(to) ?? '');

export const institutionOf = (to: DestinationValues) =>
  institutionNames.get(institutionCodeOf(to) ?? '');

/** The field that people know an account by. */
export const numberFieldOf = (to: Destination) =>
  (['accountNumber', 'mobile', 'clabe', 'iban', 'upiId', 'walletAddress'] as const).find(
    (name) => rulesOf(to)[name],
  ) ?? 'accountNumber';

/** A field's value, grouped for checking by eye. */
export function formatField(to: Destination, name: DestinationField): string {
  const [rule, value] = [rulesOf(to)[name], to[name] ?? ''];
  return rule && 'mask' in rule && rule.mask ? rule.mask(value) : value;
}

export const formatDestinationNumber = (to: Destination) => formatField(to, numberFieldOf(to));

/** Of a UPI ID, these come from before the @, because the rest names only the app. */
export const lastFourOf = (to: Destination) =>
  (to[numberFieldOf(to)] ?? '').replace(/@.*/, '').slice(-4);

/** A warning about an unusual destination. Our bank lists are unofficial, so we never refuse. */
export function destinationWarning(
  to: DestinationValues,
): 'unlisted_bank' | 'unusual_length' | null {
  if (to.clabe && !bankOfClabe(to.clabe)) return 'unlisted_bank';
  const lengths = pickedInstitutionOf(to)?.accountLengths;
  const unusual = to.accountNumber && lengths && !lengths.includes(to.accountNumber.length);
  return unusual ? 'unusual_length' : null;
}

export function payoutRailFor(
  to: Destination,
  targetMinor: number,
  takesInstant = true,
): PayoutRail {
  const { rail, slowRail = rail, instantUpToMinor = Infinity } = methodOf(to);
  return takesInstant && !pickedInstitutionOf(to)?.noInstant && targetMinor <= instantUpToMinor
    ? rail
    : slowRail;
}

/** Parses a message for the recipient's statement. Banks carry only plain ASCII, so accents are dropped. */
export function parseMessage(
  text: string,
  currency: PayoutCurrency,
): Parsed<'message_characters' | 'message_too_long' | 'message_not_carried'> {
  const { messageLength } = corridorOf(currency);
  const message = withPlainLetters(cleanText(text))
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\p{Pd}/gu, '-');
  if (message && messageLength === 0) return reject('message_not_carried');
  if (/[^ -~]/.test(message)) return reject('message_characters');
  return message.length > messageLength ? reject('message_too_long') : accept(message);
}
