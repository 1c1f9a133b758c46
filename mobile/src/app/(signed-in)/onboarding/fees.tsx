export { FeesScreen as default } from '../../../features/onboarding/fees-screen';
