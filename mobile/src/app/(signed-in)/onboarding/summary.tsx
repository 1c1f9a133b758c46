export { SummaryScreen as default } from '../../../features/onboarding/summary-screen';
