import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { Loaded } from '../connection/loaded';
import { FeeTable } from '../membership/fee-table';
import { useTerms } from '../membership/use-terms';

export function FeeScheduleScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.fees')}>
      <Text colour="soft">{t('onboarding.fees.why')}</Text>
      <Loaded query={useTerms()}>{({ feesCents }) => <FeeTable feesCents={feesCents} />}</Loaded>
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
