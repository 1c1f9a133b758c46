export { CodeScreen as default } from '../../features/sign-in/code-screen';
