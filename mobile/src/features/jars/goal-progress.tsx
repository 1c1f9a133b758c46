import type { Jar } from '@family/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../ui/format';
import { Column } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { Caption } from '../../ui/text';

export function GoalProgress({ jar: { goal, progress } }: { jar: Jar }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!goal || !progress) return null;

  const [saved = '', wanted = ''] = [progress.savedMinor, goal.minor].map((minor) =>
    format.money(minor, goal.currency),
  );
  return (
    <Column gap="tight">
      <ProgressBar done={progress.savedMinor} of={goal.minor} />
      <Caption figures>{t('jars.progress', { saved, wanted })}</Caption>
    </Column>
  );
}
