import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/device';
import { IconButton } from './button';
import { LargeFact } from './facts';
import { toast } from './toasts';

function useCopy() {
  const { t } = useTranslation();
  return async (label: string, text: string) => {
    if (await setStringAsync(text)) toast(t('actions.copied', { label }));
    else toast(t('actions.notCopied'), 'error');
  };
}

/** Opens the share sheet. Where there is none, or it fails, the text is copied, and a toast says so. */
export function useShare() {
  const { share } = useDevice();
  const copy = useCopy();
  return (label: string, text: string) =>
    share?.(text).catch(() => copy(label, text)) ?? copy(label, text);
}

export function CopyableFact({
  label,
  value,
  shown,
}: {
  label: string;
  value: string;
  shown: string;
}) {
  const { t } = useTranslation();
  const copy = useCopy();
  const button = (
    <IconButton
      tinted
      icon="copy"
      label={t('actions.copy', { label })}
      onPress={() => void copy(label, value)}
    />
  );
  return <LargeFact label={label} value={shown} control={button} />;
}
