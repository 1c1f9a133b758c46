import { randomUUID } from 'node:crypto';
import { Linking } from 'react-native';
import { outside } from '../support/outside';
import { phone } from '../support/phone';
import { reachDocumentStep, signInByCode } from '../support/steps';
import { appBecomes } from '../system/app-state';
import { camera, photoFiles } from '../system/camera';

async function openCamera() {
  await phone.open();
  await signInByCode(`${randomUUID()}@example.com`);
  await reachDocumentStep();
  await phone.tap(/^Front of your ID/);
}

const expectPhotoFilesGone = (count) =>
  expect(photoFiles.splice(0).map(({ exists }) => exists)).toEqual(Array(count).fill(false));

test('a new address signs in by code, passes every step, and reaches an empty Home', async () => {
  await openCamera();
  await phone.tap('Take photo');
  await phone.tap(/^Selfie/);
  await phone.tap('Take photo');
  await phone.tap('Continue');
  await phone.type('New 6-digit PIN', '739154');
  await phone.type('The same PIN again', '739154');
  await phone.sees('March 1, 1990');
  expectPhotoFilesGone(4);
  await phone.tap('Submit');
  await phone.sees('This usually takes a few minutes');

  await outside.post('/dev/identity', { userId: await phone.device.storage.getItem('user') });
  await phone.sees("You're approved");
  await phone.tap('Go to Home');
  await phone.sees('No activity yet');
  expect(await phone.control('button', 'Add money')).toBeEnabled();
});

test('a denied camera offers the library, whose photo is kept', async () => {
  camera.answer = 'denied';
  await openCamera();
  await phone.sees("We can't use the camera");
  phone.doesNotSee('Take photo');

  await phone.tap('Choose from library');
  expect(await phone.control('button', /^Front of your ID/)).toHaveTextContent(/Tap to retake/);
  expectPhotoFilesGone(2);
});

test('a denied camera opens settings, and works on return once it is allowed there', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings');
  camera.answer = 'denied';
  await openCamera();
  await phone.tap('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);

  appBecomes('background');
  camera.permission = 'granted';
  appBecomes('active');
  await phone.tap('Take photo');
  await phone.sees('Tap to retake');
});
