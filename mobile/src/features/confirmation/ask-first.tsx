import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../api/use-write';
import { Button } from '../../ui/button';
import type { IconName } from '../../ui/icon';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { FailureNotice } from '../connection/notices';

interface Question {
  label: string;
  question: string;
  consequence: string;
  declining?: string;
}

/** A confirmation dialog. It closes before `onYes` runs, so that the PIN sheet can open next. */
export function AskFirstSheet({
  label,
  question,
  consequence,
  declining,
  onYes,
  onClose,
}: Question & { onYes: () => void; onClose: () => void }) {
  const { t } = useTranslation();
  function agree() {
    onClose();
    onYes();
  }
  return (
    <Sheet title={question} onClose={onClose}>
      <Text colour="soft">{consequence}</Text>
      <Button kind="danger" label={label} onPress={agree} />
      <Button kind="second" label={declining ?? t('actions.goBack')} onPress={onClose} />
    </Sheet>
  );
}

/** A button for an action that cannot be undone. It asks for confirmation first. */
export function AskFirstButton({
  kind = 'danger',
  icon,
  act,
  ...question
}: Question & {
  kind?: 'danger' | 'second' | 'link';
  icon?: IconName;
  act: () => Promise<unknown>;
}) {
  const [asking, setAsking] = useState(false);
  const write = useWrite(act);
  return (
    <>
      <FailureNotice error={write.error} />
      <Button
        kind={kind}
        icon={icon}
        label={question.label}
        busy={write.busy}
        disabled={write.offline}
        onPress={() => setAsking(true)}
      />
      {asking && <AskFirstSheet {...question} onYes={write.run} onClose={() => setAsking(false)} />}
    </>
  );
}
