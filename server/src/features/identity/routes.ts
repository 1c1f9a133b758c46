import { fromUseCase, guarded, unguarded } from '../../guards';
import { confirmContact, sendContactCode } from './confirm-contacts';
import { getMe } from './get-me';
import { getTerms } from './get-terms';
import { setLanguage } from './set-language';
import { submitIdentity } from './submit-identity';

export const identityRoutes = {
  me: guarded.identity.me.handler(fromUseCase(getMe)),
  setLanguage: guarded.identity.setLanguage.handler(fromUseCase(setLanguage)),
  terms: unguarded.identity.terms.handler(fromUseCase(getTerms)),
  submit: guarded.identity.submit.handler(fromUseCase(submitIdentity)),
  sendContactCode: guarded.identity.sendContactCode.handler(fromUseCase(sendContactCode)),
  confirmContact: guarded.identity.confirmContact.handler(fromUseCase(confirmContact)),
};
