export { DocumentScreen as default } from '../../../features/onboarding/document-screen';
