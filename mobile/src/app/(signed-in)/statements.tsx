export { StatementsScreen as default } from '../../features/statements/statements-screen';
