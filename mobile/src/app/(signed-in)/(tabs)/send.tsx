export { ChooseRecipientScreen as default } from '../../../features/send/choose-recipient-screen';
