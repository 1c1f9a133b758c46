export { buildServer } from './build-server';
export { findChromium } from './chromium';
export {
  createDatabase,
  databaseUrlFor,
  dropDatabase,
  ensureDatabase,
  skipDiskSync,
} from './databases';
export { serveDevRoutes } from './dev-routes';
export { NotSetUp, longRun } from './long-run';
export { SAMPLE_PIN, approvedPerson, deposit, inSpain, sampleIdentity } from './people';
export { seedSampleFamily } from './sample-family';
export { sampleEmails } from './sample-month';
export { savedOnDevice } from './saved-on-device';
export { softwarePasskey } from './stand-ins/authenticator';
export { normalBehaviour } from './stand-ins/behaviour';
export { partnerCardIdOf } from './stand-ins/card-issuer';
export { waiveContactChecks } from './stand-ins/contacts';
export { customerIdOf } from './stand-ins/customers';
export { payIn, recordDeposit } from './stand-ins/deposits';
export { decideDispute } from './stand-ins/disputes';
export { recordPurchase } from './stand-ins/issuer-cash';
export { askCardholder } from './stand-ins/online-approvals';
export { movePayout, returnPayout, settleDuePayouts } from './stand-ins/payouts';
export { swipe } from './stand-ins/purchases';
export { decideIdentity } from './stand-ins/verification';
export { deliverEvents, sign, verified } from './stand-ins/webhooks';
export { behindTls, certificate } from './tls';
export { createWorld, sampleSettings, type World } from './world';
