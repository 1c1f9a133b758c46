import { useCameraPermissions } from 'expo-camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Viewfinder } from '../../ui/photo';
import { Sheet } from '../../ui/sheet';

export function ScanButton({ onScanned }: { onScanned: (text: string) => void }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!useDevice().scansCodes) return null;

  function take(text: string) {
    setIsOpen(false);
    onScanned(text);
  }
  return (
    <>
      <Button
        kind="second"
        icon="camera"
        label={t('recipients.scan')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('recipients.scan')} onClose={() => setIsOpen(false)}>
          <Scanner onScanned={take} />
        </Sheet>
      )}
    </>
  );
}

function Scanner({ onScanned }: { onScanned: (text: string) => void }) {
  const { t } = useTranslation();
  const [permission] = useCameraPermissions({ request: true });
  const [isBroken, setIsBroken] = useState(false);

  if (!permission) return null;
  if (!permission.granted || isBroken)
    return <Notice icon="camera">{t('recipients.noCamera')}</Notice>;
  return (
    <Viewfinder
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScanned(data)}
      onMountError={() => setIsBroken(true)}
    />
  );
}
