import type { TFunction } from 'i18next';
import type { ReceivingDetail } from '../contract/receiving';
import { formatClabe } from '../input/clabe';
import { formatIban } from '../input/iban';

const fields = [
  'walletAddress',
  'network',
  'accountNumber',
  'routingNumber',
  'iban',
  'clabe',
  'reference',
  'bic',
  'accountType',
  'holderName',
  'bankName',
  'bankAddress',
] as const;

const grouped: Partial<Record<(typeof fields)[number], (value: string) => string>> = {
  iban: formatIban,
  clabe: formatClabe,
};

/** The details that a payer needs. Numbers are shown in groups, but copied without spaces. */
export function detailLines(t: TFunction, detail: Pick<ReceivingDetail, (typeof fields)[number]>) {
  const values = {
    ...detail,
    accountType: detail.accountType && t(`receive.accountTypes.${detail.accountType}`),
    holderName: detail.walletAddress ? null : detail.holderName,
  };
  return fields.flatMap((field) => {
    const value = values[field];
    return value
      ? [{ label: t(`receive.fields.${field}`), value, shown: grouped[field]?.(value) ?? value }]
      : [];
  });
}
