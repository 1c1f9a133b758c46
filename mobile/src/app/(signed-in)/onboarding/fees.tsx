export { FeesScreen as default } from '../../../features/identity/fees-screen';
