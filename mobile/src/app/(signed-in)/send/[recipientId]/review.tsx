export { ReviewScreen as default } from '../../../../features/transfers/review-screen';
