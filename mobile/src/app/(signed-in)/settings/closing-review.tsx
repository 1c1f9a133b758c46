export { ClosingReviewScreen as default } from '../../../features/leaving/closing-review-screen';
