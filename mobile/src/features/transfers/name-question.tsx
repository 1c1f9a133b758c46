import { displayName, type Quote, type Refusal } from '@family/core';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useWrite } from '../../api/use-write';
import { Notice } from '../../ui/notice';
import { FailureNotice } from '../connection/notices';
import { useCorrection } from './use-correction';
import type { LiveQuotes } from './use-quotes';

interface NameQuestionProps {
  refusal: Extract<Refusal, { code: 'name_unconfirmed' }>;
  quotes: Quote[];
  onAccepted: () => Promise<unknown>;
}

/** If a recipient's bank holds another name, shows it, and asks whether this is the right person. */
export const NameQuestion = ({ live: { refusal, quotes, renew } }: { live: LiveQuotes }) =>
  refusal?.code === 'name_unconfirmed' && (
    <Question refusal={refusal} quotes={quotes} onAccepted={renew} />
  );

function Question({
  refusal: { recipientId: id, checkId, nameAtBank },
  quotes,
  onAccepted,
}: NameQuestionProps) {
  const { t } = useTranslation();
  const api = useApi();
  const correction = useCorrection(id);
  const quote = quotes.find(({ recipientId }) => recipientId === id);
  const isClose = quote?.nameCheck === 'close';
  const name = quote?.recipient.name ?? '';
  const title = t(isClose ? 'nameCheck.close' : 'nameCheck.different');
  // A plan asks about its recipients one after another, so each question says whom it is about.
  const about = quote && quotes.length > 1 && displayName(quote.recipient);
  const accept = useWrite(() =>
    api.recipients.acceptName.call({ id, checkId }).finally(onAccepted),
  );

  return (
    <>
      <Notice
        tone={isClose ? 'notice' : 'trouble'}
        title={about ? t('send.refusedFor', { name: about, reason: title }) : title}
        mainAction={correction}
        action={{
          label: about ? t('nameCheck.acceptNamed', { name: about }) : t('nameCheck.accept'),
          busy: accept.busy,
          onPress: accept.run,
        }}
      >
        {nameAtBank
          ? t('nameCheck.heldBy', { nameAtBank, name })
          : t('nameCheck.notShown', { name })}
      </Notice>
      <FailureNotice error={accept.error} />
    </>
  );
}
