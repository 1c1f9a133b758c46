import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useMe } from '../../api/me';
import { Card } from '../../ui/layout';
import { Heading } from '../../ui/text';
import { toast } from '../../ui/toasts';
import { SentCode } from '../confirmation/sent-code';

export const useChallenge = (id: string) => useMe().challenges.find((each) => each.id === id);

/** Asks for the partner's code, if this transfer or deposit is waiting for one. */
export function ChallengeForm({ id, onPassed }: { id: string; onPassed?: () => void }) {
  const { t } = useTranslation();
  const api = useApi();
  const [codesGiven, setCodesGiven] = useState(0);
  if (!useChallenge(id)) return null;

  async function answer(code: string) {
    const { passed } = await api.challenges.answer.call({ id, code });
    toast(t('challenge.accepted'));
    if (passed) onPassed?.();
    else setCodesGiven(codesGiven + 1);
  }
  return (
    <Card>
      <Heading>{t('challenge.title')}</Heading>
      <SentCode
        key={codesGiven}
        onCode={answer}
        onResend={() => api.challenges.sendCode.call({ id })}
      >
        {t(codesGiven > 0 ? 'challenge.another' : 'challenge.how')}
      </SentCode>
    </Card>
  );
}
