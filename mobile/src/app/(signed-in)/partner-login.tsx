export { PartnerLoginScreen as default } from '../../features/partner-codes/partner-login';
