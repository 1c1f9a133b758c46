export { ReceiveScreen as default } from '../../features/receiving/receive-screen';
