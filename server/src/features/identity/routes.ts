import { by, guarded, unguarded } from '../sign-in/guards';
import { confirmContact, sendContactCode } from './confirm-contacts';
import { getMe } from './get-me';
import { getTerms } from './get-terms';
import { setLanguage } from './set-language';
import { submitIdentity } from './submit-identity';

export const identityRoutes = {
  me: guarded.identity.me.handler(by(getMe)),
  setLanguage: guarded.identity.setLanguage.handler(by(setLanguage)),
  terms: unguarded.identity.terms.handler(by(getTerms)),
  submit: guarded.identity.submit.handler(by(submitIdentity)),
  sendContactCode: guarded.identity.sendContactCode.handler(by(sendContactCode)),
  confirmContact: guarded.identity.confirmContact.handler(by(confirmContact)),
};
