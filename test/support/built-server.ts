import { buildServer } from '@family/dev';

/** The production tests run `server/dist`, so it must be built from the current source. */
export default async function setUp() {
  await buildServer();
}
