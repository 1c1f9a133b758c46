export { StatusScreen as default } from '../../../features/identity/status-screen';
