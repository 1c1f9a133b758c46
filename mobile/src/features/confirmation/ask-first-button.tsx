import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../api/use-write';
import { Button } from '../../ui/button';
import type { IconName } from '../../ui/icon';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { WriteNotice } from '../connection/notices';

interface AskFirstButtonProps {
  icon: IconName;
  label: string;
  question: string;
  consequence: string;
  act: () => Promise<unknown>;
}

/** For a write that cannot be undone. */
export function AskFirstButton({ icon, label, question, consequence, act }: AskFirstButtonProps) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const write = useWrite(() => act().then(() => setAsking(false)));
  return (
    <>
      <Button
        kind="danger"
        icon={icon}
        label={label}
        disabled={write.offline}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Sheet title={question} onClose={() => setAsking(false)}>
          <Text colour="soft">{consequence}</Text>
          <WriteNotice write={write} />
          <Button kind="danger" label={label} busy={write.busy} onPress={write.run} />
          <Button kind="second" label={t('actions.goBack')} onPress={() => setAsking(false)} />
        </Sheet>
      )}
    </>
  );
}
