import { detailLines, formatMoney, type ReceivingDetail } from '@family/core';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useDownload } from '../../api/use-download';
import { useWrite } from '../../api/use-write';
import { Button } from '../../ui/button';
import { CopyableFact, useShare } from '../../ui/copy';
import { Fact } from '../../ui/facts';
import { useFormat } from '../../ui/format';
import { Card, CardList } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { QrCode } from '../../ui/qr-code';
import { FailureNotice } from '../connection/notices';

export function Details({ detail }: { detail: ReceivingDetail }) {
  const { t } = useTranslation();
  const format = useFormat();
  const caution = useCaution(detail);
  return (
    <>
      {caution && <Notice>{caution}</Notice>}
      {detail.walletAddress && <QrCode value={detail.walletAddress} label={t('receive.qr')} />}
      <CardList>
        {detailLines(t, detail).map((line) => (
          <CopyableFact key={line.label} {...line} />
        ))}
      </CardList>
      {!detail.payment && <LetterRow detail={detail} />}
      <Card>
        {detail.payment && (
          <Fact
            strong
            label={t('receive.onePayment.youGet')}
            value={format.money(detail.payment.cents)}
          />
        )}
        <Fact label={t('receive.arrives')} value={t(`receive.rails.${detail.rail}.arrives`)} />
        <Fact label={t('receive.fee')} value={t('receive.free')} />
      </Card>
    </>
  );
}

function LetterRow({ detail: { accountId, rail } }: { detail: ReceivingDetail }) {
  const { t } = useTranslation();
  const api = useApi();
  const download = useDownload();
  const letter = useWrite(() =>
    download((options) => api.documents.accountLetter.call({ accountId, rail }, options)),
  );
  return (
    <>
      <Button
        kind="second"
        icon="download"
        label={t('letter.download')}
        busy={letter.busy}
        disabled={letter.offline}
        onPress={letter.run}
      />
      <FailureNotice error={letter.error} />
    </>
  );
}

function useCaution({ network, reference, payment }: ReceivingDetail) {
  const { t } = useTranslation();
  const format = useFormat();
  if (payment)
    return t('receive.onePayment.terms', {
      // The payer copies this into a Mexican bank's app, so it is written as in Mexico.
      amount: formatMoney(payment.minor, { currency: 'MXN', locale: 'es-MX' }),
      time: format.timeWithZone(payment.expiresAt),
    });
  if (network) return t('receive.onlyThisNetwork', { network });
  return reference ? t('receive.needsReference') : undefined;
}

export function ShareButton({ detail }: { detail: ReceivingDetail }) {
  const { t } = useTranslation();
  const share = useShare();
  const lines = detailLines(t, detail).map(({ label, value }) => `${label}: ${value}`);
  const text = [t(`receive.rails.${detail.rail}.shared`), ...lines, useCaution(detail)]
    .join('\n')
    .trim();

  return (
    <Button
      icon="share"
      label={t('receive.share')}
      onPress={() => void share(t('receive.details'), text)}
    />
  );
}
