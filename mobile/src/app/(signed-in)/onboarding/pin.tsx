export { PinScreen as default } from '../../../features/identity/pin-screen';
