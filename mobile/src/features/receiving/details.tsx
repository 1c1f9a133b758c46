import { formatMoney, type ReceivingDetail } from '@family/core';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device';
import { Button } from '../../ui/button';
import { CopyableFact, useCopy } from '../../ui/copy';
import { Fact } from '../../ui/facts';
import { useFormat } from '../../ui/format';
import { Card, CardList } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { QrCode } from '../../ui/qr-code';
import { detailLines } from './detail-lines';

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
  const { share } = useDevice();
  const copy = useCopy();
  const lines = detailLines(t, detail).map(({ label, value }) => `${label}: ${value}`);
  const text = [t(`receive.rails.${detail.rail}.shared`), ...lines, useCaution(detail)]
    .join('\n')
    .trim();
  const copyAll = () => copy(t('receive.details'), text);

  return (
    <Button
      icon="share"
      label={t('receive.share')}
      // Where there is no share sheet, or it fails, the details are copied, and a toast says so.
      onPress={() => void (share?.(text).catch(copyAll) ?? copyAll())}
    />
  );
}
