export { AgreementsScreen as default } from '../../../features/settings/legal-screens';
