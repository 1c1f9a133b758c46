import { File, Paths } from 'expo-file-system';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

// The native halves of expo-camera, expo-image-picker and expo-image-manipulator.

/** Every file that these modules have written. */
export const photoFiles = [];

function savedIn(folder) {
  const file = new File(Paths.cache, folder, 'picture.jpg');
  file.create({ intermediates: true, overwrite: true });
  photoFiles.push(file);
  return file.uri;
}

const picture = { width: 4032, height: 3024 };
const START_OF_A_JPEG = '/9j/4AAQSkZJRg==';

/** `answer` is what the person says when the system asks. It asks once. */
export const camera = {};

export const resetCamera = () =>
  Object.assign(camera, { permission: 'undetermined', answer: 'granted' });

export function CameraView({ ref, onCameraReady }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ ...picture, uri: savedIn('Camera'), format: 'jpg' }),
  }));
  const start = useEffectEvent(onCameraReady);
  useEffect(() => void start(), []);
  return null;
}

const permission = () => ({
  status: camera.permission,
  granted: camera.permission === 'granted',
  canAskAgain: camera.permission !== 'denied',
  expires: 'never',
});

globalThis.expo.modules.ExpoCamera = {
  getCameraPermissionsAsync: async () => permission(),
  async requestCameraPermissionsAsync() {
    if (camera.permission === 'undetermined') camera.permission = camera.answer;
    return permission();
  },
};

globalThis.expo.modules.ExponentImagePicker = {
  launchImageLibraryAsync: async () => ({
    canceled: false,
    assets: [{ ...picture, uri: savedIn('ImagePicker') }],
  }),
};

const drawing = ({ width, height }) => ({
  release() {},
  resize(wanted) {
    const scale = wanted.width ? wanted.width / width : wanted.height / height;
    return drawing({ width: width * scale, height: height * scale, ...wanted });
  },
  renderAsync: async () => ({
    width,
    height,
    release() {},
    saveAsync: async ({ base64 }) => ({
      uri: savedIn('ImageManipulator'),
      width,
      height,
      base64: base64 ? START_OF_A_JPEG : undefined,
    }),
  }),
});

globalThis.expo.modules.ExpoImageManipulator = { manipulate: () => drawing(picture) };
