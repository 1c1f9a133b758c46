import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress';
import { Screen } from '../../ui/screen';
import { Caption, Text } from '../../ui/text';
import { useMe } from '../account/me';
import { useDraft } from './draft';

const allSteps = ['details', 'fees', 'document', 'pin', 'summary'] as const;

interface StepProps {
  name: (typeof allSteps)[number];
  action?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function Step({ name, children, ...screen }: StepProps) {
  const { t } = useTranslation();
  const { hasPin, kycState, kycRejection } = useMe();
  const [draft] = useDraft();
  if (kycState === 'pending' && !draft.details) return <Redirect href="/" />;
  // A reloaded page has lost the earlier steps.
  if (name !== 'details' && !draft.details) return <Redirect href="/onboarding/details" />;

  const steps = allSteps.filter((step) => step !== 'pin' || !hasPin);
  const place = { step: steps.indexOf(name) + 1, steps: steps.length };
  return (
    <Screen title={t(`onboarding.${name}.title`)} {...screen}>
      <Column gap="tight">
        <Caption>{t('onboarding.step', place)}</Caption>
        <ProgressBar done={place.step} of={place.steps} />
      </Column>
      <Text colour="soft">{t(`onboarding.${name}.why`)}</Text>
      {kycRejection && (name === 'details' || name === 'document') && (
        <Notice>{t(`verification.fix.${kycRejection}`)}</Notice>
      )}
      {children}
    </Screen>
  );
}
