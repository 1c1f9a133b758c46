export { AskScreen as default } from '../../features/allowances/ask-screen';
