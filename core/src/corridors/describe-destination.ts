import type { TFunction } from 'i18next';
import {
  fieldsOf,
  formatField,
  institutionOf,
  numberFieldOf,
  type Destination,
} from './destination';
import type { PayoutRail } from './rails';

/** A destination's details, for Review and for receipts. The account's number is labelled with its bank. */
export const describeDestination = (t: TFunction, to: Destination) =>
  fieldsOf(to).flatMap(([name, rule]) => {
    if ('institutions' in rule || !to[name]) return [];
    const choice = 'choices' in rule && rule.choices.find((each) => each === to[name]);
    return {
      label: (name === numberFieldOf(to) && institutionOf(to)) || t(`recipients.fields.${name}`),
      value: choice ? t(`recipients.choices.${choice}`) : formatField(to, name),
    };
  });

/** What to call the number by which the recipient's bank can trace a payment. */
export function bankReferenceLabel(t: TFunction, rail: PayoutRail): string {
  if (rail === 'usdc') return t('receipt.transactionHash');
  return t(rail === 'spei' ? 'transfer.speiKey' : 'transfer.bankReference');
}
