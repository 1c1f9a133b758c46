export { DeletionScreen as default } from '../../../features/leaving/deletion-screen';
