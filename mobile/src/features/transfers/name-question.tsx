import type { Quote, Refusal } from '@family/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useWrite } from '../../api/use-write';
import { Notice } from '../../ui/notice';
import { FailureNotice } from '../connection/notices';

interface NameQuestionProps {
  refusal: Extract<Refusal, { code: 'name_unconfirmed' }>;
  quotes: Quote[];
  onAccepted: () => Promise<unknown>;
}

/** Shows the name that the recipient's bank holds, and asks whether this is the right person. */
export function NameQuestion({
  refusal: { recipientId: id, checkId, nameAtBank },
  quotes,
  onAccepted,
}: NameQuestionProps) {
  const { t } = useTranslation();
  const api = useApi();
  const quote = quotes.find(({ recipientId }) => recipientId === id);
  const isClose = quote?.nameCheck === 'close';
  const name = quote?.recipient.name ?? '';
  const accept = useWrite(() =>
    api.recipients.acceptName.call({ id, checkId }).finally(onAccepted),
  );

  return (
    <>
      <Notice
        tone={isClose ? 'notice' : 'trouble'}
        title={t(isClose ? 'nameCheck.close' : 'nameCheck.different')}
        mainAction={{
          label: t('recipients.correct'),
          onPress: () => router.push(`/recipients/${id}`),
        }}
        action={{ label: t('nameCheck.accept'), busy: accept.busy, onPress: accept.run }}
      >
        {nameAtBank
          ? t('nameCheck.heldBy', { nameAtBank, name })
          : t('nameCheck.notShown', { name })}
      </Notice>
      <FailureNotice error={accept.error} />
    </>
  );
}
