export { ChoicesScreen as default } from '../../../features/notifications/choices-screen';
