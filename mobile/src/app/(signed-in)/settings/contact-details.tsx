export { ContactDetailsScreen as default } from '../../../features/settings/contact-details-screen';
