export { CameraScreen as default } from '../../../features/onboarding/camera-screen';
