export { AddMoneyScreen as default } from '../../../features/banks/add-money-screen';
