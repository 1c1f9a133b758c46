import { caseReplyFields, type Case } from '@family/core';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useDraft } from '../../api/drafts';
import { newId } from '../../api/new-id';
import { notPersisted } from '../../api/persisted-cache';
import { useWrite } from '../../api/use-write';
import { Bubble } from '../../ui/bubble';
import { Fact } from '../../ui/facts';
import { FormText, useCheckedForm } from '../../ui/form';
import { useFormat } from '../../ui/format';
import { Card, CardList } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Heading } from '../../ui/text';
import { MissingRecordScreen } from '../connection/missing-record-screen';
import { WriteButton } from '../connection/notices';
import { useOwnMoney } from '../membership/use-own-currency';
import { nameOfCaseKind } from './case-row';
import { DisputeNotice } from './dispute-notice';
import { CallSupportRow } from './support-links';

export function CaseScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(useApi().cases.get.queryOptions({ input: { id }, ...notPersisted }));
  return query.data ? (
    <Conversation helpCase={query.data} />
  ) : (
    <MissingRecordScreen title={t('help.title')} query={query} />
  );
}

function Conversation({ helpCase }: { helpCase: Case }) {
  const { t } = useTranslation();
  const format = useFormat();
  const {
    kind,
    state,
    counterparty,
    amountCents,
    messages,
    reference,
    openedAt,
    dueOn,
    creditCents,
    cancelledTransfer,
    dispute,
  } = helpCase;
  const money = useOwnMoney();
  const supportCents = creditCents - (dispute?.creditedCents ?? 0);
  const { control, write, submit } = useReply(helpCase.id);

  return (
    <Screen
      title={t('help.title')}
      footer={<WriteButton write={write} label={t('help.sendReply')} onPress={submit} />}
    >
      {cancelledTransfer && (
        <Notice tone="good" icon="undo">
          {t('help.cancelled')}
        </Notice>
      )}
      {state === 'open' && (
        <Notice tone="good" icon="check" title={t('help.received')}>
          {kind === 'urgent'
            ? t('urgent.alerted')
            : t('help.deadline', { day: format.calendarDay(dueOn) })}
        </Notice>
      )}
      {state === 'open' && kind === 'urgent' && (
        <CardList>
          <CallSupportRow />
        </CardList>
      )}
      {dispute && <DisputeNotice dispute={dispute} />}
      {supportCents > 0 && (
        <Notice tone="good" icon="check">
          {t('help.credited', { amount: money(supportCents) })}
        </Notice>
      )}
      <Card>
        <Heading>{nameOfCaseKind(t, kind, counterparty !== null)}</Heading>
        {amountCents !== null && (
          <Fact
            label={counterparty || t('activity.transaction')}
            value={(amountCents > 0 ? '+' : '') + money(amountCents)}
          />
        )}
        <Fact label={t('help.opened')} value={format.date(openedAt)} />
        <Fact label={t('activity.reference')} value={reference} />
      </Card>
      {messages.map(({ id, fromSupport, text, sentAt }) => (
        <Bubble
          key={id}
          own={!fromSupport}
          caption={`${t(fromSupport ? 'help.answer' : 'family.you')} · ${format.moment(sentAt)}`}
        >
          {text}
        </Bubble>
      ))}
      <FormText
        control={control}
        name="text"
        label={t(state === 'open' ? 'help.addMore' : 'help.reply')}
        multiline
        autoCorrect
      />
    </Screen>
  );
}

/** The message's id is saved with its draft, so that a retry cannot send it twice. */
function useReply(id: string) {
  const api = useApi();
  const draft = useDraft<{ messageId: string; text: string }>(`reply ${id}`);
  const form = useCheckedForm(caseReplyFields, {
    initial: { text: draft.read()?.text },
    onEdit({ text }) {
      if (text !== draft.read()?.text) draft.write(text ? { messageId: newId(), text } : null);
    },
  });
  const write = useWrite(async ({ text }: { text: string }) => {
    await api.cases.reply.call({ id, text, messageId: draft.read()?.messageId ?? newId() });
    form.reset({ text: '' }, { keepDirtyValues: false });
    draft.clear();
  });
  return { control: form.control, write, submit: () => form.submit(write.run) };
}
