import { activationFields, type PlasticCard } from '@family/core';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { fieldProblemsOf } from '../../api/failures';
import { notPersisted } from '../../api/persisted-cache';
import { useWrite } from '../../api/use-write';
import { Button } from '../../ui/button';
import { CopyableFact } from '../../ui/copy';
import { Fact } from '../../ui/facts';
import { FormText, useCheckedForm } from '../../ui/form';
import { useFormat } from '../../ui/format';
import { Card, CardList } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Message } from '../../ui/placeholders';
import { Screen } from '../../ui/screen';
import { Caption } from '../../ui/text';
import { toast } from '../../ui/toasts';
import { AskFirstButton } from '../confirmation/ask-first';
import { useConfirm } from '../confirmation/confirmation';
import { Loaded } from '../connection/loaded';
import { FailureNotice, WriteButton } from '../connection/notices';
import { AddressFact } from '../membership/address-fact';
import { useAccount } from '../membership/use-account';
import { useOwnMoney } from '../membership/use-own-currency';
import { useTerms } from '../membership/use-terms';
import { BlockedPinNotice } from './card-notices';
import { PinSheet, useIssuerPage } from './issuer-page';

export function PlasticScreen() {
  const { t } = useTranslation();
  const { query } = useAccount();
  const plastic = query.data?.spending.plastic;
  if (plastic) return <Plastic plastic={plastic} />;
  return (
    <Screen
      title={t('plastic.title')}
      footer={<Button label={t('plastic.get')} onPress={() => router.replace('/plastic/order')} />}
    >
      <Loaded query={query}>
        {() => <Message icon="card" title={t('plastic.none')} text={t('plastic.about')} />}
      </Loaded>
    </Screen>
  );
}

function Plastic({ plastic }: { plastic: PlasticCard }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { cards } = useApi();
  const { id, last4, delivery, trackingNumber, pinState, expiresOn } = plastic;
  const pin = useIssuerPage(plastic, 'pin');
  const terms = useTerms().data;
  const { query, spendableCents = 0 } = useAccount();
  const isCashBlocked = query.data?.spending.blockedCategories.includes('cash');
  const dailyCashCents = isCashBlocked
    ? 0
    : Math.min(terms?.dailyCashCents ?? 0, Math.max(spendableCents, 0));
  const money = useOwnMoney();
  const activation = useActivation(id);
  const mailedTo = useQuery(
    cards.mailing.queryOptions({ input: { id }, enabled: delivery !== null, ...notPersisted }),
  ).data?.to;

  return (
    <Screen
      // The key scrolls back to the top once the card is activated.
      key={String(!delivery)}
      title={t('plastic.title')}
      footer={
        delivery ? (
          activation.button
        ) : (
          <Button
            kind={pinState === 'unset' ? undefined : 'second'}
            icon="key"
            label={t('card.setPin')}
            onPress={pin.open}
          />
        )
      }
    >
      {delivery ? (
        <>
          <Notice tone="brand" icon="mail" title={t(`plastic.deliveries.${delivery}`)}>
            {t(last4 ? 'plastic.oldOneWorks' : 'plastic.meanwhile')}
          </Notice>
          {(mailedTo ?? trackingNumber) && (
            <CardList>
              {mailedTo && <AddressFact label={t('plastic.mailedTo')} {...mailedTo} />}
              {trackingNumber && (
                <CopyableFact
                  label={t('plastic.tracking')}
                  value={trackingNumber}
                  shown={trackingNumber.replace(/\S{4}(?=\S)/g, '$& ')}
                />
              )}
            </CardList>
          )}
          {activation.field}
        </>
      ) : (
        <>
          <BlockedPinNotice card={plastic} />
          {plastic.state === 'frozen' && <Notice icon="freeze">{t('card.isFrozen')}</Notice>}
          {pinState === 'unset' && plastic.state === 'active' && (
            <Notice tone="good" icon="check" title={t('plastic.ready')}>
              {t('plastic.needsPin')}
            </Notice>
          )}
          <Card>
            <Fact label={t('card.number')} value={`•••• ${last4}`} />
            {expiresOn && <Fact label={t('card.expiry')} value={format.calendarMonth(expiresOn)} />}
            {dailyCashCents ? (
              <Fact label={t('plastic.dailyCash')} value={money(dailyCashCents)} />
            ) : null}
            <Caption>{t('plastic.cashText')}</Caption>
          </Card>
        </>
      )}
      <FailureNotice error={pin.error} />
      {pin.path && <PinSheet card={plastic} path={pin.path} onClose={pin.close} />}
      <AskFirstButton
        kind={delivery ? 'link' : 'danger'}
        label={t(last4 ? 'plastic.lost' : 'plastic.cancel')}
        question={t('plastic.lostQuestion')}
        consequence={t('plastic.lostText', { fee: money(terms?.feesCents.plasticCard ?? 0) })}
        act={() =>
          cards.reportLost.call({ id }).then(() => toast(t('notices.plastic_cancelled.subject')))
        }
      />
    </Screen>
  );
}

function useActivation(id: string) {
  const { t } = useTranslation();
  const { cards } = useApi();
  const confirm = useConfirm();
  const activate = useWrite(({ last4 }: { last4: string }) =>
    confirm(t('plastic.activate'), (confirmation) =>
      cards.activate.call({ id, last4, confirmation }),
    ),
  );
  const { control, submit } = useCheckedForm(activationFields, {
    problems: fieldProblemsOf(activate.error),
  });
  return {
    field: (
      <FormText
        control={control}
        name="last4"
        label={t('plastic.last4')}
        hint={t('plastic.last4Hint')}
        inputMode="numeric"
        autoComplete="off"
      />
    ),
    button: (
      <WriteButton
        write={activate}
        label={t('plastic.activate')}
        onPress={() => submit(activate.run)}
      />
    ),
  };
}
