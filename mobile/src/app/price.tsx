export { PriceScreen as default } from '../features/transfers/price-screen';
