export { NewPlanScreen as default } from '../../../features/plans/edit-plan-screen';
