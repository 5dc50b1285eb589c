import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { processesBelow, type OpenView } from './phoneHarness';

/** JavaScriptCore lets its heap grow by the machine's memory, and far faster on a computer with 16 GB or more. */
const PHONE_RAM_BYTES = 4e9;

/** The engine page in WebKitGTK, which shares its JavaScript engine with iOS. Needs xvfb, gjs and WebKit2 4.1. */
export const webkitView: OpenView = async ({ source }, onMessage) => {
  const host = spawn('xvfb-run', ['-a', 'gjs', '-m', join(import.meta.dirname, 'webkitHost.js')], {
    env: {
      ...process.env,
      NO_AT_BRIDGE: '1',
      WEBKIT_DISABLE_COMPOSITING_MODE: '1',
      JSC_forceRAMSize: `${PHONE_RAM_BYTES}`,
    },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exited = once(host, 'exit');
  // xvfb-run puts the host's warnings on the same stream.
  createInterface(host.stdout).on('line', (line) =>
    line.startsWith('"') ? onMessage(JSON.parse(line)) : line && console.warn(line),
  );
  const post = (text: string): void => void (host.stdin.writable && host.stdin.write(`${JSON.stringify(text)}\n`));
  post(source.baseUrl);
  post(source.html);
  return {
    injectJavaScript: post,
    processes: () => processesBelow(host.pid!, 'WebKitWebProcess'),
    close: async () => {
      host.stdin.end();
      await exited;
    },
  };
};
