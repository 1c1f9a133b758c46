import {
  bankAccountTypes,
  bankFields,
  bankLabelOf,
  PROOF_CENTS,
  type BankFields,
} from '@family/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../api/client';
import { useDraft } from '../../api/drafts';
import { fieldProblemsOf } from '../../api/failures';
import { useWrite } from '../../api/use-write';
import { FormSelect, FormText, useCheckedForm } from '../../ui/form';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useConfirm } from '../confirmation/confirmation';
import { WriteButton } from '../connection/notices';
import { useAccountId } from '../membership/use-account';

export function LinkBankScreen() {
  const { t } = useTranslation();
  const { api, queryClient } = useClient();
  const accountId = useAccountId();
  const confirm = useConfirm();
  // The form is saved as a draft, because people leave it to look up the numbers.
  const draft = useDraft<Partial<BankFields>>('bank');

  const link = useWrite(async (fields: BankFields) => {
    const bank = await confirm(
      t('bank.linkPurpose', { bank: bankLabelOf(fields) }),
      (confirmation) => api.banks.link.call({ ...fields, accountId, confirmation }),
    );
    if (!bank) return;
    draft.clear();
    await queryClient.refetchQueries({ queryKey: api.banks.list.key() });
    router.replace(`/bank/${bank.id}`);
  });
  const { control, submit } = useCheckedForm(bankFields, {
    initial: draft.read(),
    onEdit: draft.write,
    problems: fieldProblemsOf(link.error),
  });

  return (
    <Screen
      title={t('bank.link')}
      footer={
        <WriteButton write={link} label={t('actions.continue')} onPress={() => submit(link.run)} />
      }
    >
      <Text colour="soft">{t('bank.linkText', { cents: PROOF_CENTS })}</Text>
      <FormText
        control={control}
        name="name"
        label={t('bank.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormText
        control={control}
        name="routingNumber"
        label={t('recipients.fields.routingNumber')}
        hint={t('bank.routingHint')}
        inputMode="numeric"
        autoComplete="off"
      />
      <FormText
        control={control}
        name="accountNumber"
        label={t('recipients.fields.accountNumber')}
        inputMode="numeric"
        autoComplete="off"
      />
      <FormSelect
        control={control}
        name="accountType"
        label={t('recipients.fields.accountType')}
        options={bankAccountTypes.map((value) => ({
          value,
          label: t(`receive.accountTypes.${value}`),
        }))}
      />
    </Screen>
  );
}
