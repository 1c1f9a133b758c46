import { fromUseCase, guarded } from '../../guards';
import { authorizeDebit } from './authorize-debit';
import { cancelDebit } from './dispatch-debits';
import { linkBank, listBanks, proveBank, removeBank } from './link-bank';

export const bankRoutes = {
  list: guarded.banks.list.handler(fromUseCase(listBanks)),
  link: guarded.banks.link.handler(fromUseCase(linkBank)),
  prove: guarded.banks.prove.handler(fromUseCase(proveBank)),
  remove: guarded.banks.remove.handler(fromUseCase(removeBank)),
  debit: guarded.banks.debit.handler(fromUseCase(authorizeDebit)),
  cancelDebit: guarded.banks.cancelDebit.handler(fromUseCase(cancelDebit)),
};
