import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

// The native halves of expo-camera, expo-image-picker and expo-image-manipulator.

const picture = { uri: 'file:///cache/picture.jpg', width: 4032, height: 3024 };
const START_OF_A_JPEG = '/9j/4AAQSkZJRg==';

/** `answer` is what the person says when the system asks. It asks once. */
export const camera = {};

export const resetCamera = () =>
  Object.assign(camera, { permission: 'undetermined', answer: 'granted' });

export function CameraView({ ref, onCameraReady }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ ...picture, format: 'jpg' }),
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
  launchImageLibraryAsync: async () => ({ canceled: false, assets: [picture] }),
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
      uri: 'file:///cache/drawn.jpg',
      width,
      height,
      base64: base64 ? START_OF_A_JPEG : undefined,
    }),
  }),
});

globalThis.expo.modules.ExpoImageManipulator = { manipulate: () => drawing(picture) };
