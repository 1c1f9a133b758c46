import { banks } from './banks';
import { family } from './family';
import { history } from './history';
import { jars } from './jars';
import { joining } from './joining';
import { month } from './month';
import { partnerRequests } from './partner-requests';
import { plans } from './plans';
import { plastic } from './plastic';
import { sending } from './sending';
import { settings } from './settings';

// A tour walks through part of the app in English, and calls `look` wherever there is something
// new to see. `visit` opens a path, waits for some words, and looks. `screens` names the files of
// mobile/src/app that the tour has to reach.

export const tours = {
  joining,
  history,
  sending,
  banks,
  jars,
  month,
  plans,
  plastic,
  family,
  settings,
  partnerRequests,
};
