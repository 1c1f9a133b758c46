export { TransactionScreen as default } from '../../../features/activity/transaction-screen';
