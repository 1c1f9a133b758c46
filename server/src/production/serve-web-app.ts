import { refuse } from '@family/core';
import helmet from '@fastify/helmet';
import serveFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { webAppFolder as root } from '../paths';

const notTheApps = /^\/(v1|dev|webhooks|metrics|\.well-known|_expo|assets)(\/|\?|$)/;

/** Serves the built web app, with a content security policy that blocks other origins. */
export async function serveWebApp(http: FastifyInstance): Promise<void> {
  const page = await readFile(`${root}index.html`, 'utf8').catch((cause: unknown) => {
    throw new Error('The web app is not built. Run `npm run build` first.', { cause });
  });
  // React Native for Web adds its rules to an empty <style>.
  const styles = [
    '',
    ...Array.from(page.matchAll(/<style[^>]*>(.*?)<\/style>/gs), ([, css = '']) => css),
  ];
  const self = "'self'";
  const none = "'none'";

  await http.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [none],
        scriptSrc: [self],
        styleSrc: [
          self,
          ...styles.map((css) => `'sha256-${createHash('sha256').update(css).digest('base64')}'`),
        ],
        fontSrc: [self],
        connectSrc: [self],
        frameSrc: [self],
        // ID photos are previewed from memory before they are uploaded.
        imgSrc: [self, 'data:', 'blob:'],
        baseUri: [none],
        formAction: [none],
        frameAncestors: [none],
      },
    },
  });

  await http.register(serveFiles, {
    root,
    wildcard: false,
    index: false,
    preCompressed: true,
    globIgnore: ['**/*.{map,gz,br}', 'metadata.json'],
    cacheControl: false,
    // Files in these folders have a content hash in their names, so they can be cached for ever.
    setHeaders: (response, path) =>
      void response.setHeader(
        'cache-control',
        /\/(_expo|assets)\//.test(path.slice(root.length - 1))
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      ),
  });
  http.get('/*', ({ url }, reply) =>
    notTheApps.test(url)
      ? refuse('not_found')
      : reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache').send(page),
  );
}
