import type { Browser, Page } from '@playwright/test';

import { enginePage } from 'audio-engine/generated/enginePage';
import { PAGE_URL } from 'audio-engine/worker/bridgeText';

import type { OpenView } from './phoneHarness';

/** The engine page in Chromium, wired as react-native-webview wires it on Android. */
export function chromiumView(browser: Browser, prepare?: (page: Page) => Promise<unknown>): OpenView {
  return async (onMessage) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    // The bare protocol carries a string as it is; Playwright's own bindings would cost more than the engine.
    const session = await context.newCDPSession(page);
    session.on('Runtime.bindingCalled', ({ name, payload }) => name === 'toApp' && onMessage(payload));
    await session.send('Runtime.enable');
    await session.send('Runtime.addBinding', { name: 'toApp' });
    await page.addInitScript('window.ReactNativeWebView = { postMessage: (text) => toApp(text) }');
    await page.route(PAGE_URL, (route) => route.fulfill({ contentType: 'text/html', body: enginePage }));
    await prepare?.(page);
    await page.goto(PAGE_URL);
    return {
      post: (data) => {
        const expression = `void document.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })}))`;
        // A message to a page that has died is lost, as on a phone.
        session.send('Runtime.evaluate', { expression }).catch(() => {});
      },
      close: () => context.close().catch(() => {}),
    };
  };
}
