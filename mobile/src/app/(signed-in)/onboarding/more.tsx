export { AdditionsScreen as default } from '../../../features/identity/additions-screen';
