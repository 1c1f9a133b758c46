export { AskScreen as default } from '../../features/family/ask-screen';
