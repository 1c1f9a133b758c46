import { by, guarded } from '../sign-in/guards';
import { addRecipient, deleteRecipient, renameRecipient, replaceRecipient } from './save-recipient';
import { listRecipients } from './saved-recipients';

export const recipientRoutes = {
  list: guarded.recipients.list.handler(by(listRecipients)),
  create: guarded.recipients.create.handler(by(addRecipient)),
  rename: guarded.recipients.rename.handler(by(renameRecipient)),
  replace: guarded.recipients.replace.handler(by(replaceRecipient)),
  remove: guarded.recipients.remove.handler(by(deleteRecipient)),
};
