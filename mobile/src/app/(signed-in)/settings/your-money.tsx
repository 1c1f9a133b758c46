export { YourMoneyScreen as default } from '../../../features/settings/legal-screens';
