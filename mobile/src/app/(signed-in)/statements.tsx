export { StatementsScreen as default } from '../../features/documents/statements-screen';
