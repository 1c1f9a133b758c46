export { DetailsScreen as default } from '../../../features/onboarding/details-screen';
