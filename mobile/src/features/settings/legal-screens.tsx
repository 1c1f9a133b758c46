import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { useWrite } from '../../api/use-write';
import { Card } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { Loaded } from '../connection/loaded';
import { WriteButton } from '../connection/notices';
import { AgreementLinks, useAgreements, useConsent } from '../membership/agreements';
import { FeeTable } from '../membership/fee-table';
import { useTerms } from '../membership/use-terms';

export function FeeScheduleScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.fees')}>
      <Text colour="soft">{t('onboarding.fees.why')}</Text>
      <Loaded query={useTerms()}>{(terms) => <FeeTable terms={terms} />}</Loaded>
    </Screen>
  );
}

export function DisclosuresScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.disclosures')}>
      <Loaded query={useTerms()}>
        {({ providerName, partnerBank }) =>
          (['notABank', 'card', 'data'] as const).map((topic) => (
            <Card key={topic}>
              <Heading>{t(`disclosures.${topic}.title`)}</Heading>
              <Text colour="soft">
                {t(`disclosures.${topic}.text`, { providerName, partnerBank })}
              </Text>
            </Card>
          ))
        }
      </Loaded>
    </Screen>
  );
}

export function AgreementsScreen() {
  const { t } = useTranslation();
  const query = useAgreements();
  const { hasNewAgreements, kycState } = useMe();
  const all = query.data?.items ?? [];
  const unaccepted =
    hasNewAgreements && kycState !== 'none' ? all.filter(({ acceptedAt }) => !acceptedAt) : [];
  // The cardholder agreement is asked for last, and only if the server still wants a consent.
  const general = unaccepted.filter(({ kind }) => kind !== 'card');
  const changed = general.length > 0 ? general : unaccepted;
  const others = all.filter((agreement) => !changed.includes(agreement));
  const consent = useConsent(changed);
  const accept = useWrite(() => consent.record());

  return (
    <Screen
      title={t('agreements.title')}
      footer={
        changed.length > 0 && (
          <WriteButton write={accept} label={t('agreements.accept')} onPress={accept.run} />
        )
      }
    >
      <Loaded query={query}>
        {() => (
          <>
            {consent.fields}
            {changed.length > 0 && others.length > 0 && (
              <Heading>{t('agreements.unchanged')}</Heading>
            )}
            {others.length > 0 && <AgreementLinks items={others} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export function YourMoneyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('yourMoney.title')}>
      <Loaded query={useTerms()}>
        {(terms) =>
          (['holder', terms.insuredAt ? 'insured' : 'uninsured', 'death'] as const).map((topic) => (
            <Card key={topic}>
              <Heading>{t(`yourMoney.${topic}.title`)}</Heading>
              <Text colour="soft" selectable>
                {t(`yourMoney.${topic}.text`, { ...terms, insuredAt: terms.insuredAt ?? '' })}
              </Text>
            </Card>
          ))
        }
      </Loaded>
    </Screen>
  );
}
