export { ClosingPayoutScreen as default } from '../../../features/leaving/closing-payout-screen';
