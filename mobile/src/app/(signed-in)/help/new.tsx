export { NewCaseScreen as default } from '../../../features/help/new-case-screen';
