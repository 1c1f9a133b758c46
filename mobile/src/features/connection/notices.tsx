import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../api/connection';
import { describeFailure } from '../../api/failures';
import { useFormat } from '../../ui/format';
import { Notice } from '../../ui/notice';

export function OfflineNotice({ updatedAt }: { updatedAt?: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (useOnline()) return null;
  const when = updatedAt && (isToday(updatedAt) ? format.time : format.moment)(new Date(updatedAt));
  return (
    <Notice icon="offline">
      {when ? t('connection.offlineSince', { when }) : t('connection.offline')}
    </Notice>
  );
}

/** Stands above a write's button, and says why it cannot go or why it failed. */
export function WriteNotice({ write }: { write: { offline: boolean; error: unknown } }) {
  const { t } = useTranslation();
  if (write.offline) return <OfflineNotice />;
  return write.error ? <Notice tone="trouble">{describeFailure(t, write.error)}</Notice> : null;
}
