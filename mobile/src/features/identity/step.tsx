import { Redirect, Stack, useNavigation } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { entryFor, useMe } from '../../api/me';
import { Column } from '../../ui/layout';
import { withoutBackButton } from '../../ui/navigation';
import { Notice } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress';
import { Screen } from '../../ui/screen';
import { Caption, Text } from '../../ui/text';
import { firstOpenStep, onboardingSteps, useAnswers, type StepName } from './draft';

interface StepProps {
  name: StepName;
  action?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function Step({ name, children, ...screen }: StepProps) {
  const { t } = useTranslation();
  const me = useMe();
  const { hasPin, kycState, kycRejection } = me;
  const { read } = useAnswers();
  const navigation = useNavigation();
  // A reload loses the answers that are kept only in memory, so an earlier step may be due again.
  const [opened] = useState(() => ({
    kycState,
    firstOpen: firstOpenStep(read(), me),
    needsResuming: me.kycNeeds.length > 0 || kycRejection === 'refused',
    // A reload also puts the tabs beneath this step, and they send a new person straight back here.
    isBackUseless:
      entryFor(me) === '/onboarding' && navigation.getState()?.routes.at(-2)?.name === '(tabs)',
  }));
  if (opened.kycState === 'pending') return <Redirect href="/" />;
  if (opened.needsResuming) return <Redirect href="/onboarding" />;
  if (onboardingSteps.indexOf(opened.firstOpen) < onboardingSteps.indexOf(name))
    return <Redirect href={`/onboarding/${opened.firstOpen}`} />;

  const steps = onboardingSteps.filter((step) => step !== 'pin' || !hasPin);
  const place = { step: steps.indexOf(name) + 1, steps: steps.length };
  return (
    <Screen title={t(`onboarding.${name}.title`)} {...screen}>
      {opened.isBackUseless && <Stack.Screen options={withoutBackButton} />}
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
