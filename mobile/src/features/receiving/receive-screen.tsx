import { receivingRails, type ReceivingDetail, type ReceivingRail } from '@family/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/layout';
import { LinkRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Message, Spinner } from '../../ui/placeholders';
import { Screen } from '../../ui/screen';
import { Segmented } from '../../ui/segmented';
import { Text } from '../../ui/text';
import { Loaded } from '../connection/loaded';
import { OfflineNotice } from '../connection/notices';
import { OwnAccountOffer } from '../membership/own-account-offer';
import { useMay, useMembership } from '../membership/use-account';
import { PartnerLogin } from '../partner-codes/partner-login';
import { Details, ShareButton } from './details';
import { useOnePayment } from './use-one-payment';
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
  const onePayment = useOnePayment(query.data, query.dataUpdatedAt);
  const membership = useMembership();
  const tabs = receivingRails.map((value) => ({ value, label: t(`receive.rails.${value}.tab`) }));
  return (
    <Screen
      title={t('receive.title')}
      footer={
        query.data?.state === 'active' ? <ShareButton detail={query.data} /> : onePayment?.button
      }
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
            (onePayment?.content ?? <Issuing key={rail} rail={rail} detail={detail} />)
          )
        }
      </Loaded>
      {membership?.role === 'owner' && rail === 'ach_wire' && (
        <CardList>
          <LinkRow
            to="/bank/add"
            badge={{ icon: 'bank' }}
            title={t('bank.add')}
            subtitle={t('bank.addText')}
          />
        </CardList>
      )}
      {membership?.role === 'member' && <OwnAccountOffer title={t('receive.onlyOwn')} />}
    </Screen>
  );
}

function Issuing({ rail, detail }: { rail: ReceivingRail; detail: ReceivingDetail | null }) {
  const { t } = useTranslation();
  const { offline, failed, retry } = useIssuing(rail, detail);
  const isOwner = useMembership()?.role === 'owner';

  if (detail?.state === 'needs_login')
    return isOwner ? <PartnerLogin /> : <Notice>{t('partnerLogin.ownerMust')}</Notice>;
  if (detail?.state === 'unavailable') {
    return (
      <Message icon="info" title={t('railUnavailable.title')} text={t('railUnavailable.text')}>
        <Button kind="link" label={t('railUnavailable.again')} onPress={retry} />
      </Message>
    );
  }
  if (offline) return <OfflineNotice />;
  if (detail && !['issuing', 'failed'].includes(detail.state))
    return <Message icon="download" title={t('connection.unknownValue')} />;
  if (!failed) return <Spinner>{t('receive.issuing')}</Spinner>;
  return (
    <Message icon="alert" tone="trouble" title={t('receive.failed')}>
      <Button label={t('actions.tryAgain')} onPress={retry} />
    </Message>
  );
}
