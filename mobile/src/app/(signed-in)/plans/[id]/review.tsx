export { PlanReviewScreen as default } from '../../../../features/plans/plan-review-screen';
