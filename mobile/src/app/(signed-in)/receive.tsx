export { ReceiveScreen as default } from '../../features/receive/receive-screen';
