import { describeProblem, parseNewPin, type FieldProblem } from '@family/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DigitsField } from '../../ui/digits-field';

export function NewPinField({ onChosen }: { onChosen: (pin: string) => void }) {
  const { t } = useTranslation();

  const [first, setFirst] = useState<string>();
  const [problem, setProblem] = useState<FieldProblem>();

  function choose(pin: string) {
    const parsed = parseNewPin(pin);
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

      hint={first && t('confirmation.repeatHint')}
      label={t(first ? 'confirmation.repeatPin' : 'confirmation.newPin', { length: 6 })}
      error={problem && describeProblem(t, problem)}
      onEdit={() => setProblem(undefined)}
      onComplete={first ? repeat : choose}
    />
  );
}
