export { DocumentScreen as default } from '../../../features/identity/document-screen';
