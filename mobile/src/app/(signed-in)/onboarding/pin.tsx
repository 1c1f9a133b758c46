export { PinScreen as default } from '../../../features/onboarding/pin-screen';
