import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../../ui/button';
import { Checkbox } from '../../ui/checkbox';
import { FieldError } from '../../ui/field';
import { Caption } from '../../ui/text';
import { Loaded } from '../connection/loaded';
import { FeeTable } from '../membership/fee-table';
import { useTerms } from '../membership/use-terms';
import { useAnswers, useCurrentAnswers } from './draft';
import { Step } from './step';

export function FeesScreen() {
  const { t } = useTranslation();
  const terms = useTerms();
  const { read, amend } = useAnswers();
  const { consent = false } = useCurrentAnswers();
  const [tried, setTried] = useState(false);
  const proceed = () => (read().consent ? router.push('/onboarding/document') : setTried(true));

  return (
    <Step
      name="fees"
      footer={terms.data && <Button label={t('actions.continue')} onPress={proceed} />}
    >
      <Loaded query={terms}>
        {({ feesCents, providerName, partnerTermsUrl }) => (
          <>
            <FeeTable feesCents={feesCents} />
            <Caption>{t('onboarding.fees.howMoneyLeaves', { providerName })}</Caption>
            {partnerTermsUrl && (
              <Button
                kind="link"
                label={t('partnerTerms.read')}
                onPress={() => void Linking.openURL(partnerTermsUrl)}
              />
            )}
            <Checkbox
              label={t(partnerTermsUrl ? 'partnerTerms.consent' : 'onboarding.fees.consent')}
              on={consent}
              onChange={(on) => amend({ consent: on })}
            />
            {tried && !consent && <FieldError>{t('problems.consent_required')}</FieldError>}
          </>
        )}
      </Loaded>
    </Step>
  );
}
