export { StatusScreen as default } from '../../../features/onboarding/status-screen';
