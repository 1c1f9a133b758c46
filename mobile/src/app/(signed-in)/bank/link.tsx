export { LinkBankScreen as default } from '../../../features/banks/link-bank-screen';
