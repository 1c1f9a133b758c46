import {
  caseFields,
  caseKindsFor,
  isDisputed,
  reportDaysFor,
  type CaseRequest,
  type Transaction,
} from '@family/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useDraft } from '../../api/drafts';
import { useMe } from '../../api/me';
import { notPersisted } from '../../api/persisted-cache';
import { useWrite } from '../../api/use-write';
import { Button } from '../../ui/button';
import { FormSelect, FormText, useCheckedForm } from '../../ui/form';
import { CardList } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Message } from '../../ui/placeholders';
import { Screen } from '../../ui/screen';
import { Heading } from '../../ui/text';
import { MissingRecordScreen } from '../connection/missing-record-screen';
import { WriteButton } from '../connection/notices';
import { useMay, useMembership } from '../membership/use-account';
import { nameOfCaseKind } from './case-row';
import { useOvercharge } from './use-overcharge';

/** `rowOf` renders the transaction that is being reported. */
export function NewCaseScreen({ rowOf }: { rowOf: (transaction: Transaction) => ReactNode }) {
  const { t } = useTranslation();
  const { transactionId: id, kind } = useLocalSearchParams<{
    transactionId?: string;
    kind?: string;
  }>();
  const query = useQuery(
    useApi().accounts.transaction.queryOptions({ input: id ? { id } : skipToken, ...notPersisted }),
  );
  const accountId = useMembership()?.id;
  const subject = query.data ?? null;
  if (!accountId) return <Redirect href="/help" />;
  if (id && !subject) return <MissingRecordScreen title={t('help.report')} query={query} />;
  if (subject && !subject.reportable) return <TooLate days={reportDaysFor(subject)} />;
  return (
    <CaseForm
      accountId={subject?.accountId ?? accountId}
      subject={subject}
      given={kind ?? (id ? 'held_deposit' : 'other')}
    >
      {subject && <CardList>{rowOf(subject)}</CardList>}
    </CaseForm>
  );
}

function TooLate({ days }: { days: number }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('help.report')}
      footer={<Button label={t('help.contact')} onPress={() => router.replace('/help/new')} />}
    >
      <Message
        icon="clock"
        tone="notice"
        title={t('help.tooLate')}
        text={t('refusals.too_late_to_report', { days })}
      />
    </Screen>
  );
}

/** The form for a new support case. It asks what went wrong, unless `given` already says. */
function CaseForm({
  accountId,
  subject,
  given,
  children,
}: {
  children: ReactNode;
  accountId: string;
  subject: Transaction | null;
  given: string;
}) {
  const { t } = useTranslation();
  const api = useApi();

  const kinds = caseKindsFor(subject);
  const known = kinds.find((kind) => kind === given);
  const draft = useDraft<string>(`case ${subject?.id ?? ''}`);
  const { control, submit } = useCheckedForm(caseFields, {
    initial: { kind: known, message: draft.read() },
    onEdit: ({ message }) => draft.write(message ?? null),
  });
  const kind = useWatch({ control, name: 'kind' });
  const isOwn = useMe().id === subject?.userId;
  const cancels =
    (useMay('manage') || isOwn) && kind === 'stop' && subject?.transfer?.state === 'pending';

  const overcharge = useOvercharge(
    subject && kind === 'wrong_amount' && isDisputed(subject, kind) ? subject : null,
  );

  const open = useWrite(async (fields: Pick<CaseRequest, 'kind' | 'message'>) => {
    const disputedCents = overcharge.read();
    if (disputedCents === null) return;
    const opened = await api.cases.open.call({
      ...fields,
      accountId,
      transactionId: subject?.id,
      disputedCents,
    });
    draft.clear();
    router.replace(`/help/${opened.id}`);
  });

  return (
    <Screen
      title={t(known ? 'help.contact' : 'help.report')}
      footer={
        <WriteButton
          write={open}
          label={t(cancels ? 'transfer.cancel' : 'help.send')}
          onPress={() => submit(open.run)}
        />
      }
    >
      {children}
      {known ? (
        known !== 'other' && <Heading kind="heading">{t(`help.kinds.${known}`)}</Heading>
      ) : (
        <FormSelect
          control={control}
          name="kind"
          label={t('help.what')}
          options={kinds.map((value) => ({
            value,
            label: nameOfCaseKind(t, value, subject !== null),
          }))}
        />
      )}
      {overcharge.field}
      {kind === 'urgent' && <Notice>{t('urgent.advice')}</Notice>}
      {(kind === 'not_mine' || kind === 'stop') && (
        <Notice>{t(`help.advice.${cancels ? 'cancels' : kind}`)}</Notice>
      )}
      <FormText
        control={control}
        name="message"
        label={t(kind === 'other' ? 'help.question' : 'help.message')}
        multiline
        autoCorrect
      />
    </Screen>
  );
}
