// The engine page in Chromium, wired as react-native-webview wires it on Android. It speaks the bare DevTools
// protocol: Playwright would keep a copy of each file read, and its bindings would cost more than the engine.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable, Writable } from 'node:stream';
import { pathToFileURL } from 'node:url';

import { scratchFolder } from '@/corpus/support/recordings';

import { chromiumLaunch } from './chromium';
import { processesBelow, type OpenView, type PageView } from './phoneHarness';

function launch(flags: string[], onEvent: (method: string, params: any) => void) {
  const { executablePath, args } = chromiumLaunch;
  const own = ['--headless', '--no-sandbox', '--no-first-run', '--disable-extensions', '--disable-dev-shm-usage'];
  const offline = '--host-resolver-rules=MAP * ~NOTFOUND';
  const child = spawn(
    executablePath!,
    [
      ...args!,
      ...own,
      offline,
      '--remote-debugging-pipe',
      `--user-data-dir=${scratchFolder()}`,
      ...flags,
      'about:blank',
    ],
    { stdio: ['ignore', 'ignore', 'ignore', 'pipe', 'pipe'] },
  );
  const exited = once(child, 'exit');
  const [input, output] = [child.stdio[3] as Writable, child.stdio[4] as Readable];
  // A message to a page that has died is lost, as on a phone.
  input.on('error', () => {});

  const waiting = new Map<number, (result: any) => void>();
  const lines = output.setEncoding('utf8').map((text: string) => text.replaceAll('\0', '\n'));
  createInterface(lines).on('line', (line) => {
    const { id, result, method, params } = JSON.parse(line);
    if (method) return onEvent(method, params);
    waiting.get(id)?.(result);
    waiting.delete(id);
  });

  let lastId = 0;
  const send = (method: string, params: object = {}, sessionId?: string): Promise<any> =>
    new Promise((resolve) => {
      waiting.set(++lastId, resolve);
      input.write(`${JSON.stringify({ id: lastId, method, params, sessionId })}\0`);
    });
  async function close(): Promise<void> {
    void send('Browser.close');
    await exited;
  }
  return { pid: child.pid!, send, close };
}

export interface ChromiumView extends PageView {
  evaluate(expression: string): Promise<unknown>;
}

/** `prelude` runs in the page ahead of its own script. */
export function chromiumView(prelude = ''): (...args: Parameters<OpenView>) => Promise<ChromiumView> {
  return async ({ source, allowFileAccess, allowFileAccessFromFileURLs }, onMessage) => {
    const readsFiles = source.baseUrl.startsWith('file:') && allowFileAccess && allowFileAccessFromFileURLs;
    const browser = launch(readsFiles ? ['--allow-file-access-from-files'] : [], (method, params) => {
      if (method === 'Runtime.bindingCalled') onMessage(params.payload);
    });
    const { targetId } = await browser.send('Target.createTarget', { url: 'about:blank' });
    const { sessionId } = await browser.send('Target.attachToTarget', { targetId, flatten: true });
    const send = (method: string, params?: object) => browser.send(method, params, sessionId);
    await send('Page.enable');
    await send('Runtime.enable');
    await send('Runtime.addBinding', { name: 'toApp' });
    await send('Page.addScriptToEvaluateOnNewDocument', {
      source: `window.ReactNativeWebView = { postMessage: (text) => toApp(text) }; ${prelude}`,
    });
    // Desktop Chromium cannot show a text under an address of our choice, so the page comes from a file.
    const file = join(scratchFolder(), 'page.html');
    writeFileSync(file, source.html);
    await send('Page.navigate', { url: pathToFileURL(file).href });

    const evaluate = async (expression: string): Promise<unknown> =>
      (await send('Runtime.evaluate', { expression, awaitPromise: true, returnByValue: true }))?.result.value;
    return {
      evaluate,
      injectJavaScript: (script) => void evaluate(script),
      processes: () => processesBelow(browser.pid, '--type=renderer'),
      close: browser.close,
    };
  };
}
