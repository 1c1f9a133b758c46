export { databaseUrlFor, dropDatabase, ensureDatabase } from './databases';
export { serveDevRoutes } from './dev-routes';
export { approvedPerson, deposit, SAMPLE_PIN, sampleIdentity } from './people';
export { SAMPLE_EMAIL, seedSampleAccount } from './sample-account';
export { normalBehaviour } from './stand-ins/behaviour';
export { customerIdOf } from './stand-ins/payments';
export { signWebhook } from './stand-ins/webhooks';
export { createWorld } from './world';
