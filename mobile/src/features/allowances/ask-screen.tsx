import { describeProblem, type StatedAmount } from '@family/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { fieldProblemsOf } from '../../api/failures';
import { useWrite } from '../../api/use-write';
import { TextField } from '../../ui/field';
import { Screen } from '../../ui/screen';
import { StatedAmountField, useStatedAmount } from '../../ui/stated-amount-field';
import { Text } from '../../ui/text';
import { useUnsavedChangesGuard } from '../confirmation/use-unsaved-changes-guard';
import { WriteButton } from '../connection/notices';
import { useAccount, useAccountId, useMembership } from '../membership/use-account';

export function AskScreen() {
  const { t } = useTranslation();
  const api = useApi();
  const accountId = useAccountId();
  const { ownerName: name = '', simpleView: isSimple } = useMembership() ?? {};
  const amount = useStatedAmount(useAccount().query.data?.spending.local?.currency ?? null);
  const [reason, setReason] = useState('');
  const guard = useUnsavedChangesGuard([amount.text, reason]);

  const ask = useWrite(async (stated: StatedAmount) => {
    await api.limitRequests.ask.call({ ...stated, accountId, reason });
    guard.release();
    router.back();
  });
  const problems = fieldProblemsOf(ask.error);

  function submit() {
    const stated = amount.read();
    if (stated) ask.run(stated);
  }

  return (
    <Screen
      title={t('ask.title')}
      footer={<WriteButton write={ask} label={t('ask.send')} onPress={submit} />}
    >
      <Text colour="soft">{t('ask.text', { name })}</Text>
      <StatedAmountField
        label={t('ask.amount')}
        amount={{
          ...amount,
          local: isSimple ? null : amount.local,
          problem: amount.problem ?? problems.minor,
        }}
      />
      <TextField
        label={t('ask.reason')}
        value={reason}
        onChangeText={setReason}
        error={problems.reason && describeProblem(t, problems.reason)}
        autoCorrect
      />
      {guard.question}
    </Screen>
  );
}
