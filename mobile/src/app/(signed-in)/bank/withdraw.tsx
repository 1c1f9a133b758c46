export { WithdrawScreen as default } from '../../../features/banks/withdraw-screen';
