export { AgreementsStep as default } from '../../../features/identity/agreements-screen';
