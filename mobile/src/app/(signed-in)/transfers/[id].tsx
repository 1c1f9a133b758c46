export { TransferScreen as default } from '../../../features/send/transfer-screen';
