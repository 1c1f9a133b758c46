export { AmountScreen as default } from '../../../../features/transfers/amount-screen';
