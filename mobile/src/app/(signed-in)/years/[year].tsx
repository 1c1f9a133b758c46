export { YearScreen as default } from '../../../features/documents/year-screen';
