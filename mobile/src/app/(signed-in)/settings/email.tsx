export { EmailScreen as default } from '../../../features/settings/email-screen';
