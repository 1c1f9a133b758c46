export { CameraScreen as default } from '../../../features/identity/camera-screen';
