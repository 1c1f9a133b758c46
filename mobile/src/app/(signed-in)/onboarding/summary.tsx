export { SummaryScreen as default } from '../../../features/identity/summary-screen';
