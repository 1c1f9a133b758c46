import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Caption } from '../../ui/text';
import { Loaded } from '../connection/loaded';
import { FeeTable } from '../membership/fee-table';
import { useTerms } from '../membership/use-terms';
import { Step } from './step';

export function FeesScreen() {
  const { t } = useTranslation();
  const terms = useTerms();
  return (
    <Step
      name="fees"
      footer={
        terms.data && (
          <Button
            label={t('actions.continue')}
            onPress={() => router.push('/onboarding/agreements')}
          />
        )
      }
    >
      <Loaded query={terms}>
        {(loaded) => (
          <>
            <FeeTable terms={loaded} />
            <Caption>{t('onboarding.fees.howMoneyLeaves', loaded)}</Caption>
          </>
        )}
      </Loaded>
    </Step>
  );
}
