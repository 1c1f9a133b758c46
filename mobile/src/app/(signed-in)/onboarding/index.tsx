export { ResumeScreen as default } from '../../../features/onboarding/resume-screen';
