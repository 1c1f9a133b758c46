import { describeProblem, parseCardPin, parseNewPin, type FieldProblem } from '@family/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DigitsField } from '../../ui/digits-field';

export function NewPinField({
  forCard,
  onChosen,
}: {
  forCard?: boolean;
  onChosen: (pin: string) => void;
}) {
  const { t } = useTranslation();
  const length = forCard ? 4 : 6;
  const [first, setFirst] = useState<string>();
  const [problem, setProblem] = useState<FieldProblem>();

  function choose(pin: string) {
    const parsed = forCard ? parseCardPin(pin) : parseNewPin(pin);
    if (parsed.ok) setFirst(pin);
    else setProblem(parsed.reason);
  }

  function repeat(pin: string) {
    setFirst(undefined);
    if (pin === first) onChosen(pin);
    else setProblem('pin_mismatch');
  }

  return (
    <DigitsField
      secret
      length={length}
      hint={first && t('confirmation.repeatHint')}
      label={t(first ? 'confirmation.repeatPin' : 'confirmation.newPin', { length })}
      error={problem && describeProblem(t, problem)}
      onEdit={() => setProblem(undefined)}
      onComplete={first ? repeat : choose}
    />
  );
}
