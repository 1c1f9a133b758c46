import { caseFields, caseKindsFor, type CaseRequest, type Transaction } from '@family/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { unsaved } from '../../api/persisted-cache';
import { useWrite } from '../../api/use-write';
import { FormSelect, FormText, useCheckedForm } from '../../ui/form';
import { CardList } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Heading } from '../../ui/text';
import { useAccountId } from '../account/use-account';
import { TransactionRow } from '../activity/transaction-row';
import { useTypingGuard } from '../confirmation/use-typing-guard';
import { AbsentScreen } from '../connection/absent-screen';
import { WriteButton } from '../connection/notices';

export function NewCaseScreen() {
  const { t } = useTranslation();
  const { transactionId: id, kind } = useLocalSearchParams<{
    transactionId?: string;
    kind?: string;
  }>();
  const query = useQuery(
    useApi().accounts.transaction.queryOptions({ input: id ? { id } : skipToken, ...unsaved }),
  );
  return id && !query.data ? (
    <AbsentScreen title={t('help.report')} query={query} />
  ) : (
    <CaseForm subject={query.data ?? null} given={kind ?? (id ? 'held_deposit' : 'other')} />
  );
}

/** It asks what went wrong, unless the `given` kind fits. */
function CaseForm({ subject, given }: { subject: Transaction | null; given: string }) {
  const { t } = useTranslation();
  const api = useApi();
  const accountId = useAccountId();
  const kinds = caseKindsFor(subject);
  const known = kinds.find((kind) => kind === given);
  const { control, submit } = useCheckedForm(caseFields, { initial: { kind: known } });
  const [kind, message] = useWatch({ control, name: ['kind', 'message'] });
  const guard = useTypingGuard(message);

  const open = useWrite(async (fields: Pick<CaseRequest, 'kind' | 'message'>) => {
    const opened = await api.cases.open.call({
      ...fields,
      accountId: subject?.accountId ?? accountId,
      transactionId: subject?.id,
    });
    guard.release();
    router.replace(`/help/${opened.id}`);
  });

  return (
    <Screen
      title={t(known ? 'help.contact' : 'help.report')}
      footer={<WriteButton write={open} label={t('help.send')} onPress={() => submit(open.run)} />}
    >
      {subject && (
        <CardList>
          <TransactionRow transaction={subject} dated />
        </CardList>
      )}
      {known ? (
        known !== 'other' && <Heading kind="heading">{t(`help.kinds.${known}`)}</Heading>
      ) : (
        <FormSelect
          control={control}
          name="kind"
          label={t('help.what')}
          options={kinds.map((value) => ({ value, label: t(`help.kinds.${value}`) }))}
        />
      )}
      {(kind === 'not_mine' || kind === 'stop') && <Notice>{t(`help.advice.${kind}`)}</Notice>}
      <FormText
        control={control}
        name="message"
        label={t(kind === 'other' ? 'help.question' : 'help.message')}
        multiline
        autoCorrect
      />
      {guard.question}
    </Screen>
  );
}
