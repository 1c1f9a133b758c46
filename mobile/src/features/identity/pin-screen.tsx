import { router } from 'expo-router';
import { NewPinField } from '../confirmation/new-pin-field';
import { useAnswers } from './draft';
import { Step } from './step';

export function PinScreen() {
  const { amend } = useAnswers();
  function proceed(pin: string) {
    amend({ pin });
    router.push('/onboarding/summary');
  }
  return (
    <Step name="pin">
      <NewPinField onChosen={proceed} />
    </Step>
  );
}
