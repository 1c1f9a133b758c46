export { ReportScreen as default } from '../../../features/activity/report-screen';
