export { FeeScheduleScreen as default } from '../../../features/settings/legal-screens';
