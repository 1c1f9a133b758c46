import { afterAll } from 'vitest';
import { openDeployment } from './deployment';

/** A deployment that lasts for one test file. */
export async function startDeployment(options?) {
  const deployment = await openDeployment(options);
  afterAll(deployment.close);
  return deployment;
}
