import { describeProblem, parseNewPin, type FieldProblem } from '@family/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DigitsField } from '../../ui/digits-field';

/** Asks for a new PIN, and then for the same again. */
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
      label={t(first ? 'confirmation.repeatPin' : 'confirmation.newPin')}
      error={problem && describeProblem(t, problem)}
      onEdit={() => setProblem(undefined)}
      onComplete={first ? repeat : choose}
    />
  );
}
