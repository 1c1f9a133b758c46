export * from './contract/accounts';
export * from './contract/batch';
export type * from './contract/cards';
export * from './contract/cases';
export type * from './contract/challenges';
export { contract } from './contract/contract';
export type * from './contract/documents';
export * from './contract/family';
export * as field from './contract/fields';
export type { Confirmation } from './contract/fields';
export * from './contract/identity';
export * from './contract/identity-submission';
export type * from './contract/leaving';
export * from './contract/limit-requests';
export * from './contract/live';
export { rejectionReasons, type Me, type RejectionReason } from './contract/me';
export type * from './contract/notifications';
export type * from './contract/plans';
export * from './contract/receiving';
export * from './contract/recipients';
export type * from './contract/rewards';
export * from './contract/security';
export { check, checked } from './contract/schema';
export { codeRequest } from './contract/sign-in';
export type { Terms } from './contract/terms';
export type * from './contract/transfers';

export * from './input/amount';
export * from './input/clabe';
export * from './input/credentials';
export * from './input/iban';
export { parseTimeZone } from './input/identity';
export * from './input/philippine-numbers';
export * from './input/phone';
export * from './input/search';
export { cleanNumber, cleanParagraphs, cleanText, compact } from './input/text';

export { isInUs } from './institutions/addresses';
export * from './institutions/states';
export * from './institutions/philippine-banks';
export * from './institutions/philippine-wallets';

export * from './money/arithmetic';
export * from './money/currency';
export * from './money/format';

export * from './refusals';

export * from './rules/access';
export * from './rules/allowance';
export * from './rules/days';
export * from './rules/destination';
export * from './rules/eligibility';
export * from './rules/family';
export * from './rules/help';
export * from './rules/notices';
export * from './rules/partner-price';
export * from './rules/pin-lock';
export * from './rules/plan';
export * from './rules/purchase';
export * from './rules/quote';
export * from './rules/send';
export * from './rules/transfer-states';

export * from './translations/countries';
export * from './translations/field-problem';
export * from './translations/languages';
export * from './translations/translator';
