export { ResetPinScreen as default } from '../../../features/security/reset-pin-screen';
