export { BankScreen as default } from '../../../features/banks/bank-screen';
