export { CaseScreen as default } from '../../../features/help/case-screen';
