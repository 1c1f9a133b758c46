import { useMutation } from '@tanstack/react-query';
import { PermissionStatus, useCameraPermissions, type CameraView } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useMe } from '../../api/me';
import { useDevice } from '../../device/device';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Viewfinder } from '../../ui/photo';
import { Message } from '../../ui/placeholders';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { photoNames, useAnswers } from './draft';
import { preparePhoto } from './prepare-photo';

async function pickFromLibrary() {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0];
}

/** A browser's camera reports being ready a moment before it can take a picture. */
async function takePicture(
  camera: CameraView | null,
  tries = 15,
): Promise<{ uri: string } | undefined> {
  try {
    return await camera?.takePictureAsync();
  } catch (error) {
    if (tries === 1) throw error;
    await new Promise((resolve) => setTimeout(resolve, 200));
    return takePicture(camera, tries - 1);
  }
}

export function CameraScreen() {
  const { t } = useTranslation();
  const { photo } = useLocalSearchParams();
  const name = photoNames.find((known) => known === photo) ?? 'frontPhoto';
  const { read, amend } = useAnswers();
  const isAddition = useMe().kycNeeds.length > 0;
  const permission = useCameraPermission();
  const camera = useRef<CameraView>(null);
  const [lens, setLens] = useState<'starting' | 'ready' | 'broken'>('starting');
  const showsCamera = permission === PermissionStatus.GRANTED && lens !== 'broken';

  const { deletePhotoFiles } = useDevice();
  const keep = useMutation({
    async mutationFn(source: () => Promise<{ uri: string } | undefined> | undefined) {
      const picture = await source();
      if (!picture) return;
      const jpeg = await preparePhoto(picture.uri).finally(deletePhotoFiles);
      amend({ document: { ...read().document, [name]: jpeg } });
      router.dismissTo(isAddition ? '/onboarding/more' : '/onboarding/document');
    },
  });

  return (
    <Screen
      title={t(`onboarding.photos.${name}.title`)}
      footer={
        <>
          {keep.isError && (
            <Notice tone="trouble">
              {t(
                `onboarding.camera.${keep.variables === pickFromLibrary ? 'unreadable' : 'notReady'}`,
              )}
            </Notice>
          )}
          {showsCamera && (
            <Button
              icon="camera"
              label={t('onboarding.camera.take')}
              disabled={lens !== 'ready'}
              busy={keep.isPending}
              onPress={() => keep.mutate(() => takePicture(camera.current))}
            />
          )}
          <Button
            kind={showsCamera ? 'link' : 'main'}
            icon="library"
            label={t('onboarding.camera.library')}
            onPress={() => keep.mutate(pickFromLibrary)}
          />
        </>
      }
    >
      <Text colour="soft">{t(`onboarding.photos.${name}.how`)}</Text>
      {showsCamera && (
        <Viewfinder
          ref={camera}
          facing={name === 'selfie' ? 'front' : 'back'}
          onCameraReady={() => setLens('ready')}
          onMountError={() => setLens('broken')}
        />
      )}
      {permission && !showsCamera && <NoCamera />}
    </Screen>
  );
}

/** Asks for camera permission on mount, and rechecks it on return from the phone's settings. */
function useCameraPermission() {
  const [permission, , lookAgain] = useCameraPermissions({ request: true });
  useEffect(() => {
    const watch = AppState.addEventListener('change', (state) => {
      if (state === 'active' && permission?.granted === false) void lookAgain();
    });
    return () => watch.remove();
  }, [permission, lookAgain]);
  return permission?.status;
}

function NoCamera() {
  const { t } = useTranslation();
  const { openSettings } = useDevice();
  const [explaining, setExplaining] = useState(false);
  return (
    <Message
      icon="camera"
      tone="notice"
      title={t('onboarding.camera.denied')}
      text={t('onboarding.camera.deniedText')}
    >
      <Button
        kind="link"
        label={t('onboarding.camera.openSettings')}
        onPress={() => (openSettings ? void openSettings() : setExplaining(true))}
      />
      {explaining && (
        <Sheet title={t('onboarding.camera.allowInBrowser')} onClose={() => setExplaining(false)}>
          <Text>{t('onboarding.camera.allowInBrowserText')}</Text>
        </Sheet>
      )}
    </Message>
  );
}
