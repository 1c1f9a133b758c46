import { fromUseCase, guarded } from '../../guards';
import { getAccount } from './get-account';
import { openOwnAccount } from './open-account';

export const accountRoutes = {
  open: guarded.accounts.open.handler(fromUseCase(openOwnAccount)),
  get: guarded.accounts.get.handler(fromUseCase(getAccount)),
};
