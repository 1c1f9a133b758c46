import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../api/use-write';
import { Text } from '../../ui/text';
import { Loaded } from '../connection/loaded';
import { WriteButton } from '../connection/notices';
import { useAgreements, useConsent } from '../membership/agreements';
import { useTerms } from '../membership/use-terms';
import { useAnswers } from './draft';
import { Step } from './step';

export function AgreementsStep() {
  const { t } = useTranslation();
  const query = useAgreements();
  const partnerBank = useTerms().data?.partnerBank;
  const { amend } = useAnswers();
  const consent = useConsent(query.data?.items.filter(({ kind }) => kind !== 'card') ?? []);
  const accept = useWrite(async () => {
    if (!(await consent.record())) return;
    amend({ consent: true });
    router.push('/onboarding/document');
  });

  return (
    <Step
      name="agreements"
      footer={
        query.data && (
          <WriteButton write={accept} label={t('actions.continue')} onPress={accept.run} />
        )
      }
    >
      {partnerBank && <Text kind="strong">{t('agreements.providedBy', { partnerBank })}</Text>}
      <Loaded query={query}>{() => consent.fields}</Loaded>
    </Step>
  );
}
