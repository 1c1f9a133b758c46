export { HelpScreen as default } from '../../../features/cases/help-screen';
