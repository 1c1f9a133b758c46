import { fromUseCase, guarded, unguarded } from '../../guards';
import { addToIdentity } from './add-to-identity';
import { changeContactDetails } from './change-contact-details';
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
  add: guarded.identity.add.handler(fromUseCase(addToIdentity)),
  changeContactDetails: guarded.identity.changeContactDetails.handler(
    fromUseCase(changeContactDetails),
  ),
  sendContactCode: guarded.identity.sendContactCode.handler(fromUseCase(sendContactCode)),
  confirmContact: guarded.identity.confirmContact.handler(fromUseCase(confirmContact)),
};
