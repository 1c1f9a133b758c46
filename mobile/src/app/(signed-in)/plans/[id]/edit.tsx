export { EditPlanScreen as default } from '../../../../features/plans/edit-plan-screen';
