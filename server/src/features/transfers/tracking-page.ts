import { createHash } from 'node:crypto';
import { isOpen } from '@family/core';
import type { FastifyInstance } from 'fastify';
import { markup } from '../../platform/markup';
import type { Services } from '../../services';
import { limitAnonymousRequest } from '../sign-in/authenticate-request';
import { readTrackedTransfer } from './tracking-links';
import {
  likelyLanguage,
  pageLanguageNames,
  pageLanguages,
  pageWordsFor,
  type PageWords,
} from './tracking-words';

type Tracked = NonNullable<Awaited<ReturnType<typeof readTrackedTransfer>>>;

const style = `
:root{color-scheme:light dark;--page:#f6f4ef;--card:#fff;--text:#12262a;--soft:#566669;--brand:#0e4d54;--good:#17713f;--bad:#b3261e}
@media(prefers-color-scheme:dark){:root{--page:#0d1618;--card:#182426;--text:#eef3f2;--soft:#a3b3b4;--brand:#7fd0d6;--good:#6fd39a;--bad:#ffb4ab}}
body{margin:0;background:var(--page);color:var(--text);font:1.0625rem/1.45 system-ui,sans-serif;overflow-wrap:anywhere}
header{background:#0e4d54;color:#fff;border-radius:0 0 28px 28px}
header>div,main{max-width:28rem;margin:auto;padding:1.5rem 1.25rem}
header b{color:#f7b733}
h1{margin:1.25rem 0 0;font-size:1.0625rem;font-weight:400}
h1 strong{display:block;font-size:2.5rem;line-height:1.15}
section{background:var(--card);border-radius:20px;padding:1.25rem}
h2{margin:0;font-size:1.375rem;color:var(--brand)}
.completed{color:var(--good)}.failed,.returned,.cancelled{color:var(--bad)}
p{margin:.5rem 0 0}
small{display:block;margin-top:1rem;color:var(--soft)}
a{display:inline-block;padding:.75rem 1rem .75rem 0;color:var(--brand);font-weight:600}`;

const headers = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': `default-src 'none'; style-src 'sha256-${createHash('sha256').update(style).digest('base64')}'; img-src data:; base-uri 'none'; form-action 'none'; frame-ancestors 'none'`,
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex',
};

/** Serves each tracking link as one small page, with no script, font or image to fetch. */
export function serveTrackingPages(http: FastifyInstance, services: Services): void {
  http.get<{ Params: { token: string }; Querystring: { language?: unknown } }>(
    '/t/:token',
    async (request, reply) => {
      await limitAnonymousRequest(services, request);
      const tracked = await readTrackedTransfer(services, request.params.token);

      const chosen = pageLanguages.find((code) => code === request.query.language);
      const language =
        chosen ?? likelyLanguage(request.headers['accept-language'], tracked?.country);
      const words = pageWordsFor(language, tracked?.country);
      return reply
        .status(tracked ? 200 : 404)
        .headers(headers)
        .send(pageOf(tracked, words));
    },
  );
}

function pageOf(tracked: Tracked | null, words: PageWords): string {
  const { t, language } = words;
  const otherLanguages = pageLanguages
    .filter((other) => other !== language)
    .map(
      (other) =>
        markup`<a lang="${other}" href="?language=${other}">${pageLanguageNames[other]}</a>`,
    );
  const heading = tracked
    ? markup`${t('tracking.from', { name: tracked.firstName })} <strong>${words.money(tracked.amount.minor, tracked.amount.currency)}</strong>`
    : markup`<strong>${t('tracking.gone')}</strong>`;
  const body = tracked ? progressOf(tracked, words) : markup`${t('tracking.goneText')}`;

  return markup`<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<link rel="icon" href="data:,">
<title>${t('tracking.title')}</title>
<style>${[style]}</style>
<header><div><b>${t('appName')}</b><h1>${[heading]}</h1></div></header>
<main><section>${[body]}</section><small>${t('tracking.neverAsk')}</small><nav>${otherLanguages}</nav></main>
</html>`;
}

function progressOf({ state, lastFour, day, firstName: name }: Tracked, words: PageWords): string {
  const { t, language } = words;
  const lines = [
    t('tracking.toAccount', { lastFour }),
    day
      ? t(state === 'completed' ? 'tracking.arrivedOn' : 'tracking.expectedBy', {
          day: words.day(day),
        })
      : t(state === 'delayed' ? 'tracking.delayedText' : 'tracking.wentBack', { name }),
  ];
  const mayChange = state === 'delayed' || isOpen(state);
  const again = mayChange
    ? [markup`<a href="?language=${language}">${t('tracking.checkAgain')}</a>`]
    : [];
  return markup`<h2 class="${state}">${t(`tracking.states.${state}`)}</h2>${lines.map((line) => markup`<p>${line}</p>`)}${again}`;
}
