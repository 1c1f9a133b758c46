import { isToday } from 'date-fns/isToday';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../api/connection';
import { describeWriteFailure } from '../../api/failures';
import type { Write } from '../../api/use-write';
import { Button, type ButtonProps } from '../../ui/button';
import { useFormat } from '../../ui/format';
import { ToggleRow } from '../../ui/list-row';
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

export function FailureNotice({ error }: { error: unknown }) {
  const { t } = useTranslation();
  return error ? <Notice tone="trouble">{describeWriteFailure(t, error)}</Notice> : null;
}

/** A button that starts a write, with any offline or error message above it. */
export function WriteButton({ write, disabled, ...button }: ButtonProps & { write: Write<never> }) {
  return (
    <>
      {write.offline ? <OfflineNotice /> : <FailureNotice error={write.error} />}
      <Button busy={write.busy} disabled={write.offline || disabled} {...button} />
    </>
  );
}

type WriteToggleProps = Omit<ComponentProps<typeof ToggleRow>, 'onChange'> & {
  write: Write<boolean>;
};

/** A switch that starts a write. An error message replaces its subtitle. */
export function WriteToggle({ write, disabled, subtitle, ...row }: WriteToggleProps) {
  const { t } = useTranslation();
  return (
    <ToggleRow
      {...row}
      subtitle={write.error ? describeWriteFailure(t, write.error) : subtitle}
      subtitleColour={write.error ? 'trouble' : 'soft'}
      disabled={write.offline || disabled}
      onChange={write.run}
    />
  );
}
