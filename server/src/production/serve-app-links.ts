import type { FastifyInstance } from 'fastify';
import type { Environment } from './environment';

/** Serves the files that let iOS and Android open our invitation links in the installed app, and use passkeys there. */
export function serveAppLinks(http: FastifyInstance, env: Environment): void {
  if (env.APPLE_APP_ID) {
    http.get('/.well-known/apple-app-site-association', () => ({
      webcredentials: { apps: [env.APPLE_APP_ID] },
      applinks: {
        details: [{ appIDs: [env.APPLE_APP_ID], components: [{ '/': '/invitations/*' }] }],
      },
    }));
  }
  if (env.ANDROID_PACKAGE) {
    http.get('/.well-known/assetlinks.json', () => [
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: env.ANDROID_PACKAGE,
          sha256_cert_fingerprints: env.ANDROID_CERT_SHA256,
        },
      },
    ]);
  }
}
