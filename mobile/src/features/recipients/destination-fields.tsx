import {
  bankOfClabe,
  parseClabe,
  parsePhilippineAccountNumber,
  payoutTypes,
  philippineBanks,
  walletNames,
  walletProviders,
  type RecipientFields,
} from '@family/core';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../ui/field';
import { FormSelect, FormText } from '../../ui/form';
import { Segmented } from '../../ui/segmented';
import { DestinationWarning } from './destination-warning';

type Props = { control: Control<RecipientFields> };

const wallets = walletProviders.map((value) => ({ value, label: walletNames[value] }));

// The banks that most people use have short names, and come first.
const banks = philippineBanks
  .map(({ code, name, shortName }) => ({
    value: code,
    label: shortName ?? name,
    detail: shortName && name,
  }))
  .sort((a, b) => Number(!a.detail) - Number(!b.detail) || a.label.localeCompare(b.label));

/** The fields for the recipient's wallet or bank account, which depend on the currency. */
export function DestinationFields({ control }: Props) {
  const Fields = { PHP: PhilippineFields, MXN: ClabeField, EUR: IbanField }[
    useWatch({ control, name: 'currency' })
  ];
  return <Fields control={control} />;
}

function PhilippineFields({ control }: Props) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'payoutType' }).field;
  const label = t('recipients.payoutType');
  const options = payoutTypes.map((type) => ({
    value: type,
    label: t(`recipients.payoutTypes.${type}`),
  }));
  return (
    <>
      <Field label={label}>
        <Segmented label={label} options={options} value={value} onChange={onChange} />
      </Field>
      {value === 'wallet' ? <WalletFields control={control} /> : <BankFields control={control} />}
    </>
  );
}

function WalletFields({ control }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <FormSelect
        control={control}
        name="walletProvider"
        label={t('recipients.wallet')}
        options={wallets}
      />
      <FormText
        control={control}
        name="mobile"
        label={t('recipients.mobile')}
        hint={t('recipients.mobileHint')}
        inputMode="tel"
        autoComplete="off"
      />
    </>
  );
}

function BankFields({ control }: Props) {
  const { t } = useTranslation();
  const [bankCode, typed = ''] = useWatch({ control, name: ['bankCode', 'accountNumber'] });
  const number = parsePhilippineAccountNumber(typed);
  return (
    <>
      <FormSelect control={control} name="bankCode" label={t('recipients.bank')} options={banks} />
      <FormText
        control={control}
        name="accountNumber"
        label={t('recipients.accountNumber')}
        inputMode="numeric"
        autoComplete="off"
      />
      {number.ok && <DestinationWarning about={{ bankCode, accountNumber: number.value }} />}
    </>
  );
}

function ClabeField({ control }: Props) {
  const { t } = useTranslation();
  const typed = useWatch({ control, name: 'clabe' }) ?? '';
  const bank = bankOfClabe(typed);
  const clabe = parseClabe(typed);
  return (
    <>
      <FormText
        control={control}
        name="clabe"
        label={t('recipients.clabe')}
        hint={bank ? t('recipients.clabeBank', { bank }) : t('recipients.clabeHint')}
        inputMode="numeric"
        autoComplete="off"
      />
      {clabe.ok && <DestinationWarning about={{ clabe: clabe.value }} />}
    </>
  );
}

function IbanField({ control }: Props) {
  const { t } = useTranslation();
  return (
    <FormText
      control={control}
      name="iban"
      label={t('recipients.iban')}
      hint={t('recipients.ibanHint')}
      autoCapitalize="characters"
      autoComplete="off"
    />
  );
}
