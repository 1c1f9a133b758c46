export { RowsScreen as default } from '../../../features/overview/rows-screen';
