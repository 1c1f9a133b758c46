import { by, guarded, unguarded } from '../sign-in/guards';
import { getMe } from './get-me';
import { getTerms } from './get-terms';
import { submitIdentity } from './submit-identity';

export const identityRoutes = {
  me: guarded.identity.me.handler(by(getMe)),
  terms: unguarded.identity.terms.handler(by(getTerms)),
  submit: guarded.identity.submit.handler(by(submitIdentity)),
};
