export { ResumeScreen as default } from '../../../features/identity/resume-screen';
