import { parseSixDigits } from '../input/credentials';
import { parseLocale } from '../input/identity';
import { contacts } from '../rules/eligibility';
import { languages } from '../translations/languages';
import { choice, confirmation, group, typed } from './fields';
import { identityAdditions } from './identity-additions';
import { contactDetails, identitySubmission } from './identity-submission';
import { me } from './me';
import { route } from './route';
import { checked, nothing, stripped } from './schema';
import { terms } from './terms';
import * as reply from './reply-fields';

/** Where the partner has just sent a code: email or phone. Null once both are confirmed. */
const awaitedContact = stripped(reply.record({ contact: reply.oneOf(contacts).nullable() }));

export const identity = {
  me: route('GET', '/v1/me', 'session', 'The signed-in person').output(stripped(me)),

  setLanguage: route(
    'PUT',
    '/v1/me/language',
    'session',
    'Choose how mail, pushes and documents are written',
  )
    .input(
      checked(
        group({ language: choice(languages).required(), locale: typed(parseLocale).required() }),
      ),
    )
    .output(nothing),
  terms: route('GET', '/v1/terms', 'public', 'The provider and its fees').output(stripped(terms)),

  submit: route(
    'POST',
    '/v1/identity',
    'pin_if_set',
    'Start the identity check and open the account',
  )
    .input(
      checked(
        identitySubmission.shape({ confirmation: confirmation.default(undefined).optional() }),
      ),
    )
    .output(stripped(me)),

  add: route(
    'POST',
    '/v1/identity/additions',
    'pin',
    'Give what the identity check has asked for in `kycNeeds`',
  )
    .input(checked(identityAdditions.shape({ confirmation })))
    .output(stripped(me)),

  changeContactDetails: route(
    'PUT',
    '/v1/me/contact-details',
    'pin',
    'Change your phone number, or your address within the same country',
  )
    .input(checked(contactDetails.shape({ confirmation })))
    .output(stripped(me)),

  sendContactCode: route(
    'POST',
    '/v1/identity/contact-codes',
    'session',
    'Have the partner send its code again',
  ).output(awaitedContact),

  confirmContact: route(
    'POST',
    '/v1/identity/contacts',
    'session',
    "Give the partner's code for an email address or phone number",
  )
    .input(
      checked(
        group({ contact: choice(contacts).required(), code: typed(parseSixDigits).required() }),
      ),
    )
    .output(awaitedContact),
};
