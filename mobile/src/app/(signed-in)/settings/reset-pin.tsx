export { ResetPinScreen as default } from '../../../features/sign-in/reset-pin-screen';
