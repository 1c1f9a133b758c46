export * from './contract/activity';
export type * from './contract/agreements';
export * from './contract/allowances';
export * from './contract/banks';
export * from './contract/batch';
export * from './contract/cards';
export * from './contract/cases';
export { APP_VERSION_HEADER, contract } from './contract/contract';
export type * from './contract/documents';
export * from './contract/family';
export * as field from './contract/fields';
export type { Confirmation } from './contract/fields';
export * from './contract/identity';
export * from './contract/identity-additions';
export * from './contract/identity-submission';
export type * from './contract/jars';
export type * from './contract/leaving';
export * from './contract/live';
export { rejectionReasons, type Me, type RejectionReason } from './contract/me';
export type * from './contract/membership';
export type * from './contract/notifications';
export * from './contract/overview';
export type * from './contract/partner-codes';
export * from './contract/passkeys';
export type * from './contract/plans';
export * from './contract/rates';
export * from './contract/receiving';
export * from './contract/recipients';
export type * from './contract/rewards';
export { check, checked } from './contract/schema';
export * from './contract/sign-in';
export type { Terms } from './contract/terms';
export type * from './contract/transfers';
export * from './rules/send-holds';

export * from './corridors/corridors';
export * from './corridors/describe-destination';
export * from './corridors/destination';
export {
  bankAccountTypes,
  destinationFields,
  noDestination,
  type DestinationField,
  type DestinationValues,
  type FieldRule,
} from './corridors/fields';
export * from './corridors/pasted-details';
export * from './corridors/rails';

export { withCheckDigit } from './input/account-numbers';
export * from './input/amount';
export * from './input/clabe';
export * from './input/credentials';
export * from './input/iban';
export { parseTimeZone } from './input/identity';
export * from './input/merchant-name';
export * from './input/phone';
export * from './input/search';
export { cleanNumber, cleanParagraphs, cleanText, withPlainLetters } from './input/text';

export { isInEu, isInUs } from './institutions/addresses';
export type { Institution } from './institutions/institution';
export * from './institutions/states';

export * from './institutions/tax-ids';
export * from './money/arithmetic';
export * from './money/currency';
export * from './money/format';

export * from './refusals';

export * from './rules/access';
export * from './rules/allowances';
export * from './rules/automatic-plan';
export * from './rules/bank-debit';
export * from './rules/days';
export * from './rules/jars';

export * from './rules/cases';
export * from './rules/categories';
export * from './rules/eligibility';
export * from './rules/family';
export * from './rules/notifications';
export * from './rules/partner-price';
export * from './rules/pin-lock';
export * from './rules/plan';
export * from './rules/purchase';
export * from './rules/purpose';
export * from './rules/quote';
export * from './rules/receiving';
export * from './rules/receiving-lines';
export * from './rules/recipient-check';
export * from './rules/rewards';
export * from './rules/send';
export * from './rules/settlement';
export * from './rules/transfer-states';
export * from './rules/year-summary';

export * from './translations/countries';
export * from './translations/field-problem';
export * from './translations/languages';
export * from './translations/translator';

export * from './translations/tracking-in-vietnamese';
