import { fromUseCase, guarded, unguarded } from '../../guards';
import { acceptName } from './name-checks';
import { addRecipient, deleteRecipient, renameRecipient, replaceRecipient } from './save-recipient';
import { listInstitutions, listRecipients } from './saved-recipients';

export const recipientRoutes = {
  institutions: unguarded.recipients.institutions.handler(({ input }) =>
    listInstitutions(input.currency),
  ),
  list: guarded.recipients.list.handler(fromUseCase(listRecipients)),
  create: guarded.recipients.create.handler(fromUseCase(addRecipient)),
  rename: guarded.recipients.rename.handler(fromUseCase(renameRecipient)),
  replace: guarded.recipients.replace.handler(fromUseCase(replaceRecipient)),
  acceptName: guarded.recipients.acceptName.handler(fromUseCase(acceptName)),
  remove: guarded.recipients.remove.handler(fromUseCase(deleteRecipient)),
};
