export { EditRecipientScreen as default } from '../../../features/recipients/edit-recipient-screen';
