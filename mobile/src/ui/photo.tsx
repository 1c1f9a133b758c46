import { CameraView, type CameraViewProps } from 'expo-camera';
import type { Ref } from 'react';
import { Image, View } from 'react-native';
import { radius, themedStyles } from './theme';

/** The camera, with an outline to put an ID, a face or a QR code in. */
export function Viewfinder(camera: CameraViewProps & { ref?: Ref<CameraView> }) {
  const styles = useStyles();
  const subject = camera.facing === 'front' ? styles.face : styles.document;
  return (
    <View style={styles.viewfinder}>
      <CameraView style={styles.camera} {...camera} />
      <View style={[styles.outline, camera.onBarcodeScanned ? styles.code : subject]} />
    </View>
  );
}

export function Thumbnail({ jpeg }: { jpeg: string }) {
  return (
    <Image
      aria-hidden
      source={{ uri: `data:image/jpeg;base64,${jpeg}` }}
      style={useStyles().thumbnail}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  viewfinder: {
    flex: 1,
    minHeight: 280,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colours.hero,
  },
  camera: { position: 'absolute', width: '100%', height: '100%' },
  outline: { borderWidth: 3, borderColor: colours.onHero },
  document: { width: '86%', aspectRatio: 1.586, borderRadius: radius.button },
  face: { height: '70%', maxHeight: 320, aspectRatio: 0.75, borderRadius: radius.round },
  code: { width: 200, height: 200, margin: 48, borderRadius: radius.button },
  thumbnail: { width: 64, height: 42, borderRadius: 8 },
}));
