import {
  bankLabelOf,
  describeDestination,
  describeProblem,
  PROOF_CENTS,
  type LinkedBank,
} from '@family/core';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { fieldProblemsOf } from '../../api/failures';
import { useWrite } from '../../api/use-write';
import { Button } from '../../ui/button';
import { Fact } from '../../ui/facts';
import { TextField } from '../../ui/field';
import { useFormat } from '../../ui/format';
import { Card, Column } from '../../ui/layout';
import { Message } from '../../ui/placeholders';
import { Screen } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { AskFirstButton } from '../confirmation/ask-first';
import { MissingRecordScreen } from '../connection/missing-record-screen';
import { WriteButton } from '../connection/notices';
import { useAccountId } from '../membership/use-account';

export function LinkedBankScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const input = { accountId: useAccountId() };
  const query = useQuery(
    useApi().banks.list.queryOptions({
      input,
      select: ({ items }) => items.find((bank) => bank.id === id) ?? null,
    }),
  );
  return query.data ? (
    <Bank bank={query.data} />
  ) : (
    <MissingRecordScreen title={t('bank.one')} query={query} />
  );
}

function Bank({ bank }: { bank: LinkedBank }) {
  const { t } = useTranslation();
  const api = useApi();
  const label = bankLabelOf(bank);

  async function remove() {
    await api.banks.remove.call({ id: bank.id });
    router.dismissTo('/bank');
  }

  return (
    <Screen title={t('bank.one')}>
      {bank.state === 'proving' && <Proof bank={bank} />}
      {bank.state === 'proved' && (
        <Message icon="check" tone="good" title={t('bank.states.proved')}>
          <Button
            label={t('home.addMoney')}
            onPress={() => router.dismissTo({ pathname: '/bank/add', params: { bankId: bank.id } })}
          />
        </Message>
      )}
      {bank.state === 'failed' && (
        <Message
          icon="alert"
          tone="trouble"
          title={t('bank.states.failed')}
          text={t(bank.triesLeft === 0 ? 'bank.tooManyCodes' : 'bank.failedText')}
        >
          <Button label={t('bank.link')} onPress={() => router.replace('/bank/link')} />
        </Message>
      )}
      <Card>
        <Fact label={t('recipients.fields.bankCode')} value={bank.name} />
        {describeDestination(t, { ...bank, currency: 'USD', payoutType: 'bank' }).map((line) => (
          <Fact key={line.label} {...line} />
        ))}
      </Card>
      <AskFirstButton
        icon="delete"
        label={t('bank.remove')}
        question={t('bank.removeQuestion', { bank: label })}
        consequence={t('bank.removeText')}
        act={remove}
      />
    </Screen>
  );
}

function Proof({ bank: { id, codeExpectedOn } }: { bank: LinkedBank }) {
  const { t } = useTranslation();
  const api = useApi();
  const format = useFormat();
  const [code, setCode] = useState('');
  const prove = useWrite(() => api.banks.prove.call({ id, code }));
  const problem = fieldProblemsOf(prove.error).code;

  return (
    <Column>
      <Heading>{t('bank.proofTitle', { cents: PROOF_CENTS })}</Heading>
      <Text colour="soft">{t('bank.proofText', { day: format.dayOfYear(codeExpectedOn) })}</Text>
      <TextField
        label={t('bank.code')}
        error={problem && describeProblem(t, problem)}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={() => prove.run()}
        inputMode="numeric"
        autoComplete="off"
      />
      <WriteButton write={prove} label={t('bank.prove')} onPress={prove.run} />
    </Column>
  );
}
