export { ChooseRecipientScreen as default } from '../../../features/transfers/choose-recipient-screen';
