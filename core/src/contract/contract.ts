import { activity } from './activity';
import { agreements } from './agreements';
import { limitRequests } from './allowances';
import { banks } from './banks';
import { cards } from './cards';
import { cases } from './cases';
import { documents } from './documents';
import { family } from './family';
import { identity } from './identity';
import { jars } from './jars';
import { leaving } from './leaving';
import { accounts } from './membership';
import { notifications } from './notifications';
import { overview } from './overview';
import { challenges } from './partner-codes';
import { passkeys } from './passkeys';
import { plans } from './plans';
import { rates } from './rates';
import { receiving } from './receiving';
import { recipients } from './recipients';
import { rewards } from './rewards';
import { security, signIn } from './sign-in';
import { transfers } from './transfers';

/**
 * The whole API. The server implements it, the app calls it, and OpenAPI is generated from it. Its
 * keys are public: they make the OpenAPI operation ids, and the keys of the app's saved cache.
 */
export const contract = {
  signIn,
  agreements,
  identity,
  accounts: { ...accounts, ...activity, ...overview },
  receiving,
  banks,
  jars,
  recipients,
  transfers,
  plans,
  rates,
  documents,
  cases,
  challenges,
  cards,
  family,
  limitRequests,
  rewards,
  notifications,
  security,
  passkeys,
  leaving,
};

export const APP_VERSION_HEADER = 'x-app-version';
