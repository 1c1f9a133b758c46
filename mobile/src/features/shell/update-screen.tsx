import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device';
import { Button } from '../../ui/button';
import { Cover } from '../../ui/cover';
import { Message } from '../../ui/placeholders';
import { Caption } from '../../ui/text';
import { FailureNotice } from '../connection/notices';
import { useTerms } from '../membership/use-terms';

export function UpdateScreen() {
  const { t } = useTranslation();
  const update = useMutation({ mutationFn: useDevice().updateApp });
  const terms = useTerms().data;
  return (
    <Cover>
      <Message icon="download" title={t('connection.update')} text={t('refusals.app_outdated')}>
        <FailureNotice error={update.error} />
        <Button
          label={t('connection.update')}
          busy={update.isPending}
          onPress={() => update.mutate()}
        />
        {terms && <Caption selectable>{t('help.reachUs', { ...terms })}</Caption>}
      </Message>
    </Cover>
  );
}
