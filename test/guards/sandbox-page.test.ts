import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startApi } from '../support/api-test';
import { jobsTried } from '../support/notices';

const { world, person } = await startApi();

test('markup in a name is shown as text on the sandbox page', async () => {
  vi.stubGlobal('APP_URL', 'http://localhost');
  vi.stubGlobal('navigator', { language: 'en-US' });
  onTestFinished(() => void vi.unstubAllGlobals());
  const { MailPanel, SupportPanel } = await import('../../dev/sandbox/panels');
  const { DepositsPanel } = await import('../../dev/sandbox/deposits-panel');
  const { CardPanel } = await import('../../dev/sandbox/card-panel');

  const name = '<img src=x onerror=alert(1)>';
  const eve = await person();
  await eve.receive({ rail: 'ach', amountMinor: 50_00, sender: name });
  await eve.buy(5_00, { merchant: name });
  await eve.post('/v1/cases', { accountId: eve.accountId, kind: 'other', message: name });
  await jobsTried(world);

  const state = await eve.get(`/dev/state?userId=${eve.userId}`);
  for (const panel of [MailPanel, SupportPanel, DepositsPanel, CardPanel]) {
    const page = renderToStaticMarkup(createElement(panel, { state }));
    expect(page).toContain('&lt;img src=x');
    expect(page).not.toContain('<img');
  }
});
