import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const source = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

/** What axe finds wrong with the page, by all its rules or by `runOnly` these. */
export async function axeViolations(page, runOnly?) {
  // Loading it costs as much as running it, so a page does that once.
  if (await page.evaluate(() => !globalThis.axe)) await page.evaluate(source);
  const violations = await page.evaluate(
    async (options) => (await globalThis.axe.run(options)).violations,
    { runOnly, resultTypes: ['violations'] },
  );
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
