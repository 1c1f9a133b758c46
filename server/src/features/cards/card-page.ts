import { cardPagePurposes, languages, refuse, type CardPagePurpose } from '@family/core';
import type { FastifyInstance } from 'fastify';
import { markup } from '../../platform/markup';
import { wordsFor, type Words } from '../../platform/words';
import type { Services } from '../../services';
import { limitAnonymousRequest } from '../sign-in/authenticate-request';

// The page that holds the issuer's fields. A card's number and PIN pass only between those fields and the
// issuer. The session is in the URL's fragment, which a browser does not send to us.

const style = `
:root{color-scheme:light dark;--card:#fff;--text:#12262a;--soft:#566669;--brand:#0e4d54;--line:#869395}
@media(prefers-color-scheme:dark){:root{--card:#162528;--text:#eef3f2;--soft:#9db0b1;--brand:#7fd1cf}}
body{margin:0;padding:16px;background:var(--card);color:var(--text);font:16px/1.4 system-ui,sans-serif}
h1,p{margin:0 0 4px;font:inherit;color:var(--soft)}
[role=status]{margin-top:10px;color:var(--text);font-weight:600}
[hidden]+[role=status]{margin-top:64px;text-align:center;font-size:20px}
[hidden]{display:none!important}
.row{display:flex;align-items:center;margin-bottom:10px}
.slot{height:32px;width:100%}
#month{width:32px}#year{width:64px;margin-left:8px}
#pin{box-sizing:border-box;height:52px;padding:8px 12px;border:1px solid var(--line);border-radius:14px}
iframe{width:100%;height:100%;border:0;color-scheme:light}
button{width:100%;min-height:50px;margin-top:12px;border:0;border-radius:16px;background:var(--brand);color:var(--card);font:inherit;font-weight:600}`;

const script = `
const [fields, status] = ['fields', 'status'].map((id) => document.getElementById(id));
const say = (outcome) => (status.textContent = status.dataset[outcome]);
const slots = Object.fromEntries([...document.querySelectorAll('.slot')].map((slot) => [slot.id, slot]));
const styles = { color: getComputedStyle(document.body).color, 'font-family': 'system-ui, sans-serif', 'font-size': '20px', 'font-weight': '600' };
const session = decodeURIComponent(location.hash.slice(1));

import('./issuer.js').then(async (issuer) => {
  if (!slots.pin) return issuer.showDetails(session, slots, styles);
  const submit = await issuer.askForPin(session, slots.pin, styles);
  document.querySelector('button').onclick = () =>
    submit().then(() => { fields.hidden = true; say('saved'); }, () => fields.hidden || say('refused'));
}).catch(() => { fields.hidden = true; say('failed'); });`;

function pageOf(purpose: CardPagePurpose, { t, language }: Words): string {
  const fields =
    purpose === 'pin'
      ? markup`<h1>${t('card.page.newPin')}</h1><div class="slot" id="pin"></div><button>${t('card.page.save')}</button>`
      : markup`<h1>${t('card.number')}</h1><div class="row"><div class="slot" id="number"></div></div>
<p>${t('card.expiry')}</p><div class="row"><div class="slot" id="month"></div>/<div class="slot" id="year"></div></div>
<p>${t('card.cvv')}</p><div class="slot" id="cvv"></div>`;
  return markup`<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${t('card.title')}</title>
<style>${[style]}</style>
<main aria-label="${t('card.title')}"><div id="fields">${[fields]}</div>
<p role="status" id="status" data-saved="${t('card.pinSet')}" data-refused="${t('card.page.refused')}" data-failed="${t('card.page.failed')}"></p></main>
<script type="module" src="page.js"></script>
</html>`;
}

export function serveCardPages(http: FastifyInstance, services: Services): void {
  http.get<{ Params: { name: string }; Querystring: { language?: unknown } }>(
    '/card-page/:name',
    async (request, reply) => {
      await limitAnonymousRequest(services, request);
      const { origin, modules } = services.payments.hostedFields;
      const { name } = request.params;
      const module = new Map(Object.entries({ ...modules, 'page.js': script })).get(name);
      if (module)
        return reply.type('text/javascript').header('cache-control', 'no-cache').send(module);

      const purpose = cardPagePurposes.find((each) => each === name) ?? refuse('not_found');
      const language = languages.find((code) => code === request.query.language) ?? 'en';
      return reply
        .type('text/html; charset=utf-8')
        .headers({
          'content-security-policy': `default-src 'none'; script-src 'self'; style-src 'unsafe-inline'; frame-src ${origin}; connect-src ${origin}; base-uri 'none'; form-action 'none'; frame-ancestors 'self' ${services.settings.appUrl}`,
          'cache-control': 'no-store',
          // The issuer checks which site its fields are on.
          'referrer-policy': 'strict-origin',
        })
        .send(pageOf(purpose, wordsFor({ language, locale: language })));
    },
  );
}
