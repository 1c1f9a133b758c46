export { DisclosuresScreen as default } from '../../../features/settings/legal-screens';
