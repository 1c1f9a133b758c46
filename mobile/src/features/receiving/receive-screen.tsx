import { receivingRails, type ReceivingDetail, type ReceivingRail } from '@family/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device';
import { Button } from '../../ui/button';
import { CopyableFact, useCopy } from '../../ui/copy';
import { Fact } from '../../ui/facts';
import { Card, CardList } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Message, Spinner } from '../../ui/placeholders';
import { QrCode } from '../../ui/qr-code';
import { Screen } from '../../ui/screen';
import { Segmented } from '../../ui/segmented';
import { Text } from '../../ui/text';
import { Loaded } from '../connection/loaded';
import { OfflineNotice } from '../connection/notices';
import { OwnAccountOffer } from '../membership/own-account-offer';
import { useMay, useMembership } from '../membership/use-account';
import { detailLines } from './detail-lines';
import { useIssuing, useReceivingDetail } from './use-receiving-detail';

export function ReceiveScreen() {
  const { t } = useTranslation();
  return useMay('view_all') ? (
    <Receive />
  ) : (
    <Screen title={t('receive.title')}>
      <OwnAccountOffer title={t('receive.onlyOwn')} />
    </Screen>
  );
}

function Receive() {
  const { t } = useTranslation();
  const [rail, setRail] = useState<ReceivingRail>('ach_wire');
  const query = useReceivingDetail(rail);
  const membership = useMembership();
  const tabs = receivingRails.map((value) => ({ value, label: t(`receive.rails.${value}.tab`) }));
  return (
    <Screen
      title={t('receive.title')}
      footer={query.data?.state === 'active' && <ShareButton detail={query.data} />}
    >
      <Segmented tabs label={t('receive.title')} options={tabs} value={rail} onChange={setRail} />
      {membership?.role === 'member' ? (
        <Notice>{t('receive.ownersDetails', { name: membership.ownerName })}</Notice>
      ) : (
        <Text>{t(`receive.rails.${rail}.about`)}</Text>
      )}
      <Loaded query={query}>
        {(detail) =>
          detail?.state === 'active' ? (
            <Details detail={detail} />
          ) : (
            <Issuing key={rail} rail={rail} detail={detail} />
          )
        }
      </Loaded>
      {membership?.role === 'member' && <OwnAccountOffer title={t('receive.onlyOwn')} />}
    </Screen>
  );
}

function Issuing({ rail, detail }: { rail: ReceivingRail; detail: ReceivingDetail | null }) {
  const { t } = useTranslation();
  const { offline, failed, retry } = useIssuing(rail, detail);
  if (detail?.state === 'unavailable') {
    return (
      <Message icon="info" title={t('railUnavailable.title')} text={t('railUnavailable.text')} />
    );
  }
  if (offline) return <OfflineNotice />;
  if (!failed) return <Spinner>{t('receive.issuing')}</Spinner>;
  return (
    <Message icon="alert" tone="trouble" title={t('receive.failed')}>
      <Button label={t('actions.tryAgain')} onPress={retry} />
    </Message>
  );
}

function Details({ detail }: { detail: ReceivingDetail }) {
  const { t } = useTranslation();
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
        <Fact label={t('receive.arrives')} value={t(`receive.rails.${detail.rail}.arrives`)} />
        <Fact label={t('receive.fee')} value={t('receive.free')} />
      </Card>
    </>
  );
}

function useCaution({ network, reference }: ReceivingDetail) {
  const { t } = useTranslation();
  if (network) return t('receive.onlyThisNetwork', { network });
  return reference ? t('receive.needsReference') : undefined;
}

function ShareButton({ detail }: { detail: ReceivingDetail }) {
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
