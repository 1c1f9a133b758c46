export { AmountScreen as default } from '../../../../features/send/amount-screen';
