import {
  mobileIn,
  numberMatching,
  parseIfsc,
  parseRoutingNumber,
  parseUpiId,
} from '../input/account-numbers';
import { formatClabe, parseClabe } from '../input/clabe';
import { formatIban, parseIban } from '../input/iban';
import type { Parsed } from '../input/parsed';
import { formatLocalPhone } from '../input/phone';
import { formatWalletAddress, parseWalletAddress } from '../input/wallet-address';
import type { Institution } from '../institutions/institution';
import type { FieldProblem } from '../translations/field-problem';

/** Every field that a destination can have. Stored destination keys depend on this order. */
export const noDestination = {
  bankCode: null,
  routingNumber: null,
  sortCode: null,
  ifsc: null,
  accountNumber: null,
  accountType: null,
  walletProvider: null,
  mobile: null,
  clabe: null,
  iban: null,
  upiId: null,
  network: null,
  walletAddress: null,
  documentType: null,
  documentNumber: null,
};

export type DestinationField = keyof typeof noDestination;

export const destinationFields = Object.keys(noDestination).filter(
  (name): name is DestinationField => name in noDestination,
);

export type DestinationValues = Partial<Record<DestinationField, string | null>>;

export interface TypedField {
  parse: (text: string, others: DestinationValues) => Parsed<FieldProblem>;
  /** Groups the value for checking by eye. */
  mask?: (value: string) => string;
  keypad?: 'numeric' | 'tel' | 'email';
  /** The words that come before this value in a pasted message. */
  label?: string;
  /** True if a valid value cannot be anything else, as when it has a long checksum. */
  isDistinctive?: boolean;
}

export const bankAccountTypes = ['checking', 'savings'] as const;
export const colombianDocuments = ['CC', 'CE', 'TI', 'NIT', 'PP'] as const;

export type FieldChoice = (typeof bankAccountTypes | typeof colombianDocuments)[number];

/** A field is typed, picked from a list of institutions, or picked from translated choices. */
export type FieldRule =
  TypedField | { institutions: readonly Institution[] } | { choices: readonly FieldChoice[] };

export const mobileLabel = 'mobile|phone|cel|celular|tel|telefono';
export const documentLabel = 'c\\.?c|cedula|nit|documento';

export const accountNumber = (
  pattern = /^\d{6,20}$/,
  problem: FieldProblem = 'account_number_invalid',
): TypedField => ({
  parse: numberMatching(pattern, problem),
  keypad: 'numeric',
  label: 'account|acct|acc|a/c|cuenta|cta|ahorros?|corriente|monetaria|stk',
});

export const mobile = (
  country: string,
  prefix: string,
  problem: FieldProblem = 'local_mobile_invalid',
): TypedField => ({
  parse: mobileIn(country, prefix, problem),
  mask: formatLocalPhone,
  keypad: 'tel',
  label: mobileLabel,
});

export const routingNumber: TypedField = {
  parse: parseRoutingNumber,
  keypad: 'numeric',
  label: 'routing|aba|ruta',
};

export const usAccountNumber = accountNumber(/^\d{4,17}$/, 'us_account_invalid');

export const sortCode: TypedField = {
  parse: numberMatching(/^\d{6}$/, 'six_digits'),
  mask: (code) => code.replace(/..(?=.)/g, '$&-'),
  keypad: 'numeric',
  label: 'sort',
};

export const documentNumber: TypedField = {
  parse: numberMatching(/^(?!CC|CE|TI|NIT)[A-Z]{0,3}\d{4,15}$/, 'official_number_invalid'),
  label: documentLabel,
};

export const clabe: TypedField = {
  parse: parseClabe,
  mask: formatClabe,
  keypad: 'numeric',
  isDistinctive: true,
};

export const iban: TypedField = { parse: parseIban, mask: formatIban, isDistinctive: true };

export const ifsc: TypedField = { parse: parseIfsc, isDistinctive: true };

export const upiId: TypedField = { parse: parseUpiId, keypad: 'email', isDistinctive: true };

export const walletAddress: TypedField = {
  parse: (text, { network }) => parseWalletAddress(text, network),
  mask: formatWalletAddress,
  isDistinctive: true,
};
