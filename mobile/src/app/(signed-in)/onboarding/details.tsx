export { DetailsScreen as default } from '../../../features/identity/details-screen';
