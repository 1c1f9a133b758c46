import { accounts } from './accounts';
import { cards } from './cards';
import { cases } from './cases';
import { documents } from './documents';
import { challenges } from './challenges';
import { family } from './family';
import { identity } from './identity';
import { leaving } from './leaving';
import { limitRequests } from './limit-requests';
import { notifications } from './notifications';
import { plans } from './plans';
import { receiving } from './receiving';
import { recipients } from './recipients';
import { rewards } from './rewards';
import { security } from './security';
import { signIn } from './sign-in';
import { transfers } from './transfers';

/** The whole API. The server implements it, the app calls it, and OpenAPI is generated from it. */
export const contract = {
  signIn,
  identity,
  accounts,
  receiving,
  recipients,
  transfers,
  plans,
  documents,
  cases,
  challenges,
  cards,
  family,
  limitRequests,
  rewards,
  notifications,
  security,
  leaving,
};
