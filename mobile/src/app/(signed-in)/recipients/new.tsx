export { AddRecipientScreen as default } from '../../../features/recipients/add-recipient-screen';
