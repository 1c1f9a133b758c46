import { displayName, isReversed, type Transfer } from '@family/core';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useWrite } from '../../api/use-write';
import { useShare } from '../../ui/copy';
import { CardList } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { toast } from '../../ui/toasts';
import { FailureNotice } from '../connection/notices';

/** Shares a link at which the recipient can follow the transfer, or switches it off. */
export function TrackingLink({
  transfer: { id, state, purpose, isOwnMove, recipient, trackingExpiresAt },
}: {
  transfer: Transfer;
}) {
  const { t } = useTranslation();
  const { transfers } = useApi();
  const shareText = useShare();
  const share = useWrite(async () => {
    const { url } = await transfers.track.call({ id });
    void shareText(t('tracking.link'), url);
  });
  const switchOff = useWrite(() =>
    transfers.untrack.call({ id }).then(() => toast(t('tracking.switchedOff'))),
  );

  if (!trackingExpiresAt && (isReversed(state) || purpose === 'self' || isOwnMove)) return null;
  return (
    <>
      <CardList>
        <ListRow
          badge={{ icon: 'share' }}
          title={t('tracking.share')}
          subtitle={t('tracking.shareText', { name: displayName(recipient) })}
          onPress={share.run}
        />
        {trackingExpiresAt && (
          <ListRow
            badge={{ icon: 'hide' }}
            title={t('tracking.switchOff')}
            onPress={switchOff.run}
          />
        )}
      </CardList>
      <FailureNotice error={share.error ?? switchOff.error} />
    </>
  );
}
