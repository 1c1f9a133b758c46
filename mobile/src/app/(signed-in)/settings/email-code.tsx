export { EmailCodeScreen as default } from '../../../features/settings/email-screen';
