export { ReviewScreen as default } from '../../../../features/send/review-screen';
