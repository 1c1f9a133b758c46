export { LinkedBankScreen as default } from '../../../features/banks/linked-bank-screen';
